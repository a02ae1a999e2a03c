import { createFullAccount } from '../backend/test/support/own-data.js';
import { expect, newTown, test } from './support/index.js';

async function signInByCode(phone, server, { email }) {
  await phone.tap('Sign in', 'E-mail me a link instead');
  await phone.fill({ 'E-mail address': email });
  await phone.tap('Send e-mail');
  await phone.fill({ Code: (await server.mailbox.take(email, /Sign in/)).code });
  await phone.tap('Continue');
}

test('acceptance check 11: deleting an account signs it out, and its profile no longer appears to others', async ({
  server,
  openApp,
}) => {
  const { owner, friend, ownerContent, markers } = await createFullAccount(server);
  const ownerName = `Ann ${markers.owner}`;
  const [phone, friendPhone] = await Promise.all([openApp(owner), openApp(friend)]);
  await friendPhone.tap('Map', 'Players');
  await friendPhone.sees(ownerName);

  await phone.tap('Profile', 'Settings', 'Request account deletion');
  await phone.sees(
    ownerContent.event.title,
    /Will be cancelled, and 2 players told\./,
    '1 event that you joined',
    'Dana Okafor becomes captain.',
    /^Will be deleted, as nobody/,
  );
  await phone.checkScreen('delete-account');
  await phone.tap('Delete my account', 'Delete and sign out');
  await phone.sees('Your account is being deleted');
  await phone.tap('Done');
  await phone.sees('Create account');
  expect(await phone.stored()).not.toMatch(new RegExp(`${markers.owner}|${owner.id}`));

  await friendPhone.tap('Refresh');
  await friendPhone.lacks(ownerName);
  await friendPhone.page.goto(`/players/${owner.id}`);
  await friendPhone.sees('No longer here');
});

test('a suspended user deletes their account, keeps it, and is still suspended', async ({
  server,
  openApp,
}) => {
  const player = await server.player({ homePoint: newTown() });
  await server.setStatus(player, 'suspended');
  const phone = await openApp(player);
  await phone.tap('Profile', 'Settings', 'Request account deletion');
  await phone.sees('No upcoming events', 'No teams', /it will still be suspended/);
  await phone.tap('Delete my account', 'Delete and sign out', 'Done');

  await signInByCode(phone, server, player);
  await phone.sees('This account is being deleted', /captaincy and cancelled events do not/);
  await phone.checkScreen('keep-account');
  await phone.tap('Keep my account');
  await phone.sees('Feed', 'Account suspended');
});

test('an account is deleted during profile set-up, with "Also erase my messages"', async ({
  server,
  openApp,
}) => {
  const account = await server.account();
  const phone = await openApp(account);
  await phone.tap('Account options', 'Request account deletion');
  await phone.tap('Also erase my messages', 'Delete my account', 'Delete and sign out', 'Done');
  await phone.sees('Create account');
  expect(await server.sql('SELECT status, erase_messages FROM accounts WHERE id = $1', [account.id])).toEqual(
    [{ status: 'deleting', erase_messages: true }],
  );
});

test('an account is deleted on the web page, and its open app signs out', async ({ server, openApp }) => {
  const player = await server.player({ homePoint: newTown() });
  const team = await player.post('/teams', { name: `Rack & <Roll> ${player.id.slice(0, 4)}` });
  const phone = await openApp(player);
  await phone.sees('Feed');

  const browser = await openApp(undefined, { path: `${server.url}/delete-account` });
  await browser.fill({ 'E-mail address': player.email });
  await browser.checkScreen('web-delete-account');
  await browser.tap('E-mail me the link');
  await browser.sees('Check your e-mail');

  await browser.page.setContent((await server.mailbox.take(player.email, /Confirm deleting/)).html);
  await browser.checkScreen('deletion-email');
  await browser.tap('Review and confirm');
  await browser.sees(player.email, team.name);
  await browser.checkScreen('web-confirm-deletion');
  await browser.tap('Delete my account');
  await browser.sees('Your Cuetown account is being deleted');
  await phone.sees('Create account');
});
