import { DateTime } from 'luxon';
import {
  addBusinessEvent,
  addEvent,
  eveningAt,
  hostedEvent,
  lasting,
} from '../backend/test/support/events.js';
import { addVenue } from '../backend/test/support/venues.js';
import { selectDate } from './support/date-sheet.js';
import { away, expect, newTown, test } from './support/index.js';

const EVENT_CARD = /^Thursday 9-ball open/;
const DUBLIN = { lat: 53.35, lon: -6.26 };

test('acceptance check 5: a third player who taps Join sees "Event full", and the count stays at 2', async ({
  server,
  openApp,
}) => {
  const { host, players, path } = await hostedEvent(server, 3, { capacity: 2 });
  for (const player of players.slice(0, 2)) await player.post(`${path}/join`);
  const phone = await openApp(players[2]);

  await phone.tap('Events', EVENT_CARD, 'Join');

  await phone.sees('Event full', '2 of 2', 'Join the waiting list');
  await phone.checkScreen('event-full');
  expect(await host.get(path)).toMatchObject({ participantCount: 2, waitingCount: 0 });
});

test('three taps from Home join an event, which then appears under Going', async ({ server, openApp }) => {
  const { host, players, venue } = await hostedEvent(server, 1, { capacity: 4 });
  await addEvent(host, venue, { title: 'Three-cushion meet' });
  const phone = await openApp(players[0]);

  await phone.tap('Events', EVENT_CARD, 'Join');
  await phone.sees('You are going', '1 of 4');

  await phone.tap('Back', 'Going');
  await phone.lacks('Three-cushion meet');
  await phone.sees('Thursday 9-ball open');
});

test('the list is grouped by day, with the nearest event first in each group', async ({
  server,
  openApp,
}) => {
  const homePoint = newTown();
  const host = await server.player({ homePoint });
  const nearVenue = await addVenue(host, away(homePoint, 800), { name: 'Corner Pocket Hall' });
  const farVenue = await addVenue(host, away(homePoint, 3100), {
    name: 'The Rail Bar and Billiard Rooms of Old Astoria',
  });
  const monday = eveningAt(nearVenue, 14).set({ weekday: 1 });
  const longTitle = 'Scotch doubles 🎱 Mannschaftslandesmeisterschaft, with a raffle';
  await addEvent(host, nearVenue, { title: 'Six-red handicap', ...lasting(monday.plus({ days: 1 })) });
  await addBusinessEvent(host, farVenue, {
    title: longTitle,
    capacity: 16,
    ...lasting(monday.minus({ hours: 8.5 })),
  });
  await addEvent(host, nearVenue, { title: 'Three-cushion meet', ...lasting(monday) });
  const phone = await openApp(host, { timezoneId: nearVenue.timeZone });

  await phone.tap('Events');

  await expect(phone.text(/^(Monday|Tuesday|Six-red|Scotch|Three-cushion)/)).toHaveText([
    /^Monday/,
    'Three-cushion meet',
    longTitle,
    /^Tuesday/,
    'Six-red handicap',
  ]);
  await phone.checkScreen('events');
});

test("the badge on an event's card opens the business", async ({ server, openApp }) => {
  const { host, players, venue } = await hostedEvent(server, 1);
  await addBusinessEvent(host, venue);
  const phone = await openApp(players[0]);

  await phone.tap('Events', 'Hosted by Corner Pocket');

  await expect(phone.page.getByRole('heading', { name: 'Corner Pocket' })).toBeVisible();
});

test('a player checks next weekend in another city', async ({ server, openApp }) => {
  const host = await server.player();
  const venue = await addVenue(host, DUBLIN);
  const nextSunday = eveningAt(venue, 7).set({ weekday: 7 });
  await addEvent(host, venue, { title: 'Liffey Cup', ...lasting(nextSunday) });
  await addEvent(host, venue, { title: 'Friday frames', ...lasting(nextSunday.minus({ days: 2 })) });
  const phone = await openApp(await server.player({ homePoint: newTown() }));

  await phone.tap('Events', /^Browsing/);
  await phone.fill({ 'Search for a city': 'dublin, ireland' });
  await phone.tap(/^Dublin, .*Ireland/);
  await phone.sees('Friday frames');
  await phone.tap('Any day', 'Next weekend');

  await phone.lacks('Friday frames');
  await phone.sees('Liffey Cup', /Dublin time$/);
});

test('a date picked from the calendar filters the list', async ({ server, openApp }) => {
  const { host, venue } = await hostedEvent(server, 0);
  const start = DateTime.local(DateTime.now().year + 1, 7, 10, 19, { zone: venue.timeZone });
  await addEvent(host, venue, { title: 'Summer cup', ...lasting(start) });
  const phone = await openApp(host, { systemTime: start.minus({ days: 5 }).toJSDate() });
  await phone.tap('Events', 'Any day', 'Pick a date');
  await phone.sees('Thursday 9-ball open');
  await phone.checkScreen('date-sheet');

  await selectDate(phone, start);

  await phone.lacks('Thursday 9-ball open');
  await phone.sees('Summer cup', `Jul 10, ${start.year}`);
});

test('an empty filtered list offers the next radius that has results', async ({ server, openApp }) => {
  const { host, venue } = await hostedEvent(server, 0);
  const farVenue = await addVenue(host, away(venue.point, 35_000));
  await addEvent(host, farVenue, { title: 'Six-red handicap', gameType: 'snooker' });
  const phone = await openApp(host);

  await phone.tap('Events', 'Game');
  await phone.checkScreen('filter-sheet');
  await phone.tap('Snooker');
  await phone.sees('No events match');
  await phone.checkScreen('events-empty');
  await phone.tap('Search within 50 km');

  await phone.sees('Six-red handicap', '50 km');
});

test('a listed event opens offline after a restart, with Join disabled', async ({ server, openApp }) => {
  const { players, venue } = await hostedEvent(server, 1, { entryNote: '$20, race to 5' });
  const phone = await openApp(players[0]);
  await phone.tap('Events');
  await expect.poll(phone.stored).toContain('race to 5');

  await phone.setOffline(true);
  await phone.restart();
  await phone.tap('Events', EVENT_CARD);

  await phone.sees('Offline', '$20, race to 5', venue.name);
  await expect(phone.control('Join')).toBeDisabled();
});

test('a cancellation appears on the open event, which the participant can remove from Going', async ({
  server,
  openApp,
}) => {
  const { host, players, path } = await hostedEvent(server, 1);
  await players[0].post(`${path}/join`);
  const phone = await openApp(players[0]);
  await phone.tap('Events', 'Going', EVENT_CARD);
  await phone.sees('Organiser');

  await host.post(`${path}/cancel`);

  await phone.sees('This event was cancelled.');
  await phone.tap('Remove from Going', 'Back');
  await phone.sees('Nothing planned yet');
});
