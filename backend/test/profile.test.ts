import { expect, test } from 'vitest';
import { NEW_YORK, serverForFile } from './support/index.js';

const server = serverForFile();
const profile = {
  displayName: 'Maya Reyes',
  gameTypes: ['nineBall'],
  skill: 'advanced',
  homePoint: NEW_YORK,
};

test('a new profile is tidied and starts hidden; until then other routes ask for it', async () => {
  const account = await server.account();
  await expect(account.get('/users/nearby')).rejects.toMatchObject({
    statusCode: 403,
    code: 'profile_needed',
  });
  await account.put('/users/me', { ...profile, displayName: '  Maya\n Reyes\0 ' });
  expect(await account.get('/users/me')).toMatchObject({ ...profile, discoverable: false, photoUrl: null });
});

test('an edit changes the fields given, and nothing that is not a profile field', async () => {
  const player = await server.player(profile);
  const change = { bio: 'Two\nlines', rating: 'Fargo 585', playDays: ['tue', 'thu'] };
  expect(await player.patch('/users/me', { ...change, status: 'suspended', lat: 1 })).toMatchObject({
    ...profile,
    ...change,
    status: 'active',
    discoverable: true,
  });
});

test('a name of 40 × 🎱 is accepted', async () => {
  const displayName = '🎱'.repeat(40);
  expect(await (await server.player()).patch('/users/me', { displayName })).toMatchObject({ displayName });
});

test.each([
  { displayName: '🎱'.repeat(41) },
  { displayName: ' \u200b\u200b ' },
  { displayName: null },
  { gameTypes: [] },
  { gameTypes: ['darts'] },
  { skill: 7 },
  { homePoint: { lat: '40', lon: 0 } },
  { homePoint: { lat: 0, lon: 181 } },
  { discoverable: 'maybe' },
  { bio: 'x'.repeat(301) },
  { photoUrl: 'https://example.com/tracker.jpg' },
])('%j is refused beside its field, and nothing is saved', async (change) => {
  const player = await server.player(profile);
  const before = await player.get('/users/me');
  const { status, body } = await player.call('PATCH', '/users/me', { rating: 'APA 6', ...change });
  expect([status, Object.keys(body.fields)]).toEqual([400, Object.keys(change)]);
  expect(await player.get('/users/me')).toEqual(before);
});

test("a replaced or removed photo stops opening, and another's upload cannot be used", async () => {
  const [player, other] = await server.players(2);
  const [first, second] = [await player.upload(), await player.upload()];
  const opens = () => Promise.all([first, second].map(({ url }) => other.status('GET', url)));
  expect(await other.status('PATCH', '/users/me', { photoUrl: first.url })).toBe(400);

  await player.patch('/users/me', { photoUrl: first.url });
  await player.patch('/users/me', { photoUrl: second.url });
  await player.patch('/users/me', { photoUrl: second.url });
  expect(await other.get(`/users/${player.id}`)).toMatchObject({
    photoUrl: second.url,
    thumbnailUrl: second.thumbnailUrl,
  });
  expect(await opens()).toEqual([404, 200]);

  await player.patch('/users/me', { photoUrl: null });
  expect(await opens()).toEqual([404, 404]);
});

test('my own profile by id is exactly what a stranger gets', async () => {
  const [player, stranger] = await server.players(2, { bio: 'Left-handed' });
  expect(await player.get(`/users/${player.id}`, NEW_YORK)).toEqual(
    await stranger.get(`/users/${player.id}`, NEW_YORK),
  );
});

test.each([-1, 25])('being up for a game until %i hours from now is refused', async (hours) => {
  const until = new Date(Date.now() + hours * 3_600_000);
  await expect((await server.player()).put('/users/me/up-for-game', { until })).rejects.toMatchObject({
    fields: { until: expect.stringContaining('24 hours') },
  });
});
