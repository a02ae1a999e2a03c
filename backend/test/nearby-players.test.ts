import { metresBetween, RADII_KM } from '@cuetown/contract';
import fc from 'fast-check';
import { DataSource } from 'typeorm';
import { describe, expect, test } from 'vitest';
import { NameCharacterIndexes1799474401000 } from '../dist/migrations/1799474401000-NameCharacterIndexes.js';
import { areaCentre, toDistanceKm } from '../dist/users/home-area.js';
import { away, idsOf, newTown, serverForFile } from './support/index.js';
import { addVenue } from './support/venues.js';

const server = serverForFile();

const between = (min: number, max: number) =>
  fc.noBias(fc.integer({ min: min * 1e4, max: max * 1e4 })).map((n) => n / 1e4);
const anywhere = fc.record({
  lat: fc.oneof(between(-90, 90), fc.constantFrom(-90, 0, 90)),
  lon: fc.oneof(between(-180, 180), fc.constantFrom(-180, 0, 180)),
});

describe('the grid', () => {
  test('a home is never farther from its cell centre than the slack covers, and the centre stays in its cell', () => {
    fc.assert(
      fc.property(anywhere, (home) => {
        const centre = areaCentre(home, true);
        expect(metresBetween(home, centre)).toBeLessThanOrEqual(150);
        expect(areaCentre(centre, true)).toEqual(centre);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  test('all homes in one 200 m cell share a 5 km cell, so knowing both cells reveals no smaller area', () => {
    fc.assert(
      fc.property(anywhere, (home) => {
        expect(areaCentre(home, false)).toEqual(areaCentre(areaCentre(home, true), false));
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  test.each([
    [2301, 3],
    [3000, 3],
    [3301, 4],
    [0, 1],
  ])('%i m reads %i km anywhere, at any bearing', (metres, km) => {
    fc.assert(
      fc.property(between(-85, 85), between(-180, 180), between(0, 360), (lat, lon, bearing) => {
        const centre = areaCentre(away({ lat, lon }, metres, bearing), true);
        expect(toDistanceKm(metresBetween({ lat, lon }, centre))).toBe(km);
      }),
      { seed: 2, numRuns: 500 },
    );
  });
});

test.each([
  ['an ordinary town', { lat: 48.1, lon: 11.6 }],
  ['the date line', { lat: 65, lon: 180 }],
  ['the pole', { lat: 89.9, lon: 0 }],
])('paging agrees with brute force around %s', async (_, town) => {
  const scatter = (numRuns: number, seed: number) =>
    fc
      .sample(fc.tuple(between(0, 240), between(0, 360)), { numRuns, seed })
      .map(([root, bearing]) => away(town, root ** 2, bearing));
  const homes = [...scatter(45, 3), ...Array(15).fill(town)];
  const players = await Promise.all(
    homes.map(async (homePoint, index) => {
      const gameTypes = [index % 3 ? 'nineBall' : 'snooker'];
      return { id: (await server.player({ homePoint, gameTypes })).id, homePoint, gameTypes };
    }),
  );
  const viewer = await server.player();
  for (const [index, origin] of [town, ...scatter(5, 4)].entries()) {
    for (const radiusKm of RADII_KM) {
      const gameType = index % 2 ? 'snooker' : undefined;
      const expected = players
        .filter(({ gameTypes }) => !gameType || gameTypes.includes(gameType))
        .map(({ id, homePoint }) => [id, toDistanceKm(metresBetween(origin, areaCentre(homePoint, true)))])
        .filter(([, km]) => km <= radiusKm);
      const listed = await viewer.all('/users/nearby', { ...origin, radiusKm, gameType, limit: 7 });
      const distances = listed.map(({ distanceKm }) => distanceKm);
      expect(listed.map(({ id, distanceKm }) => [id, distanceKm]).sort()).toEqual(expected.sort());
      expect(distances).toEqual(distances.toSorted((a, b) => a - b));
    }
  }
});

test.each([
  ['zero is a coordinate', { lat: 0, lon: 32.5 }, { lat: 0, lon: 32.505 }],
  ['the date line is no border', { lat: -16.8, lon: 179.99 }, { lat: -16.8, lon: -179.99 }],
])('%s', async (_, here, there) => {
  const [viewer, neighbour] = await Promise.all(
    [here, there].map((homePoint) => server.player({ homePoint })),
  );
  expect(idsOf(await viewer.all('/users/nearby', { radiusKm: 5 }))).toEqual([neighbour.id]);
  expect(idsOf(await viewer.all('/users/nearby', { radiusKm: 5, ...here }))).toEqual([neighbour.id]);
});

test('a reply holds no coordinates, and is the same wherever in its cell a home is', async () => {
  const centre = areaCentre(newTown(), true);
  const [viewer, target] = await server.players(2, { homePoint: away(centre, 90, 0) });
  const probe = () =>
    Promise.all(
      [1100, 1140, 1160, 1200].map((metres) => viewer.get('/users/nearby', away(centre, metres, 0))),
    );
  const before = await probe();
  await target.patch('/users/me', { homePoint: away(centre, 90, 180) });
  expect(await probe()).toEqual(before);
  expect(JSON.stringify([before, await viewer.get(`/users/${target.id}`)])).not.toMatch(
    /"(lat|lon|spot|chord|metres|home\w*|email)"/,
  );
});

test('players who are hidden, suspended, leaving or blocked either way are absent', async () => {
  const [viewer, listed, hidden, suspended, leaving, blocked, blocker] = await server.players(7, {
    homePoint: newTown(),
  });
  await hidden.patch('/users/me', { discoverable: false });
  await server.setStatus(suspended, 'suspended');
  await server.setStatus(leaving, 'deleting');
  await viewer.post('/blocks', { userId: blocked.id });
  await blocker.post('/blocks', { userId: viewer.id });

  expect(idsOf(await viewer.all('/users/nearby'))).toEqual([listed.id]);
  expect(idsOf(await viewer.all('/users/nearby', { q: 'sam' }))).toEqual([listed.id]);
  expect(await viewer.get(`/users/${hidden.id}`)).toMatchObject({ distanceKm: null });
  for (const { id } of [leaving, blocked, blocker])
    expect(await viewer.status('GET', `/users/${id}`)).toBe(404);
});

test.each([
  ['li', ['Ann Lister', 'Li Wen']],
  ['liv', ['Olivia']],
  ['小明', ['王小明']],
  ['王', ['王小明']],
  ['明小', []],
  ['🎱', ['Иван 🎱']],
  ['ВА', ['Иван 🎱']],
])('a name search for "%s" finds %j', async (q, expectedNames) => {
  const homePoint = newTown();
  for (const displayName of ['Ann Lister', 'Li Wen', 'Olivia', '王小明', 'Иван 🎱'])
    await server.player({ homePoint, displayName });
  const viewer = await server.player({ homePoint });

  const players = await viewer.all('/users/nearby', { q });

  expect(players.map(({ displayName }) => displayName).sort()).toEqual(expectedNames);
});

test('a one-character search finds names stored before the NameCharacterIndexes migration', async () => {
  const migration = new NameCharacterIndexes1799474401000();
  const dataSource = server.app.get(DataSource);
  const homePoint = newTown();
  const viewer = await server.player({ homePoint });
  await dataSource.transaction(({ queryRunner }) => migration.down(queryRunner));
  const player = await server.player({ homePoint, displayName: '王小明' });
  const venue = await addVenue(player, homePoint, { name: '王记台球' });

  await dataSource.transaction(({ queryRunner }) => migration.up(queryRunner));

  expect(idsOf(await viewer.all('/users/nearby', { q: '王' }))).toEqual([player.id]);
  expect(idsOf(await viewer.all('/venues', { q: '王' }))).toEqual([venue.id]);
});

test('filters by skill, by name without case or accents, and by who is up for a game', async () => {
  const homePoint = newTown();
  const [viewer, keen] = await server.players(2, { homePoint });
  const pro = await server.player({ homePoint, displayName: 'Tomás  Łoś', skill: 'pro' });
  const found = async (query) => idsOf(await viewer.all('/users/nearby', query));
  const offer = { until: new Date(Date.now() + 3_600_000).toISOString(), note: 'Race to 7?' };
  await keen.put('/users/me/up-for-game', offer);

  expect(await found({ skill: 'pro' })).toEqual([pro.id]);
  expect(await found({ q: ' TOMAS los' })).toEqual([pro.id]);
  expect(await found({ q: '%' })).toEqual([]);
  expect(await viewer.all('/users/nearby', { upForGame: true })).toMatchObject([
    { id: keen.id, upForGame: offer },
  ]);

  await server.sql(`UPDATE users SET up_until = now() - interval '1 second' WHERE id = $1`, [keen.id]);
  expect(await found({ upForGame: true })).toEqual([]);
  expect((await viewer.get(`/users/${keen.id}`)).upForGame).toBeNull();
});

test('an empty search names the next radius that has results', async () => {
  const town = newTown();
  const viewer = await server.player({ homePoint: town });
  expect(await viewer.get('/users/nearby', { radiusKm: 5 })).toEqual({ items: [], nextCursor: null });
  await server.player({ homePoint: away(town, 18_000) });
  expect(await viewer.get('/users/nearby', { radiusKm: 5 })).toEqual({
    items: [],
    nextCursor: null,
    widerRadiusKm: 25,
  });
});

test.each([
  ['lat=&lon=', 'lat'],
  ['lat=40', 'lat'],
  ['lat=91&lon=0', 'lat'],
  ['radiusKm=500', 'radiusKm'],
  ['limit=51', 'limit'],
  ['cursor=made-up', 'cursor'],
  ['gameType=darts', 'gameType'],
])('?%s is refused by name', async (query, field) => {
  const { status, body } = await (await server.player()).call('GET', `/users/nearby?${query}`);
  expect([status, body.fields]).toMatchObject([400, { [field]: expect.any(String) }]);
});
