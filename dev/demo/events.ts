import type { EventSummary, GameType } from '@cuetown/contract';
import { DateTime } from 'luxon';
import { LOCALS } from './players.js';
import { clientIdFor, NEW_YORK_ZONE, pick, type Town } from './town.js';

type Fixture = [
  title: string,
  GameType,
  venue: string,
  organiser: string,
  hour: number,
  capacity: number,
  going: number,
  entry: string,
];

/** Three a day, in a cycle of ten days. */
const FIXTURES: Fixture[] = [
  ['9-ball open', 'nineBall', 'Corner Pocket Hall', 'Frank', 19, 32, 27, '$20 entry'],
  ['Scotch doubles night', 'eightBall', 'The Rail Bar', 'Eli', 20.5, 8, 8, 'Free'],
  ['Six-red handicap', 'snooker', 'Astoria Snooker Club', 'Imran', 18, 16, 6, '$15 entry'],
  ['Three-cushion meet', 'carambola', 'Café Carom', 'Tomás', 16, 12, 3, 'Table time only'],
  ['Beginners’ clinic', 'eightBall', 'Straight Stroke Academy', 'Nadia', 18.5, 6, 4, '$25, cues provided'],
  ['After-work 8-ball', 'bar', 'The Scratch', 'Maya', 19, 10, 5, 'Free'],
  ['Downtown league night', 'league', 'Flatiron Billiards Loft', 'Marcus', 19, 40, 22, '$10 a player'],
  ['Late 10-ball ring game', 'other', 'Midnight Rack', 'Amir', 23, 6, 4, 'Split the table'],
  ['Ladder challenge', 'snooker', 'Clerkenwell Baize', 'Oliver', 14, 12, 0, '£5 entry'],
  ['Brooklyn 9-ball tour stop', 'tournament', 'Greenpoint Green Room', 'Chloe', 12, 24, 14, '$30 entry'],
  ['Winner stays on', 'bar', 'Low Left', 'Jonah', 21, 20, 9, 'Bring quarters'],
  ['Straight pool evening', 'other', 'Uptown Cue Society', 'Andre', 18, 12, 7, '$10 guest fee'],
  ['Under-500 Fargo 8-ball', 'eightBall', 'Corner Pocket Hall', 'Frank', 14, 32, 18, '$15 entry'],
  ['Break and run contest', 'nineBall', 'Bushwick Break House', 'Diego', 20, 16, 11, '$5 a try'],
  ['Pairs snooker', 'snooker', 'Sunset Snooker', 'Mei', 17, 12, 8, 'Table time only'],
  ['Jersey against the boroughs', 'league', 'Harborside Cues', 'Walter', 19, 20, 15, '$10 entry'],
  ['Position play workshop', 'nineBall', 'Straight Stroke Academy', 'Nadia', 11, 6, 6, '$35'],
  ['Rotation friendly', 'nineBall', 'Bilyaran sa Kanto', 'Paolo', 6, 16, 0, 'Free'],
  ['High break night', 'snooker', 'Astoria Snooker Club', 'Imran', 19, 24, 10, '$10 entry'],
  ['One-pocket afternoon', 'other', 'Concourse Billiards', 'Kofi', 15, 8, 3, 'Split the table'],
  ['Bar box blitz', 'bar', 'Bank Shot Tavern', 'Sofia', 20, 16, 12, '$5 entry'],
  ['Queens carom cup', 'carambola', 'Flushing Three Cushion', 'Minho', 13, 16, 9, '$25 entry'],
  ['New in town mixer', 'eightBall', 'Corner Pocket Hall', 'Frank', 18.5, 28, 13, 'First hour free'],
  ['Doubles and dumplings', 'eightBall', 'The Hill-Hill', 'Imani', 19.5, 12, 7, 'Free'],
  ['Drills together', 'nineBall', 'Queensboro Practice Lab', 'Pavel', 10, 6, 2, '$8'],
  ['Chip tournament', 'tournament', 'Prospect Pool Rooms', 'Terrence', 17, 24, 16, '$15 entry'],
  ['Ghost ball league', 'league', 'The Ghost Ball', 'Bridget', 20, 16, 10, '$8 a player'],
  ['City 9-ball masters', 'tournament', 'Midnight Rack', 'Desmond', 12, 64, 41, '$50 entry'],
  ['Snooker for pool players', 'snooker', 'Corner Pocket Hall', 'Frank', 16, 8, 5, '$12'],
  ['Last call 8-ball', 'bar', 'The Rail Bar', 'Carmen', 22, 12, 6, 'Free'],
];

const CYCLE_DAYS = 10;
const DAY_MS = 86_400_000;

/** The start of a fixture whose hour has passed: the next full hour, but before midnight so that today has events. */
function getEarliestStart(now: DateTime): DateTime {
  const nextHour = now.plus({ minutes: 65 }).startOf('hour');
  if (nextHour.hasSame(now, 'day')) return nextHour;
  return DateTime.max(nextHour.minus({ minutes: 15 }), now.plus({ minutes: 2 }));
}

/** Gives each fixture its next date. One that is already there is left as it is. */
export async function renewEvents(town: Town): Promise<void> {
  const now = DateTime.now().setZone(NEW_YORK_ZONE);
  const today = now.startOf('day');
  const dayOfCycle = Math.floor(today.toMillis() / DAY_MS) % CYCLE_DAYS;
  await Promise.all(
    FIXTURES.map(async ([title, gameType, venue, organiser, hours, capacity, going, entryNote], index) => {
      const day = today.plus({ days: (Math.floor(index / 3) - dayOfCycle + CYCLE_DAYS) % CYCLE_DAYS });
      const startsAt = DateTime.max(day.plus({ hours }), getEarliestStart(now));
      const event = await town.as(organiser).post<EventSummary>('/events', {
        clientId: clientIdFor(`${title} ${day.toISODate()}`),
        title,
        gameType,
        capacity,
        entryNote,
        startsAt,
        endsAt: startsAt.plus({ hours: 4 }),
        venueId: await town.idOf('venues', venue),
        businessId: await town.idOf('businesses', venue),
        description:
          'Come fifteen minutes early to warm up and get your name in the draw. House cues are there if you need one.',
      });
      if (event.participantCount > 0) return;
      const players = pick(title, LOCALS, going).map((name, seat) =>
        seat === 0 && index % 6 === 0 ? 'Maya' : name,
      );
      for (const name of players) await town.as(name).post(`/events/${event.id}/join`);
    }),
  );
}
