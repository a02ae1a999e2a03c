import { RADII_KM, TONIGHT_COUNT_LIMIT } from '@cuetown/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { away, serverForFile } from './support/index.js';
import { addEventInHours, addPlayerUpForGame, createNoonTown } from './support/tonight.js';
import { addVenue, ALWAYS_OPEN } from './support/venues.js';

const server = serverForFile();

const ONE_OF_EACH = { playersUpForGame: 1, eventsToday: 1, placesOpen: 1 };
const NONE = { playersUpForGame: 0, eventsToday: 0, placesOpen: 0 };

async function createViewer() {
  const town = createNoonTown();
  return { town, viewer: await server.player({ homePoint: town }) };
}

/** Adds a player who is up for a game and hosts an event today at an open venue, all at `point`. */
async function addOneOfEach(point) {
  const host = await addPlayerUpForGame(server, { homePoint: point });
  await addEventInHours(host, await addVenue(host, point, { hours: ALWAYS_OPEN }), 1);
  return host;
}

const getListLengths = async (viewer, query = {}) => ({
  playersUpForGame: (await viewer.all('/users/nearby', { ...query, upForGame: true })).length,
  eventsToday: (await viewer.all('/events', { ...query, day: 'today' })).length,
  placesOpen: (await viewer.all('/venues', { ...query, openNow: true })).length,
});

async function expectCounts(viewer, expected) {
  expect(await viewer.get('/tonight')).toEqual(expected);
  expect(await getListLengths(viewer)).toEqual(expected);
}

test('the default is 25 km around the home area', async () => {
  const { town, viewer } = await createViewer();
  await addOneOfEach(away(town, 24_000));
  await addOneOfEach(away(town, 26_000));
  await expectCounts(viewer, ONE_OF_EACH);
});

test('each count equals the length of its list for any origin and radius', async () => {
  const { town, viewer } = await createViewer();
  const points = fc
    .noBias(fc.tuple(fc.nat(30_000), fc.nat(359)))
    .map(([metres, bearing]) => away(town, metres, bearing));
  for (const point of fc.sample(points, { seed: 5, numRuns: 25 })) await addOneOfEach(point);
  expect(await viewer.get('/tonight', { radiusKm: 50 })).toEqual({
    playersUpForGame: 25,
    eventsToday: 25,
    placesOpen: 25,
  });

  await fc.assert(
    fc.asyncProperty(points, fc.constantFrom(...RADII_KM), async (origin, radiusKm) => {
      const query = { ...origin, radiusKm };
      expect(await viewer.get('/tonight', query)).toEqual(await getListLengths(viewer, query));
    }),
    { seed: 6, numRuns: 25 },
  );
});

test('a venue 1 cm outside the radius is not counted', async () => {
  const { town, viewer } = await createViewer();
  await addVenue(viewer, away(town, 25_000.01), { hours: ALWAYS_OPEN });
  await expectCounts(viewer, NONE);
});

test('a venue without opening hours is not counted', async () => {
  const { town, viewer } = await createViewer();
  await addVenue(viewer, town);
  await expectCounts(viewer, NONE);
});

test("cancelled events and tomorrow's events are not counted", async () => {
  const { town, viewer } = await createViewer();
  const venue = await addVenue(viewer, town);
  await addEventInHours(viewer, venue, 24);
  const cancelled = await addEventInHours(viewer, venue, 1);
  await viewer.post(`/events/${cancelled.id}/cancel`);
  await expectCounts(viewer, NONE);
});

test('an expired offer of a game is not counted', async () => {
  const { town, viewer } = await createViewer();
  const player = await addPlayerUpForGame(server, { homePoint: town });
  await server.sql("UPDATE users SET up_until = now() - interval '1 second' WHERE id = $1", [player.id]);
  await expectCounts(viewer, NONE);
});

test('the viewer and non-discoverable, suspended or deleting players are not counted', async () => {
  const homePoint = createNoonTown();
  const viewer = await addPlayerUpForGame(server, { homePoint });
  await addPlayerUpForGame(server, { homePoint, discoverable: false });
  for (const status of ['suspended', 'deleting'])
    await server.setStatus(await addPlayerUpForGame(server, { homePoint }), status);
  await expectCounts(viewer, NONE);
});

test('a block removes the player and their event from the counts, but not their venue', async () => {
  const { town, viewer } = await createViewer();
  const host = await addOneOfEach(town);
  await host.post('/blocks', { userId: viewer.id });
  await expectCounts(viewer, { ...NONE, placesOpen: 1 });
});

test('counting stops at TONIGHT_COUNT_LIMIT', async () => {
  const { town, viewer } = await createViewer();
  const authors = await server.players(10);
  for (let index = 0; index <= TONIGHT_COUNT_LIMIT; index += 1)
    await addVenue(authors[index % authors.length], town, { hours: ALWAYS_OPEN });
  expect(await viewer.get('/tonight')).toMatchObject({ placesOpen: TONIGHT_COUNT_LIMIT });
});
