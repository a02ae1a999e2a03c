import { metresBetween } from '@cuetown/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cellOf, cellsWithin } from '../dist/posts/feed-grid.js';
import { areaCentre, toDistanceKm } from '../dist/users/home-area.js';
import { away, idsOf, newTown, serverForFile } from './support/index.js';

const server = serverForFile();

const write = (author, text: string, more = {}) => author.post('/posts', { text, ...more });
const feedOf = async (viewer, query = {}) =>
  (await viewer.all('/posts', query)).map(({ text, distanceKm }) => [text, distanceKm]);
const between = (min: number, max: number) =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);

async function connect(one, other) {
  await one.post('/connections', { userId: other.id });
  await other.post(`/connections/${one.id}/accept`);
}

test("the feed holds my own, my connections' and nearby posts, newest first, and no others", async () => {
  const town = newTown();
  const me = await server.player({ homePoint: town });
  const neighbour = await server.player({ homePoint: away(town, 3000) });
  const [friend, stranger] = await server.players(2, { homePoint: away(town, 60_000) });
  await connect(me, friend);
  await write(me, 'mine', { showNearby: false });
  await write(neighbour, 'nearby');
  await write(neighbour, 'not for strangers', { showNearby: false });
  await write(friend, 'for friends', { showNearby: false });
  await write(stranger, 'far away');

  expect(await feedOf(me)).toEqual([
    ['for friends', null],
    ['nearby', 3],
    ['mine', null],
  ]);
  expect(await feedOf(me, away(town, 58_000))).toEqual([
    ['far away', 2],
    ['for friends', null],
    ['mine', null],
  ]);
  expect(await feedOf(me, { authorId: neighbour.id })).toEqual([
    ['not for strangers', null],
    ['nearby', 3],
  ]);
  expect(JSON.stringify(await me.get('/posts'))).not.toMatch(/"(lat|lon|spot|cell|point|email)"/);
});

test('every page size gives what brute force gives, with ties, blocks, deletions and a leaver', async () => {
  const town = newTown();
  const me = await server.player({ homePoint: town });
  const homes = fc.sample(fc.noBias(fc.tuple(between(0, 34), between(0, 360))), { seed: 8, numRuns: 24 });
  const written = await Promise.all(
    homes.map(async ([km, bearing], index) => {
      const homePoint = away(town, km * 1000, bearing);
      const author = await server.player({ homePoint });
      const isFriend = index % 4 === 0;
      if (isFriend) await connect(me, author);
      const [deleted, ...posts] = await Promise.all(
        [true, true, true, false].map((showNearby) => write(author, 'Hello', { showNearby })),
      );
      await author.delete(`/posts/${deleted.id}`);
      if (index === 0) await server.setStatus(author, 'deleting');
      else if (index % 7 === 0) await author.post('/blocks', { userId: me.id });
      const isNear = toDistanceKm(metresBetween(town, areaCentre(homePoint, true))) <= 25;
      return index % 7 === 0 ? [] : posts.filter(({ showNearby }) => isFriend || (isNear && showNearby));
    }),
  );
  const expected = idsOf(written.flat());
  await server.sql(
    `UPDATE posts SET created_at = '2020-01-01Z'::timestamptz + ascii(id::text) * interval '1 hour' WHERE id = ANY($1)`,
    [expected],
  );
  expect(expected.length).toBeGreaterThan(25);
  for (const limit of [1, 3, 20, 50])
    expect(idsOf(await me.all('/posts', { limit }))).toEqual(expected.sort().reverse());
});

test('the cells around any origin hold every point in range, at the poles and the date line too', () => {
  const origin = fc.record({ lat: between(-89.999, 89.999), lon: between(-180, 180) });
  fc.assert(
    fc.property(origin, between(0, 50), between(0, 360), (from, km, bearing) =>
      cellsWithin(from, km * 1000 + 1).includes(cellOf(away(from, km * 1000, bearing))),
    ),
    { seed: 1, numRuns: 5000 },
  );
  for (const lat of [90, -90])
    expect(cellsWithin({ lat, lon: 0 }, 25_000)).toContain(cellOf({ lat: lat * 0.998, lon: 180 }));
});

test.each([
  ['across the date line', { lat: -16.8, lon: 179.99 }, { lat: -16.8, lon: -179.99 }],
  ['on the equator', { lat: 0, lon: 32.5 }, { lat: 0, lon: 32.5 }],
  ['on the prime meridian', { lat: 51.48, lon: 0 }, { lat: 51.48, lon: -0.01 }],
])("neighbours %s see each other's posts", async (_, here, there) => {
  const pair = [await server.player({ homePoint: here }), await server.player({ homePoint: there })];
  for (const player of pair) await write(player, 'Hello');
  for (const player of pair) expect(await feedOf(player)).toHaveLength(2);
});

test('posts follow the home area, and lose their distance and their fine cell while the author hides', async () => {
  const [town, nextTown] = [newTown(), newTown()];
  const [author, viewer] = await server.players(2, { homePoint: town });
  const older = await write(author, 'older');
  await author.patch('/users/me', { discoverable: false });
  expect(await write(author, 'unseen')).toMatchObject({ showNearby: false });
  await write(author, 'chosen', { showNearby: true });
  expect(await feedOf(viewer)).toEqual([
    ['chosen', null],
    ['older', null],
  ]);
  expect(await server.sql('SELECT lat, lon FROM posts WHERE id = $1', [older.id])).toEqual([
    areaCentre(town, false),
  ]);

  await author.patch('/users/me', { discoverable: true, homePoint: nextTown });
  expect(await feedOf(viewer)).toEqual([]);
  expect(await feedOf(viewer, nextTown)).toEqual([
    ['chosen', 1],
    ['older', 1],
  ]);
});
