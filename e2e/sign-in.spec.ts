import { expect, newAddress, newTown, test } from './support/index.js';

async function signInByCode(phone, server, email: string) {
  await phone.tap('Sign in', 'E-mail me a link instead');
  await phone.sees('Get a link');
  await phone.fill({ 'E-mail address': email });
  await phone.tap('Send e-mail');
  await phone.fill({ Code: (await server.mailbox.take(email)).code });
  await phone.tap('Continue');
}

test('the terms are readable before sign-up, and bad input gets a message beside its field', async ({
  server,
  openApp,
}) => {
  const phone = await openApp();
  await phone.sees('Cuetown');
  await phone.checkScreen('welcome');
  await phone.tap('Privacy notice');
  await phone.sees('Where you live', 'help@cuetown.test');
  await phone.checkScreen('legal');

  const email = newAddress();
  await phone.tap('Back', 'Create account');
  await phone.fill({ 'E-mail address': 'ann@', Password: 'short' });
  await phone.tap('Create account');
  await phone.sees('Enter an e-mail address, such as name@example.com', 'Use at least 8 characters');
  await phone.checkScreen('sign-up');
  await server.account(email);
  await phone.fill({ 'E-mail address': ` ${email.toUpperCase()}`, Password: 'long enough' });
  await phone.tap('Create account');
  await phone.sees('This address already has an account. Sign in instead.');

  await phone.tap('Sign in instead');
  await phone.sees('Forgot your password?');
  await expect(phone.field('Password')).toHaveValue('long enough');
  await phone.checkScreen('sign-in');
});

test('a used sign-in link offers a new e-mail', async ({ server, openApp }) => {
  const { email } = await server.player();
  await server.anonymous.post('/auth/email-link', { email });
  const { link, code } = await server.mailbox.take(email);
  await server.anonymous.post('/auth/email-link/verify', { email, code });
  const phone = await openApp(undefined, { path: link });

  await phone.tap('Open Cuetown');
  await phone.sees(/^This link has expired or was already used/);
  await phone.tap('Send a new e-mail');
  await phone.sees('Get a link');
});

test('the mailed link opens the app signed in, and resets a forgotten password', async ({
  server,
  openApp,
}) => {
  const { email } = await server.player();
  await server.anonymous.post('/auth/email-link', { email });
  const phone = await openApp(undefined, { path: (await server.mailbox.take(email)).link });
  await phone.checkScreen('web-open-app');
  await phone.tap('Open Cuetown', 'Profile', 'Settings', 'Sign out');
  await phone.confirm('Sign out');

  await phone.tap('Sign in');
  await phone.fill({ 'E-mail address': email });
  await phone.tap('Forgot your password?');
  await phone.checkScreen('email-link');
  await phone.tap('Send e-mail');
  await phone.sees('Check your inbox');
  await phone.checkScreen('email-code');
  await phone.page.goto((await server.mailbox.take(email)).link);
  await phone.tap('Open Cuetown');
  await phone.fill({ 'New password': 'a fresh password' });
  await phone.checkScreen('opened-link');
  await phone.tap('Continue', 'Profile');
  expect(
    await server.anonymous.status('POST', '/auth/password', {
      email,
      password: 'a fresh password',
      mode: 'signIn',
    }),
  ).toBe(200);
});

test('the welcome link confirms the address of a player who is signed in', async ({ server, openApp }) => {
  const credentials = { email: newAddress(), password: 'long enough', mode: 'signUp' };
  const account = server.signedIn(await server.anonymous.post('/auth/password', credentials));
  const phone = await openApp(account, { path: (await server.mailbox.take(credentials.email)).link });

  await phone.tap('Open Cuetown');
  await phone.sees('Confirm address');
  await phone.tap('Continue');

  await phone.sees('E-mail address confirmed', 'Step 1 of 6');
});

test('a shared link opens its screen after sign-in', async ({ server, openApp }) => {
  const [dana, friend] = [await server.player({ displayName: 'Dana Okafor' }), await server.player()];
  const danas = await openApp(dana);
  await danas.tap('Profile', 'View as others', 'Share');
  await danas.sees('Link copied');

  const phone = await openApp(undefined, {
    path: await danas.page.evaluate(() => navigator.clipboard.readText()),
  });
  await phone.tap('Open Cuetown');
  await signInByCode(phone, server, friend.email);
  await phone.sees('Dana Okafor', 'Connect');
});

test("after A signs out and B signs in and goes offline, nothing of A's is shown or stored", async ({
  server,
  openApp,
}) => {
  const homePoint = newTown();
  const [ann, ben] = [
    await server.player({ displayName: 'Ann Archer', homePoint }),
    await server.player({ displayName: 'Ben Baker' }),
  ];
  await server.player({ displayName: 'Neighbour Of Ann', homePoint });
  const phone = await openApp(ann);
  await phone.tap('Map', 'Players');
  await expect.poll(phone.stored).toContain('Neighbour Of Ann');
  await phone.tap('Profile', 'Settings', 'Sign out');
  await phone.confirm('Sign out');

  await signInByCode(phone, server, ben.email);
  await expect.poll(phone.stored).toContain('Ben Baker');
  await phone.setOffline(true);
  await phone.tap('Map', 'Players');
  await phone.sees('Offline', 'Not available offline');
  expect(await phone.stored()).not.toMatch(new RegExp(`Ann Archer|Of Ann|${ann.id}|${ann.email}`));
  expect(await ann.status('GET', '/users/me')).toBe(401);
});
