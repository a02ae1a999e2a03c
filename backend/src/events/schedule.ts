import type { EventDay, GeoPoint, NearbyEventsQuery } from '@cuetown/contract';
import { DateTime } from 'luxon';
import { toSpot } from '../common/spots.js';
import type { VenueEntity } from '../venues/entities/venue.entity.js';
import type { EventEntity } from './entities/event.entity.js';

export type Times = Pick<EventEntity, 'startsAt' | 'endsAt'>;

/** An evening that runs past midnight is not one of the next day's events. */
const NIGHT_ENDS_AT_HOUR = 6;

/** A spot with no tie-break: events at one point must tie exactly, so that their ids order them. */
export const exactSpot = (point: GeoPoint): number[] => toSpot(point, '0'.repeat(12));

export const toDay = (moment: DateTime): string => moment.toISODate() ?? '';

/** Formats `instant` in `timeZone` for e-mails and web pages, such as "Saturday 10 July 2027, 19:00". */
export const formatLocalDateTime = (instant: Date, timeZone: string): string =>
  DateTime.fromJSDate(instant, { zone: timeZone }).toFormat('cccc d LLLL y, HH:mm', { locale: 'en' });

/** The columns that say when and where an event is. */
export function placed(
  { startsAt, endsAt }: Times,
  venue: Pick<VenueEntity, 'id' | 'lat' | 'lon' | 'timeZone'>,
) {
  const start = DateTime.fromJSDate(startsAt, { zone: venue.timeZone });
  const end = DateTime.fromJSDate(endsAt, { zone: venue.timeZone });
  return {
    startsAt,
    endsAt,
    venueId: venue.id,
    spot: exactSpot(venue),
    firstDay: toDay(start),
    lastDay: toDay(DateTime.max(start, end.minus({ days: end.hour <= NIGHT_ENDS_AT_HOUR ? 1 : 0 }))),
  };
}

/** Moves both times by the wall clock. Where a clock change swallows the event, it keeps its length instead. */
function shift({ startsAt, endsAt }: Times, zone: string, move: (moment: DateTime) => DateTime): Times {
  const start = move(DateTime.fromJSDate(startsAt, { zone }));
  const end = move(DateTime.fromJSDate(endsAt, { zone }));
  return {
    startsAt: start.toJSDate(),
    endsAt: (end > start ? end : start.plus(endsAt.getTime() - startsAt.getTime())).toJSDate(),
  };
}

export const weeksLater = (times: Times, zone: string, weeks: number): Times =>
  shift(times, zone, (moment) => moment.plus({ weeks }));

/** The organiser entered the times on the venue's clock, so they follow it into a new zone, unless that is too late. */
export function onNewClock(times: Times, oldZone: string, newZone: string): Times {
  const moved = shift(times, oldZone, (moment) => moment.setZone(newZone, { keepLocalTime: true }));
  return Math.min(times.startsAt.getTime(), moved.startsAt.getTime()) > Date.now() ? moved : times;
}

/** The first and last date that a query asks for, if it asks for any. */
export function daysAsked({ day, date }: NearbyEventsQuery, today: string): [string, string] | undefined {
  if (!day) return date ? [date, date] : undefined;
  const start = DateTime.fromISO(today, { zone: 'utc' });
  const toSunday = 7 - start.weekday;
  const spans: Record<EventDay, [number, number]> = {
    today: [0, 0],
    tomorrow: [1, 1],
    thisWeekend: [toSunday - 1, toSunday],
    nextWeekend: [toSunday + 6, toSunday + 7],
  };
  const [first, last] = spans[day];
  return [toDay(start.plus({ days: first })), toDay(start.plus({ days: last }))];
}
