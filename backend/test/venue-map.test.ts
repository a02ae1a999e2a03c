import { randomUUID } from 'node:crypto';
import { VENUE_LIMITS } from '@cuetown/contract';
import fc from 'fast-check';
import { DataSource } from 'typeorm';
import { beforeAll, expect, test } from 'vitest';
import { CombinedFilterTallies1799474400000 } from '../dist/migrations/1799474400000-CombinedFilterTallies.js';
import { VenueEntity } from '../dist/venues/entities/venue.entity.js';
import { toColumns } from '../dist/venues/venue-columns.js';
import { away, idsOf, NEW_YORK, serverForFile } from './support/index.js';
import { addVenue, venueAt } from './support/venues.js';

const server = serverForFile();

const FIJI = { lat: -16.8, lon: 180 };
const WORLD = { west: -180, south: -90, east: 180, north: 90 };
const FILTERS = [
  {},
  { type: 'bar' },
  { gameType: 'bar' },
  { tableKind: 'snooker' },
  { type: 'hall', tableKind: 'snooker' },
  { type: 'bar', gameType: 'bar' },
  { gameType: 'snooker', tableKind: 'pool9' },
  { type: 'hall', gameType: 'snooker', tableKind: 'snooker' },
];

const around = (centre, metres: number) => ({
  west: away(centre, metres, 270).lon,
  south: away(centre, metres, 180).lat,
  east: away(centre, metres, 90).lon,
  north: away(centre, metres).lat,
});

const holds = ({ west, south, east, north }, { lat, lon }) =>
  lat >= south && lat <= north && (west > east ? lon >= west || lon <= east : lon >= west && lon <= east);

const scattered = fc.noBias(
  fc.record({
    metres: fc.nat(10_000),
    bearing: fc.nat(359),
    type: fc.constantFrom('hall', 'bar'),
    gameTypes: fc.subarray(['bar', 'snooker']),
    tables: fc.constantFrom({}, { snooker: 2, pool9: 4 }),
  }),
);
const venues = [NEW_YORK, FIJI].flatMap((town, seed) =>
  fc
    .sample(scattered, { numRuns: 600, seed })
    .map(({ metres, bearing, ...details }) =>
      venueAt(away(town, metres, bearing), { id: randomUUID(), ...details }),
    ),
);

let author;

beforeAll(async () => {
  author = await server.player();
  const rows = venues.map(({ id, ...dto }) => ({ ...toColumns(id, dto), id, createdBy: author.id }));
  await server.app.get(DataSource).manager.insert(VenueEntity, rows);
});

async function expectEachVenueOnce(view) {
  for (const filter of FILTERS) {
    const { type, gameType, tableKind } = filter;
    const expected = venues.filter(
      (venue) =>
        holds(view, venue.point) &&
        (!type || venue.type === type) &&
        (!gameType || venue.gameTypes.includes(gameType)) &&
        (!tableKind || venue.tables[tableKind]),
    );
    const map = await author.get('/venues/map', { ...view, ...filter });
    const markers = [...map.venues, ...map.clusters];
    expect(markers.reduce((sum, { count = 1 }) => sum + count, 0)).toBe(expected.length);
    expect(idsOf(expected)).toEqual(expect.arrayContaining(idsOf(map.venues)));
    expect(markers.filter(({ point, count }) => !holds(view, point) || count < 2)).toEqual([]);
    expect(markers.length).toBeLessThanOrEqual(81);
  }
}

test.each([
  ['a few streets', around(NEW_YORK, 400)],
  ['a district', around(NEW_YORK, 3000)],
  ['a city', around(NEW_YORK, 12_000)],
  ['a district on the date line', around(FIJI, 3000)],
  ['a city on the date line', around(FIJI, 12_000)],
  ['the world', WORLD],
  ['a view without area', { west: 0, south: 0, east: 0, north: 0 }],
])('pins and clusters hold each venue of %s once, under each filter', (_, view) => expectEachVenueOnce(view));

test('the migration to combined filters tallies the venues that already exist', async () => {
  const migration = new CombinedFilterTallies1799474400000();
  const source = server.app.get(DataSource);
  await source.transaction(({ queryRunner }) => migration.down(queryRunner));
  expect(await server.sql(`SELECT FROM venue_cells WHERE trait LIKE '% %'`)).toEqual([]);

  await source.transaction(({ queryRunner }) => migration.up(queryRunner));

  await expectEachVenueOnce(WORLD);
});

test('wide views stay right through simultaneous adds, moves, edits and deletions, and a lone venue is a pin', async () => {
  const edit = async (index: number, change) =>
    (venues[index] = await author.patch(`/venues/${venues[index].id}`, change));
  const gone = venues.splice(-3);
  const edges = [
    { lat: 90, lon: 180 },
    { lat: -90, lon: -180 },
    { lat: Number.MIN_VALUE, lon: 0 },
  ];
  const [added, moved] = await Promise.all([
    Promise.all(edges.map((point) => addVenue(author, point))),
    edit(0, { point: away({ lat: 52.5, lon: 13.4 }, 123, 45) }),
    edit(1, { point: FIJI }),
    edit(700, { point: NEW_YORK }),
    edit(2, { type: 'club', gameTypes: ['bar'], tables: { carom: 1 } }),
    ...gone.map(({ id }) => author.delete(`/venues/${id}`)),
  ]);
  venues.push(...added);
  for (const view of [WORLD, around(NEW_YORK, 12_000), around(FIJI, 12_000)]) await expectEachVenueOnce(view);
  expect(moved.timeZone).toBe('Europe/Berlin');
  expect(idsOf((await author.get('/venues/map', WORLD)).venues)).toEqual(
    expect.arrayContaining(idsOf([moved, ...added])),
  );
});

test('venues on one spot are all pins, and past the limit the list from that spot reaches every one', async () => {
  const spot = { lat: 14.6, lon: 121 };
  const view = around(spot, 50);
  venues.push(
    ...(await Promise.all(Array.from({ length: VENUE_LIMITS.mapPins }, () => addVenue(author, spot)))),
  );
  expect((await author.get('/venues/map', view)).venues).toHaveLength(VENUE_LIMITS.mapPins);
  venues.push(await addVenue(author, spot));
  const [{ point, count }] = (await author.get('/venues/map', view)).clusters;
  expect(count).toBe(VENUE_LIMITS.mapPins + 1);
  expect(new Set(idsOf(await author.all('/venues', { ...point, radiusKm: 1 }))).size).toBe(count);
});

test.each(['west=1&south=2&east=3', 'west=&south=2&east=3&north=4', 'west=1&south=5&east=3&north=4'])(
  'the view %s is refused',
  async (query) => {
    expect(await author.status('GET', `/venues/map?${query}`)).toBe(400);
  },
);
