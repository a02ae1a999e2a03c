import { DateTime } from 'luxon';
import { addEvent, hostedEvent, lasting, noticeKindsOf } from '../backend/test/support/events.js';
import { addVenue } from '../backend/test/support/venues.js';
import { selectDate } from './support/date-sheet.js';
import { expect, newTown, test } from './support/index.js';
import type { Phone } from './support/phone.js';

const EVENT_CARD = /^Thursday 9-ball open/;
const BERLIN = { lat: 52.52, lon: 13.4 };
const CHICAGO = { lat: 41.85, lon: -87.65 };

/** Sets the hour of the time field named `label`, without changing AM or PM. */
async function selectHour(phone: Phone, label: string, hour: string) {
  await phone.tap(new RegExp(`^${label}:`));
  // The clock face handles the tap, so the numeral itself receives no pointer events.
  await phone.page.getByRole('dialog').getByText(hour, { exact: true }).click({ force: true });
  await phone.tap('Done');
  await expect(phone.control(new RegExp(`^${label}: ${hour}:`))).toBeVisible();
}

test('acceptance check 6: an end before the start shows an error, and nothing is saved', async ({
  server,
  openApp,
}) => {
  const homePoint = newTown();
  const player = await server.player({ homePoint });
  await addVenue(player, homePoint, { name: 'The Rail Bar' });
  const phone = await openApp(player);
  await phone.tap('Events', 'Create event', 'Venue: Choose a venue', /^The Rail Bar/);
  await phone.fill({ Title: 'Scotch doubles night' });

  await selectHour(phone, 'End time', '6');
  await phone.tap('Create event');

  await phone.sees('The end must be after the start');
  await phone.lacks('The start must be in the future');
  await phone.checkScreen('event-form-error');
  await phone.tap(/^End time:/);
  await phone.checkScreen('time-sheet');
  expect(await player.all('/events/hosting')).toEqual([]);
});

test('submitting scrolls to the first invalid field, even if it has no text input', async ({
  server,
  openApp,
}) => {
  const phone = await openApp(await server.player({ homePoint: newTown() }));
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.tap('Events', 'Create event');
  await phone.fill({ Title: 'Scotch doubles night', Description: 'Partners are drawn on the night.' });
  await expect(phone.control('Venue: Choose a venue')).not.toBeInViewport();

  await phone.tap('Create event');

  await expect(phone.page.getByRole('alert').getByText('Choose a venue')).toBeInViewport();
});

test('19:00 entered in New York for a Berlin venue is stored as 17:00Z and shown with the zone', async ({
  server,
  openApp,
}) => {
  const player = await server.player({ homePoint: BERLIN });
  await addVenue(player, BERLIN, { name: 'Billardsalon Mitte' });
  const year = DateTime.now().year + 1;
  const phone = await openApp(player, { timezoneId: 'America/New_York', systemTime: `${year}-07-02T12:00Z` });
  await phone.tap('Events', 'Create event', 'Venue: Choose a venue', /^Billardsalon Mitte/);
  await phone.fill({ Title: 'Sommerturnier' });

  await phone.tap(/^Start date:/);
  await selectDate(phone, DateTime.utc(year, 7, 10));
  await phone.sees("Times are the venue's own: Berlin time.", '7:00 PM');
  await phone.tap('Create event');

  await phone.sees('7:00 PM to 11:00 PM · Berlin time');
  expect(await player.all('/events/hosting')).toMatchObject([
    { startsAt: `${year}-07-10T17:00:00.000Z`, endsAt: `${year}-07-10T21:00:00.000Z` },
  ]);
});

test('a start time in the daylight saving gap is rejected until the organiser corrects it', async ({
  server,
  openApp,
}) => {
  const host = await server.player({ homePoint: CHICAGO });
  const startOnTransitionDay = DateTime.fromISO('2100-03-14T10:00', { zone: 'America/Chicago' });
  await addEvent(host, await addVenue(host, CHICAGO), lasting(startOnTransitionDay));
  const phone = await openApp(host);
  await phone.tap('Events', 'Hosting', EVENT_CARD, 'More', 'Edit event');

  await selectHour(phone, 'Start time', '2');
  await phone.tap('Save');
  await phone.sees(/^The clocks skip this time/);
  await phone.checkScreen('event-edit');

  await selectHour(phone, 'Start time', '9');
  await phone.tap('Save');
  await phone.sees('9:00 AM to 1:00 PM · Chicago time');
});

test('a hall owner sets up a weekly tournament, and a waiting player gets a freed seat', async ({
  server,
  openApp,
}) => {
  const homePoint = newTown();
  const owner = await server.player({ displayName: 'Maya Reyes', homePoint });
  const seatedPlayer = await server.player({ displayName: 'Li Wen', homePoint });
  const waitingPlayer = await server.player({ displayName: 'Dana Okafor', homePoint });
  const venue = await addVenue(owner, homePoint, { name: 'Corner Pocket Hall', address: '12 Chalk Street' });
  await owner.post('/businesses', { name: 'Corner Pocket', category: 'hall', venueId: venue.id });
  const ownerPhone = await openApp(owner);
  await ownerPhone.tap(
    'Profile',
    /^My business/,
    /^Corner Pocket/,
    'Create event',
    '9-ball',
    'Repeat weekly',
  );
  await ownerPhone.fill({ Title: 'Thursday 9-ball open', 'Number of dates': '3', Capacity: '1' });
  await ownerPhone.tap('Create event');
  await ownerPhone.sees('Weekly, with 2 more dates after this one');

  const [firstDate] = await owner.all('/events/hosting');
  await seatedPlayer.post(`/events/${firstDate.id}/join`);
  const playerPhone = await openApp(waitingPlayer);
  await playerPhone.tap('Events', /Weekly.*Hosted by Corner Pocket.*Full$/, 'Join', 'Join the waiting list');
  await playerPhone.sees(/^You are number 1 on the waiting list/);

  await ownerPhone.text('On the waiting list').scrollIntoViewIfNeeded();
  await ownerPhone.checkScreen('event-roster');
  await ownerPhone.tap('Remove Li Wen');
  await ownerPhone.confirm('Remove');

  await playerPhone.sees('You are going');
  await playerPhone.tap('Back', /^Notices/);
  await playerPhone.sees('A seat came free: you are going to Thursday 9-ball open');
});

test('an organiser cancels a series from its second date on', async ({ server, openApp }) => {
  const { host } = await hostedEvent(server, 0, { repeatWeeks: 3 });
  const [, secondDate] = await host.all('/events/hosting');
  const phone = await openApp(host, { path: `/events/${secondDate.id}` });
  await phone.sees('Weekly, with 1 more date after this one');

  await phone.tap('More', 'Cancel this and later dates');
  await phone.confirm('Cancel this and later dates');

  await phone.sees('This event was cancelled.');
  const dates = await host.all('/events/hosting');
  expect(dates.map(({ status }) => status)).toEqual(['scheduled', 'cancelled', 'cancelled']);
});

test('an organiser deletes an event, and its participant is notified', async ({ server, openApp }) => {
  const { host, players, path } = await hostedEvent(server, 1);
  await players[0].post(`${path}/join`);
  const phone = await openApp(host);

  await phone.tap('Events', EVENT_CARD, 'More', 'Delete event');
  await phone.sees(/The player who joined or is waiting is told/);
  await phone.confirm('Delete');

  await phone.sees('No events nearby — create one');
  await expect.poll(() => noticeKindsOf(players[0])).toEqual(['eventCancelled']);
});
