import { PASSWORD, playerWithPassword, report } from '../backend/test/support/console.js';
import { addVenue } from '../backend/test/support/venues.js';
import { expect, newTown, test } from './support/index.js';

const NARROW_VIEWPORT = { width: 320, height: 640 };
const LONG_NAME = 'Maximiliana Featherstonehaugh-Smythe 🎱🎱';

// The queue and the log are global, and a worker's tests share one database.
test.beforeEach(({ server }) => server.sql('DELETE FROM moderation_log; DELETE FROM reports'));

async function signInAsModerator(server, openApp, password = PASSWORD) {
  const { email } = await playerWithPassword(server, { isModerator: true, displayName: 'Morgan Hale' });
  const browser = await openApp(undefined, { path: `${server.url}/moderation` });
  await browser.fill({ 'E-mail address': email, Password: password });
  await browser.tap('Sign in');
  return browser;
}

async function reportPlayer(server, displayName: string) {
  const player = await server.player({ displayName });
  await report(await server.player(), 'user', player);
  return player;
}

/** Runs `checkScreen`, and fails if the page overflows `NARROW_VIEWPORT` horizontally. */
async function checkConsolePage(browser, name: string) {
  await browser.page.setViewportSize(NARROW_VIEWPORT);
  await expect(browser.page.locator('html')).toHaveJSProperty('scrollWidth', NARROW_VIEWPORT.width);
  await browser.checkScreen(`console-${name}`);
}

/** Opens the log, and compares it with `expectedEntries`, newest first. */
async function expectLogEntries(browser, expectedEntries: string[]) {
  await browser.tap('Log');
  const entries = browser.page.getByRole('listitem').filter({ hasText: 'Morgan Hale' });
  await expect(entries).toContainText(expectedEntries);
  await expect(entries).toHaveCount(expectedEntries.length);
}

test('the console rejects a wrong password', async ({ server, openApp }) => {
  const browser = await signInAsModerator(server, openApp, 'wrong password');
  await browser.sees("This is not a moderator's address and password");
  await checkConsolePage(browser, 'sign-in');
});

test('after sign-out, console pages redirect to sign-in', async ({ server, openApp }) => {
  const browser = await signInAsModerator(server, openApp);
  await browser.tap('Sign out');
  await browser.sees('Moderator console');
  await browser.page.goto(`${server.url}/moderation/log`);
  await expect(browser.page).toHaveURL(`${server.url}/moderation/sign-in`);
});

test('a moderator dismisses a report on a comment, shown with its post', async ({ server, openApp }) => {
  const [author, reporter] = [await server.player({ displayName: LONG_NAME }), await server.player()];
  const post = await reporter.post('/posts', { text: 'First break and run of the season.' });
  await report(reporter, 'comment', await author.post(`/posts/${post.id}/comments`, { text: 'Lucky roll' }));
  const browser = await signInAsModerator(server, openApp);
  await browser.sees('First break and run of the season.', 'Lucky roll');
  await checkConsolePage(browser, 'queue');

  await browser.tap('Dismiss');
  await browser.sees('Report dismissed.', 'No open reports');
  await expectLogEntries(browser, [`Dismissed a report on a comment by ${LONG_NAME}`]);
  await checkConsolePage(browser, 'log');
});

test('a moderator removes a post, shown with its photo', async ({ server, openApp }) => {
  const [author, reporter] = [await server.player({ displayName: LONG_NAME }), await server.player()];
  const photo = await author.upload();
  const post = await author.post('/posts', { text: 'Wire the money first!', mediaUrls: [photo.url] });
  await report(reporter, 'post', post, { reason: 'scam', note: 'My teammate paid and got nothing.' });
  const browser = await signInAsModerator(server, openApp);

  await browser.tap('Review', /^Remove the post It goes/);
  await expect(browser.page.getByAltText('Reported photo 1')).not.toHaveJSProperty('naturalWidth', 0);
  await checkConsolePage(browser, 'report');
  await browser.tap('Apply and close');
  await browser.sees('Content removed.');
  expect(await reporter.status('GET', `/posts/${post.id}`)).toBe(404);
  await expectLogEntries(browser, [`Removed a post by ${LONG_NAME}`]);
});

test('an open app is read-only from suspension until reinstatement', async ({ server, openApp }) => {
  const phone = await openApp(await reportPlayer(server, 'Rex Loud'));
  const browser = await signInAsModerator(server, openApp);
  await expect(phone.control('Write a post')).toBeEnabled();

  await browser.tap('Review', /^Suspend the account/, 'Apply and close');
  await browser.sees('Account suspended.');
  await phone.sees('Account suspended');
  await expect(phone.control('Write a post')).toBeDisabled();

  await browser.tap('Suspended');
  await browser.sees('Suspended accounts');
  await checkConsolePage(browser, 'suspended');
  await browser.tap('Rex Loud');
  await browser.sees('Reports on this account');
  await checkConsolePage(browser, 'account');
  await browser.tap('Reinstate');
  await browser.sees('Account reinstated.');
  await expect(phone.control('Write a post')).toBeEnabled();
  await expectLogEntries(browser, ['Reinstated Rex Loud', 'Suspended Rex Loud']);
});

test('a moderator deletes an account after confirming', async ({ server, openApp }) => {
  const player = await reportPlayer(server, LONG_NAME);
  const browser = await signInAsModerator(server, openApp);

  await browser.tap('Review', 'Delete the account');
  await browser.sees('Delete this account?');
  await checkConsolePage(browser, 'delete-account');
  expect(await player.status('GET', '/users/me')).toBe(200);

  await browser.tap('Delete for good');
  await browser.sees('Account deleted.');
  expect(await player.status('GET', '/users/me')).toBe(401);
  await expectLogEntries(browser, [`Deleted ${LONG_NAME}`]);
});

test.describe('a reported venue', () => {
  async function openVenueForm(server, openApp) {
    const [author, reporter] = await server.players(2);
    const venue = await addVenue(author, newTown(), { name: 'Corner Pocket Hall', tables: { pool9: 12 } });
    await report(reporter, 'venue', venue, { reason: 'wrongDetails' });
    const browser = await signInAsModerator(server, openApp);
    await browser.tap('Review', 'Correct or move the venue');
    return { browser, reporter, venuePath: `/venues/${venue.id}` };
  }

  test('is corrected, which closes the report', async ({ server, openApp }) => {
    const { browser, reporter, venuePath } = await openVenueForm(server, openApp);
    await browser.fill({ Carom: '2' });
    await checkConsolePage(browser, 'venue');
    await browser.tap('Save and close the report');
    await browser.sees('Venue saved.', 'No open reports');
    expect(await reporter.get(venuePath)).toMatchObject({ tables: { pool9: 12, carom: 2 }, tablesCount: 14 });
    await expectLogEntries(browser, ['Corrected Corner Pocket Hall']);
  });

  test('is removed after confirming', async ({ server, openApp }) => {
    const { browser, reporter, venuePath } = await openVenueForm(server, openApp);
    await browser.tap('Remove the venue');
    await browser.sees('Remove this venue?');
    await checkConsolePage(browser, 'remove-venue');
    await browser.tap('Remove for good');
    await browser.sees('Venue removed.');
    expect(await reporter.status('GET', venuePath)).toBe(404);
    await expectLogEntries(browser, ['Removed a venue']);
  });
});
