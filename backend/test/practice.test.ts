import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { beforeAll, describe, expect, test } from 'vitest';
import { serverForFile } from './support/index.js';

const server = serverForFile();

const SESSIONS_PATH = '/practice-sessions';
const WEEKS_PATH = '/practice-sessions/weeks';

const logSession = (player, details = {}) =>
  player.post(SESSIONS_PATH, { date: '2026-03-04', gameType: 'snooker', minutes: 30, ...details });

async function createPlayerWithSession(details = {}) {
  const player = await server.player();
  const session = await logSession(player, details);
  return { player, session, path: `${SESSIONS_PATH}/${session.id}` };
}

describe('logging a session', () => {
  test('is idempotent for one clientId', async () => {
    const player = await server.player();
    const details = { clientId: randomUUID() };
    const [session] = await Promise.all([logSession(player, details), logSession(player, details)]);
    expect(await player.all(SESSIONS_PATH)).toEqual([session]);
  });

  test("accepts today's date in the easternmost time zone", async () => {
    const date = DateTime.local({ zone: 'Pacific/Kiritimati' }).toISODate();
    expect((await createPlayerWithSession({ date })).session.date).toBe(date);
  });

  test('accepts numbers as typed in a form', async () => {
    const { session } = await createPlayerWithSession({ minutes: ' 45 ', attempts: '' });
    expect(session).toMatchObject({ minutes: 45, attempts: null });
  });

  test.each([
    ['minutes', 0],
    ['minutes', 601],
    ['minutes', 1.5],
    ['date', '2026-02-30'],
    ['date', DateTime.utc().plus({ days: 3 }).toISODate()],
    ['date', '2026-03-04T23:30:00Z'],
    ['potted', -1],
  ])('rejects %s = %s with a field error', async (field, value) => {
    await expect(createPlayerWithSession({ [field]: value })).rejects.toMatchObject({
      statusCode: 400,
      fields: { [field]: expect.any(String) },
    });
  });
});

describe('weekly totals', () => {
  test('run from Monday to Sunday, across a year boundary', async () => {
    const player = await server.player();
    await logSession(player, { date: '2025-12-28', minutes: 10 });
    await logSession(player, { date: '2025-12-29', minutes: 30 });
    await logSession(player, { date: '2026-01-04', minutes: 45 });
    expect(await player.all(WEEKS_PATH)).toEqual([
      { id: '2025-12-29', minutes: 75, sessionCount: 2 },
      { id: '2025-12-22', minutes: 10, sessionCount: 1 },
    ]);
  });

  test('exclude weeks that start after `until`', async () => {
    const { player } = await createPlayerWithSession({ date: '2026-03-04' });
    expect(await player.all(WEEKS_PATH, { until: '2026-03-01' })).toEqual([]);
    expect(await player.all(WEEKS_PATH, { until: '2026-03-02' })).toHaveLength(1);
  });

  test('follow an edited date', async () => {
    const { player, path } = await createPlayerWithSession({ date: '2026-03-04', minutes: 45 });
    await player.patch(path, { date: '2026-03-09' });
    expect(await player.all(WEEKS_PATH)).toEqual([{ id: '2026-03-09', minutes: 45, sessionCount: 1 }]);
  });

  test('exclude a deleted session', async () => {
    const { player, path } = await createPlayerWithSession();
    await player.delete(path);
    expect(await player.all(WEEKS_PATH)).toEqual([]);
  });
});

describe('120 random sessions', () => {
  const randomSession = fc.record({
    date: fc.nat(24).map((days) => DateTime.utc(2026, 2, 20).plus({ days }).toISODate()),
    minutes: fc.integer({ min: 1, max: 600 }),
  });
  const sessions = fc.sample(randomSession, { seed: 12, numRuns: 120 });
  let player;
  beforeAll(async () => {
    player = await server.player();
    for (const session of sessions) await logSession(player, session);
  });

  test('are paged in descending date order', async () => {
    const expectedDates = sessions
      .map(({ date }) => date)
      .sort()
      .reverse();
    const listed = await player.all(SESSIONS_PATH, { limit: 7 });
    expect(listed.map(({ date }) => date)).toEqual(expectedDates);
  });

  test("add up to the totals of Luxon's ISO weeks", async () => {
    const expectedTotals = {};
    for (const { date, minutes } of sessions) {
      const monday = DateTime.fromISO(date).startOf('week').toISODate();
      expectedTotals[monday] = (expectedTotals[monday] ?? 0) + minutes;
    }
    const weeks = await player.all(WEEKS_PATH, { limit: 2 });
    expect(Object.fromEntries(weeks.map(({ id, minutes }) => [id, minutes]))).toEqual(expectedTotals);
  });
});

describe('potted cannot exceed attempts', () => {
  const expectedError = { statusCode: 400, fields: { potted: 'Potted cannot be more than attempts' } };

  test('in a new session', async () => {
    await expect(createPlayerWithSession({ attempts: 10, potted: 11 })).rejects.toMatchObject(expectedError);
  });

  test('after an edit of one of the two fields', async () => {
    const { player, path } = await createPlayerWithSession({ attempts: 20, potted: 10 });
    await expect(player.patch(path, { attempts: 9 })).rejects.toMatchObject(expectedError);
    await expect(player.patch(path, { potted: 21 })).rejects.toMatchObject(expectedError);
  });

  test('after concurrent edits that are each valid alone', async () => {
    const { player, path } = await createPlayerWithSession({ attempts: 20, potted: 10 });
    const statuses = await Promise.all([
      player.status('PATCH', path, { attempts: 12 }),
      player.status('PATCH', path, { potted: 18 }),
    ]);
    expect(statuses.sort()).toEqual([200, 400]);
  });
});

describe('another player', () => {
  test('cannot read a session or its total', async () => {
    const { path } = await createPlayerWithSession();
    const otherPlayer = await server.player();
    expect(await otherPlayer.status('GET', path)).toBe(404);
    expect(await otherPlayer.all(SESSIONS_PATH)).toEqual([]);
    expect(await otherPlayer.all(WEEKS_PATH)).toEqual([]);
  });

  test('cannot edit or delete a session', async () => {
    const { player, session, path } = await createPlayerWithSession();
    const otherPlayer = await server.player();
    expect(await otherPlayer.status('PATCH', path, { minutes: 1 })).toBe(404);
    expect(await otherPlayer.status('DELETE', path)).toBe(404);
    await otherPlayer.call('POST', '/own-content/practice/delete', { ids: [session.id] });
    expect(await player.get(path)).toEqual(session);
  });
});
