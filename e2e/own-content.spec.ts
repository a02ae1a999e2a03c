import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { expect, newTown, test } from './support/index.js';
import { UNREACHABLE } from './support/lost-response.js';

const LONG_TEXT =
  'First break and run of the season 🎱 How would you have played the 9, with the cue ball frozen to the rail and the 8 in the way?';

/** Opens My content for a user with three posts, after the feed has persisted them. */
async function openMyContent(server, openApp) {
  const player = await server.player({ homePoint: newTown() });
  await player.post('/posts', { text: LONG_TEXT, mediaUrls: [(await player.upload()).url] });
  for (const text of ['Regret one', 'Regret two']) await player.post('/posts', { text });
  const phone = await openApp(player);
  await expect.poll(phone.stored).toContain('Regret');
  await phone.tap('Profile', /^My content/);
  return phone;
}

async function openPracticeEntries(server, openApp, oldEntryCount: number) {
  const player = await server.player({ homePoint: newTown() });
  const addEntry = (drillNote: string) =>
    player.post('/practice-sessions', { date: '2024-03-05', gameType: 'snooker', minutes: 30, drillNote });
  await Promise.all(Array.from({ length: oldEntryCount }, (_, index) => addEntry(`Line-up ${index + 1}`)));
  await server.sql(
    `UPDATE practice_sessions SET created_at = now() - interval '90 days' WHERE user_id = $1`,
    [player.id],
  );
  for (const drillNote of ['Long pots', '']) await addEntry(drillNote);
  const phone = await openApp(player);
  await phone.tap('Profile', /^My content/, /^Practice entries/);
  await phone.sees('Long pots', 'A practice session');
  return { phone, player };
}

test('selected posts are deleted from the list and the persisted cache, and Undo restores them', async ({
  server,
  openApp,
}) => {
  const phone = await openMyContent(server, openApp);
  await phone.sees('3 items');
  await phone.checkScreen('my-content');
  await phone.tap('Posts, 3', 'Select: Regret one', /^Regret two/);
  await phone.checkScreen('own-items-selected');

  await phone.tap('Delete 2 posts');
  await phone.sees('Delete 2 posts?', /leave every feed.* Nobody is told\./);
  await phone.confirm('Delete');
  await phone.sees('Deleted 2 posts', '1 post');
  await expect.poll(phone.stored).not.toContain('Regret');

  await phone.tap('Undo');
  await phone.sees('Regret one', 'Regret two', '3 posts');
});

test('a post stays hidden while its deletion is pending, and reappears if the request fails', async ({
  server,
  openApp,
}) => {
  const phone = await openMyContent(server, openApp);
  const pendingRoute = new Promise((resolve) => phone.page.route('**/own-content/post/delete', resolve));
  await phone.tap('Posts, 3', 'Select: Regret one', 'Delete 1 post');
  await phone.confirm('Delete');
  await phone.tap('Refresh');
  await expect(phone.control('Refresh')).toBeEnabled();
  await phone.lacks('Regret one');

  await (await pendingRoute).abort();

  await phone.sees('Regret one', UNREACHABLE);
});

test('"Delete older" removes the items before a date, including unloaded pages', async ({
  server,
  openApp,
}) => {
  const { phone } = await openPracticeEntries(server, openApp, 45);
  await phone.tap('Delete older');
  const month = await phone.page.evaluate(() => `${new Date().getFullYear()}-${new Date().getMonth()}`);
  await phone.page.getByTestId(`react-native-paper-dates-day-${month}-1`).click();
  await phone.sees(/^Delete 45 practice entries made before /, /This cannot be undone\./);
  await phone.confirm('Delete');
  await phone.sees('2 practice entries', 'Long pots');
  await phone.lacks(/Line-up/, 'Undo');
});

test('"Delete all" removes every item of a kind', async ({ server, openApp }) => {
  const { phone, player } = await openPracticeEntries(server, openApp, 1);
  await phone.tap('Delete all');
  await phone.sees('Delete all 3 practice entries?');
  await phone.confirm('Delete');
  await phone.sees('Deleted 3 practice entries', 'Nothing here');
  expect(await player.all('/practice-sessions')).toEqual([]);
});

test('"Download my data" saves the archive after a failed attempt', async ({ server, openApp }) => {
  const player = await server.player({ homePoint: newTown() });
  await player.post('/posts', { text: LONG_TEXT });
  const phone = await openApp(player);
  await phone.tap('Profile', 'Download my data');
  await phone.page.route('**/archive', (route) => route.abort(), { times: 1 });
  await phone.tap('Download');
  await phone.sees(/^The download did not finish/);

  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Download')]);

  await phone.sees(new RegExp(`^Downloaded ${download.suggestedFilename()}`));
  await phone.checkScreen('download-data');
  const files = unzipSync(await readFile(await download.path()));
  expect(JSON.parse(strFromU8(files['posts.json']))).toMatchObject([{ text: LONG_TEXT }]);
});

test('"Download my data" refreshes an expired access token', async ({ server, openApp }) => {
  const player = await server.player({ homePoint: newTown() });
  const phone = await openApp(player);
  await phone.tap('Profile', 'Download my data');
  await phone.page.route(
    `${server.url}/users/me/*`,
    (route) => {
      const headers = route.request().headers();
      return route.continue({ headers: { ...headers, authorization: 'Bearer expired' } });
    },
    { times: 1 },
  );
  await phone.tap('Download');
  await phone.sees(/^Downloaded cuetown-data/);
});
