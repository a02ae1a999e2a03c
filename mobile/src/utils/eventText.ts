import type { EventStatus, EventSummary } from '@cuetown/contract';
import { DateTime } from 'luxon';
import { i18n } from '../i18n';
import { formatDay, formatTime } from './format';
import { resolveTimeZone } from './timeZones';

export const timesOf = ({ startsAt, endsAt, venue }: EventSummary) => ({
  start: DateTime.fromISO(startsAt, { zone: resolveTimeZone(venue.timeZone) }),
  end: DateTime.fromISO(endsAt, { zone: resolveTimeZone(venue.timeZone) }),
});

/** A cached event can have ended since it was loaded. */
export const statusOf = ({ status, endsAt }: EventSummary): EventStatus =>
  status === 'scheduled' && Date.parse(endsAt) <= Date.now() ? 'finished' : status;

export const isUnderWay = (event: EventSummary): boolean =>
  statusOf(event) === 'scheduled' && Date.parse(event.startsAt) <= Date.now();

export const isFull = ({ participantCount, capacity }: EventSummary): boolean =>
  participantCount === capacity;

/** Names the moment's zone, unless the phone's clock reads the same then. */
export function describeZone(moment: DateTime): string | undefined {
  if (!moment.isValid || moment.offset === moment.toLocal().offset) return undefined;
  const city = /^(?!Etc).*\/(.+)/.exec(moment.zoneName ?? '')?.[1];
  return city
    ? i18n.t('events.zone.city', { city: city.replace(/_/g, ' ') })
    : i18n.t('events.zone.offset', { offset: moment.toFormat('Z') });
}

/** Its heading in a list. An event under way is today's. */
export function describeListDay({ day, venue, endsAt }: EventSummary): string {
  const zone = resolveTimeZone(venue.timeZone);
  const latest = DateTime.fromMillis(Math.min(Date.now(), Date.parse(endsAt)), { zone });
  return formatDay(DateTime.max(DateTime.fromISO(day, { zone }), latest));
}

export function describeHours(event: EventSummary): string {
  const { start, end } = timesOf(event);
  return i18n.t(end.hasSame(start, 'day') ? 'events.hours' : 'events.hoursOverDays', {
    start: formatTime(start),
    end: formatTime(end),
    day: end.toLocaleString({ weekday: 'short', day: 'numeric', month: 'short' }),
  });
}

export function describeSeats(event: EventSummary): string {
  const { participantCount: count, capacity } = event;
  if (capacity === null)
    return count > 0 ? i18n.t('events.seats.going', { count }) : i18n.t('events.seats.open');
  return i18n.t('events.seats.taken', { count, capacity });
}
