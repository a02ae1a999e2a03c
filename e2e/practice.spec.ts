import { test } from './support/index.js';

/** Monday 9 March 2026 in Auckland, while it is still Sunday in UTC. */
const MONDAY_MORNING = '2026-03-09T09:00:00+13:00';

/** Logs `sessions` over HTTP, then opens the Practice room on a phone in Auckland at `MONDAY_MORNING`. */
async function openPracticeRoom(server, openApp, sessions = []) {
  const player = await server.player();
  for (const session of sessions)
    await player.post('/practice-sessions', { gameType: 'snooker', ...session });
  const phone = await openApp(player, { timezoneId: 'Pacific/Auckland', systemTime: MONDAY_MORNING });
  await phone.tap('Profile', /^Practice room/);
  return phone;
}

test('acceptance check 12: sessions of 30 and 45 minutes make a weekly total of 75', async ({
  server,
  openApp,
}) => {
  const phone = await openPracticeRoom(server, openApp);
  await phone.sees('0 minutes', 'No practice logged yet');

  await phone.tap('Log a session');
  await phone.fill({ Minutes: '30', 'Balls potted': '31', Attempts: '50', 'Drill note': 'Long pots' });
  await phone.tap('Save', 'Log a session');
  await phone.fill({ Minutes: '45' });
  await phone.tap('Save');
  await phone.sees('75 minutes', 'Long pots', '31 of 50 potted · 62%');
  await phone.checkScreen('practice-sessions');
});

test("a week starts on Monday in the phone's time zone", async ({ server, openApp }) => {
  const phone = await openPracticeRoom(server, openApp, [
    { date: '2026-02-24', minutes: 50 },
    { date: '2026-03-08', minutes: 120 },
    { date: '2026-03-09', minutes: 20 },
  ]);
  await phone.tap('Weeks');
  await phone.sees('20 minutes', 'Last week', '120 min', 'Feb 23 – Mar 1, 2026', '50 min');
  await phone.checkScreen('practice-weeks');
});

test('the form rejects more balls potted than attempts, until attempts are raised', async ({
  server,
  openApp,
}) => {
  const phone = await openApp(await server.player());
  await phone.tap('Profile', /^Practice room/, 'Log a session');
  await phone.fill({ Minutes: '30', 'Balls potted': '51', Attempts: '50' });
  await phone.tap('Save');
  await phone.sees('Potted cannot be more than attempts');
  await phone.checkScreen('practice-form');

  await phone.fill({ Attempts: '60' });
  await phone.lacks('Potted cannot be more than attempts');
});

test('the weekly total follows an edit and a deletion', async ({ server, openApp }) => {
  const phone = await openPracticeRoom(server, openApp, [{ date: '2026-03-09', minutes: 30 }]);

  await phone.tap(/^Snooker/, 'Edit session');
  await phone.fill({ Minutes: '40' });
  await phone.tap('Save');
  await phone.sees('40 minutes');

  await phone.tap(/^Snooker/, 'Delete session');
  await phone.confirm('Delete');
  await phone.sees('0 minutes');
});
