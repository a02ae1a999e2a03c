import { addEvent } from '../backend/test/support/events.js';
import { addVenue, ALWAYS_OPEN } from '../backend/test/support/venues.js';
import { away, expect, newTown, test } from './support/index.js';

const LONG_NAME = 'The Rail 🎱 Bar, Grill and Three-Cushion Society of the Lower East Side';

test('a venue card with tables, rate, hours and the next event is two taps from Home', async ({
  server,
  openApp,
}) => {
  const town = newTown();
  const owner = await server.player();
  const venue = await addVenue(owner, away(town, 800), {
    name: 'Corner Pocket Hall',
    gameTypes: ['eightBall', 'nineBall', 'snooker'],
    tables: { pool9: 12, snooker: 2 },
    rateNote: '$14 an hour',
    hours: ALWAYS_OPEN,
  });
  await addEvent(owner, venue, { title: '9-ball open', capacity: 32 });
  await owner.post('/businesses', { name: 'Tip Top Repairs', category: 'shop', venueId: venue.id });
  const phone = await openApp(await server.player({ homePoint: town }));

  await phone.tap('Map', 'Corner Pocket Hall · Hall');
  await phone.sees(
    '800 m',
    'Hall · 14 tables · Open 24 hours',
    '12 × 9 ft pool, 2 × Snooker · $14 an hour',
    '9-ball open',
    'Tip Top Repairs',
  );
  await phone.checkScreen('places-map');
});

test('a newcomer finds an open hall with snooker tables, in the list and on the map', async ({
  server,
  openApp,
}) => {
  const town = newTown();
  const owner = await server.player();
  const openWithSnooker = { tables: { snooker: 2 }, hours: ALWAYS_OPEN };
  await addVenue(owner, away(town, 800), { name: 'Corner Pocket Hall', ...openWithSnooker });
  await addVenue(owner, away(town, 3000, 270), { name: LONG_NAME, type: 'bar', ...openWithSnooker });
  await addVenue(owner, away(town, 4000, 90), {
    name: 'Nine Lives',
    tables: { pool9: 8 },
    hours: ALWAYS_OPEN,
  });
  await addVenue(owner, away(town, 5000, 180), { name: 'Long Rest', tables: { snooker: 5 } });
  const phone = await openApp(await server.player({ homePoint: town }));

  await phone.tap('Map', 'Show as a list');
  await phone.sees(LONG_NAME, 'Nine Lives', 'Long Rest');
  await phone.checkScreen('places-list');
  await phone.tap('Open now', 'Tables and games');
  await phone.checkScreen('places-filter-sheet');
  await phone.tap('Tables · Snooker', 'Type', 'Hall');
  await phone.sees('Corner Pocket Hall');
  await phone.lacks(LONG_NAME, 'Nine Lives', 'Long Rest');

  await phone.tap('Show on the map');
  await expect(phone.page.getByRole('application').getByRole('button')).toHaveAccessibleName(
    'Corner Pocket Hall · Hall',
  );
});

test('an empty list offers the next radius with results beside Add venue', async ({ server, openApp }) => {
  const town = newTown();
  const player = await server.player({ homePoint: town });
  await addVenue(player, away(town, 40_000), { name: 'Far Hall' });
  const phone = await openApp(player);

  await phone.tap('Map', 'Show as a list');
  await phone.sees('No places here yet', 'Add venue');
  await phone.tap('Search within 50 km');
  await phone.sees('Far Hall', '40 km');
});

test('an empty map offers the next radius with results', async ({ server, openApp }) => {
  const town = newTown();
  const player = await server.player({ homePoint: town });
  await addVenue(player, away(town, 40_000), { name: 'Far Hall' });
  const phone = await openApp(player);

  await phone.tap('Map');
  await phone.sees('No places in this area yet');
  await phone.tap('Search within 50 km');
  await phone.sees('Far Hall', '40 km');
});

test('the map moves to the nearest venue and back to the current position', async ({ server, openApp }) => {
  const town = newTown();
  const player = await server.player();
  await addVenue(player, away(town, 20_000, 90), { name: 'Far Hall' });
  const phone = await openApp(player, { position: town });
  const positionMarker = phone.page.getByRole('img', { name: 'You are here' });

  await phone.tap('Map', 'Show the nearest');
  await expect(phone.control('Far Hall · Hall')).toBeInViewport();
  await expect(positionMarker).not.toBeInViewport();

  await phone.tap('Go to my position');
  await expect(positionMarker).toBeInViewport();
});

test('a cluster zooms in, or lists its venues if they share one point', async ({ server, openApp }) => {
  const town = newTown();
  const player = await server.player({ homePoint: town });
  await addVenue(player, away(town, 3000), { name: 'Upstairs' });
  await addVenue(player, away(town, 3000), { name: 'Downstairs' });
  await addVenue(player, away(town, 3400), { name: 'Next Door' });
  const phone = await openApp(player);

  await phone.tap('Map', '3 places');
  await expect(phone.control('Next Door · Hall')).toBeVisible();
  await phone.tap('2 places');
  await phone.sees('Places around here', 'Upstairs', 'Downstairs');
  await phone.checkScreen('places-around');
});

test('a cached venue has a pin and opens after an offline restart', async ({ server, openApp }) => {
  const town = newTown();
  const player = await server.player();
  await addVenue(player, away(town, 3400), { name: 'Nine Lives', address: '9 Baize Lane' });
  const phone = await openApp(player, { position: town });
  await phone.tap('Map');
  await expect.poll(phone.stored).toContain('Nine Lives');

  await phone.setOffline(true);
  await phone.restart();
  await phone.tap('Map', 'Nine Lives · Hall');
  await phone.sees('Offline', 'Nine Lives', '3.4 km');
  await expect(phone.control('Add a place')).toBeDisabled();
  await phone.tap(/^Nine Lives · 3.4 km/);
  await phone.sees('9 Baize Lane');
});

test('neither the current position nor the map bounds are persisted', async ({ server, openApp }) => {
  const position = { lat: -45.123456, lon: 169.654321 };
  const player = await server.player();
  await addVenue(player, { lat: -45.1, lon: 169.65 }, { name: 'Nine Lives' });
  const phone = await openApp(player, { position });
  const mapResponse = phone.page.waitForResponse(/venues\/map/);
  await phone.tap('Map');
  await mapResponse;

  await expect.poll(phone.stored).toContain('Nine Lives');
  expect(await phone.stored()).not.toMatch(/45\.1234|169\.6543|south/);
});

test('a failed map request shows the error and can be retried', async ({ server, openApp }) => {
  const phone = await openApp(await server.player({ homePoint: newTown() }));
  const error = {
    statusCode: 429,
    code: 'rate_limited',
    message: 'Too many requests. Try again in a minute.',
  };
  await phone.page.route(/venues\/map/, (route) => route.fulfill({ status: error.statusCode, json: error }));
  await phone.tap('Map');
  await phone.sees(error.message);

  await phone.page.unrouteAll();
  await phone.tap('Retry');
  await phone.sees('No places in this area yet');
});

test('panning aborts the superseded request and keeps the loaded pins', async ({ server, openApp }) => {
  const town = newTown();
  const player = await server.player({ homePoint: town });
  await addVenue(player, town, { name: 'Nine Lives' });
  const phone = await openApp(player);
  const firstResponse = phone.page.waitForResponse(/venues\/map/);
  await phone.tap('Map');
  await firstResponse;

  const pendingRequests = [];
  await phone.page.route(/venues\/map/, (route) => void pendingRequests.push(route.request()));
  for (const requestCount of [1, 2]) {
    await phone.page.getByRole('application').press('ArrowUp');
    await expect.poll(() => pendingRequests.length).toBe(requestCount);
  }
  await expect.poll(() => pendingRequests.map((request) => !!request.failure())).toEqual([true, false]);
  await expect(phone.control('Nine Lives · Hall')).toBeVisible();
});

test("a venue whose request fails shows the list's copy, and Retry loads the rest", async ({
  server,
  openApp,
}) => {
  const homePoint = newTown();
  const player = await server.player({ homePoint });
  const venue = await addVenue(player, homePoint, { name: 'Nine Lives' });
  const phone = await openApp(player);
  await phone.page.route(`${server.url}/venues/${venue.id}`, (route) => route.abort());
  await phone.tap('Map', 'Show as a list', /^Nine Lives/);
  await phone.sees('Where it is', 'That did not load');
  await phone.control('Retry').scrollIntoViewIfNeeded();
  await phone.checkScreen('venue-failed');

  await phone.page.unrouteAll();
  await phone.tap('Retry');

  await phone.sees('I play here');
});
