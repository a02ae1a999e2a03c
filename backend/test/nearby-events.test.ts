import { metresBetween } from '@cuetown/contract';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, test } from 'vitest';
import { NearbyEventsService } from '../dist/events/nearby-events.service.js';
import { daysAsked, placed } from '../dist/events/schedule.js';
import { addEvent, eveningAt, lasting } from './support/events.js';
import { away, idsOf, serverForFile } from './support/index.js';
import { addVenue } from './support/venues.js';

const server = serverForFile();

let towns = 0;

/** An organiser in the Southern Ocean, where it is about noon now, so that no test meets midnight. */
async function noonTown() {
  const town = { lat: -57 - towns++ * 0.6, lon: (12 - new Date().getUTCHours()) * 15 - 3 };
  const host = await server.player({ homePoint: town });
  return { town, host, venueAway: (metres, bearing = 90) => addVenue(host, away(town, metres, bearing)) };
}

/** No route takes a start in the past. */
async function begunEvent(host, venue, hoursAgo: number, hours: number) {
  const event = await addEvent(host, venue);
  const start = DateTime.now().minus({ hours: hoursAgo });
  const times = { startsAt: start.toJSDate(), endsAt: start.plus({ hours }).toJSDate() };
  const { firstDay, lastDay } = placed(times, { ...venue, ...venue.point });
  await server.sql(
    'UPDATE events SET starts_at = $2, ends_at = $3, first_day = $4, last_day = $5 WHERE id = $1',
    [event.id, times.startsAt, times.endsAt, firstDay, lastDay],
  );
  return event;
}

describe('events nearby', () => {
  test('every page size, origin, radius and game gives what brute force gives', async () => {
    const { town, host, venueAway } = await noonTown();
    const offset = fc.tuple(fc.integer({ min: 0, max: 40_000 }), fc.constantFrom(20, 90, 270, 330));
    const game = fc.constantFrom('nineBall', 'snooker');
    const venues = await Promise.all(
      fc.sample(offset, { seed: 1, numRuns: 12 }).map((at) => venueAway(...at)),
    );
    const plans = fc.sample(
      fc.tuple(fc.constantFrom(...venues), fc.constantFrom(1, 2, 3, 40, 30_000), fc.nat(19), game),
      { seed: 2, numRuns: 50 },
    );
    const events = await Promise.all(
      plans.map(([venue, days, hours, gameType]) =>
        addEvent(host, venue, {
          gameType,
          ...lasting(eveningAt(venue, days).minus({ hours }), 1 + hours * 3),
        }),
      ),
    );

    const query = fc.record({
      limit: fc.integer({ min: 2, max: 20 }),
      radiusKm: fc.integer({ min: 1, max: 50 }),
      gameType: fc.option(game, { nil: undefined }),
    });
    const agrees = fc.asyncProperty(offset, query, async (at, asked) => {
      const origin = away(town, ...at);
      const expected = events
        .map((event) => ({
          ...event,
          metres: metresBetween(origin, event.venue.point),
          midnight: DateTime.fromISO(event.startsAt, { zone: event.venue.timeZone }).startOf('day'),
        }))
        .filter(
          ({ metres, gameType }) =>
            metres <= asked.radiusKm * 1000 && gameType === (asked.gameType ?? gameType),
        )
        .sort(
          (one, other) =>
            one.midnight - other.midnight || one.metres - other.metres || (one.id < other.id ? -1 : 1),
        );
      const listed = await host.all('/events', { ...asked, ...origin });
      expect(listed.map(({ id, distanceMetres }) => `${id} ${distanceMetres}`)).toEqual(
        expected.map(({ id, metres }) => `${id} ${Math.round(metres)}`),
      );
    });
    await fc.assert(agrees, { seed: 3, numRuns: 20 });
  });

  test("an event under way is among today's, and is finished from its end with or without the sweep", async () => {
    const { town, host, venueAway } = await noonTown();
    const [near, middle, far] = await Promise.all([100, 2000, 4000].map((metres) => venueAway(metres)));
    const tomorrow = await addEvent(host, near, lasting(eveningAt(near, 1)));
    const today = [
      await addEvent(host, near, lasting(eveningAt(near, 0))),
      await begunEvent(host, middle, 50, 52),
      await begunEvent(host, far, 1, 3),
    ];
    const over = await begunEvent(host, near, 3, 2);

    expect(idsOf(await host.all('/events', { limit: 1 }))).toEqual(idsOf([...today, tomorrow]));
    expect(idsOf(await host.all('/events', { day: 'today' }))).toEqual(idsOf(today));
    expect(await server.app.get(NearbyEventsService).countToday({ id: host.id, home: town }, {})).toBe(3);
    expect(await host.get(`/events/${over.id}`)).toMatchObject({ status: 'finished' });
    for (const action of ['join', 'wait', 'cancel'])
      await expect(host.post(`/events/${over.id}/${action}`)).rejects.toMatchObject({
        code: 'event_finished',
      });

    await server.sweep();
    expect(await server.sql(`SELECT id FROM events WHERE status = 'finished'`)).toEqual([{ id: over.id }]);
    expect(await host.patch(`/events/${today[2].id}`, { title: 'Still on' })).toMatchObject({
      title: 'Still on',
    });
  });

  test('a day filter takes in a tournament that runs into that day, but not the night before', async () => {
    const { host, venueAway } = await noonTown();
    const [near, far] = await Promise.all([100, 2000].map((metres) => venueAway(metres)));
    const lateNight = await addEvent(host, near, lasting(eveningAt(near, 1), 7));
    const tournament = await addEvent(host, far, lasting(eveningAt(far, 1), 48));
    const second = await addEvent(host, near, lasting(eveningAt(near, 2)));
    const date = eveningAt(near, 2).toISODate();

    expect(idsOf(await host.all('/events', { day: 'tomorrow' }))).toEqual(idsOf([lateNight, tournament]));
    expect(await host.all('/events', { date, limit: 1 })).toMatchObject([
      { id: second.id, day: date },
      { id: tournament.id, day: date },
    ]);
    expect(await host.all('/events', { date: '1000-01-01' })).toEqual([]);
  });

  test.each([
    ['2030-07-08', 'Monday'],
    ['2030-07-13', 'Saturday'],
    ['2030-07-14', 'Sunday'],
  ])('on %s, a %s, this weekend ends the week and next weekend the one after', (today) => {
    expect(daysAsked({ day: 'thisWeekend' }, today)).toEqual(['2030-07-13', '2030-07-14']);
    expect(daysAsked({ day: 'nextWeekend' }, today)).toEqual(['2030-07-20', '2030-07-21']);
  });

  test('600 earlier events far away do not crowd out a later one nearby, and an empty list names the next radius', async () => {
    const { host, venueAway } = await noonTown();
    const [near, far] = await Promise.all([1000, 30_000].map((metres) => venueAway(metres)));
    await Promise.all(
      Array.from({ length: 24 }, () => addEvent(host, far, { gameType: 'snooker', repeatWeeks: 25 })),
    );
    const later = await addEvent(host, near, lasting(eveningAt(near, 200)));

    expect(idsOf(await host.all('/events'))).toEqual([later.id]);
    expect(await host.get('/events', { radiusKm: 5, gameType: 'snooker' })).toEqual({
      items: [],
      nextCursor: null,
      widerRadiusKm: 50,
    });
    expect(await host.get('/events', { radiusKm: 5, gameType: 'bar' })).toEqual({
      items: [],
      nextCursor: null,
    });
  });

  test.each([
    [
      { lat: 51.48, lon: 0 },
      { lat: 51.48, lon: 0 },
    ],
    [
      { lat: -16.8, lon: 179.99 },
      { lat: -16.8, lon: -179.99 },
    ],
  ])('an event at %o is found from %o', async (point, origin) => {
    const host = await server.player();
    const event = await addEvent(host, await addVenue(host, point));
    expect(idsOf(await host.all('/events', { ...origin, radiusKm: 5 }))).toEqual([event.id]);
  });
});
