import { DateTime } from 'luxon';
import { newTown } from './places.js';
import type { TestServer } from './test-server.js';
import { addVenue } from './venues.js';

/** 19:00 on the venue's clock, some days from now. */
export const eveningAt = (venue, days = 3) =>
  DateTime.local({ zone: venue.timeZone }).plus({ days }).set({ hour: 19 }).startOf('hour');

export const lasting = (start: DateTime, hours = 3) => ({
  startsAt: start.toISO(),
  endsAt: start.plus({ hours }).toISO(),
});

export const eventAt = (venue, details = {}) => ({
  title: 'Thursday 9-ball open',
  gameType: 'nineBall',
  venueId: venue.id,
  ...lasting(eveningAt(venue)),
  ...details,
});

export const addEvent = (organiser, venue, details = {}) =>
  organiser.post('/events', eventAt(venue, details));

/** An event with its organiser and venue, in a town of its own, and some players who live there. */
export async function hostedEvent(server: TestServer, playerCount: number, details = {}) {
  const homePoint = newTown();
  const [host, ...players] = await server.players(playerCount + 1, { homePoint });
  const venue = await addVenue(host, homePoint);
  const event = await addEvent(host, venue, details);
  return { host, players, venue, event, path: `/events/${event.id}` };
}

export const noticeKindsOf = async (player) => (await player.all('/notices')).map(({ kind }) => kind);

/** Creates the business "Corner Pocket" for `owner`, and an event that it hosts. */
export async function addBusinessEvent(owner, venue, details = {}) {
  const business = await owner.post('/businesses', { name: 'Corner Pocket', category: 'hall' });
  return addEvent(owner, venue, { businessId: business.id, ...details });
}
