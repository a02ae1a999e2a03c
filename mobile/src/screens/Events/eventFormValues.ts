import type { EventDetail, GameType, VenueSummary } from '@cuetown/contract';
import { DateTime } from 'luxon';
import { i18n } from '../../i18n';
import { timesOf } from '../../utils/eventText';

const USUAL = { startHour: 19, hours: 4, repeatWeeks: 8 };

/** Dates and times are what the venue's clock reads. */
export interface EventFormValues {
  title: string;
  gameType: GameType | '';
  venue: VenueSummary | null;
  startDate: string;
  startTime: string;
  endDate: string;
  endTime: string;
  repeats: boolean;
  repeatWeeks: string;
  capacity: string;
  entryNote: string;
  description: string;
}

type Edge = 'start' | 'end';

const dateOf = (moment: DateTime) => moment.toISODate() ?? '';
const timeOf = (moment: DateTime) => moment.toISOTime()?.slice(0, 'HH:mm'.length) ?? '';

const onTheClock = ({ start, end }: Record<Edge, DateTime>) => ({
  startDate: dateOf(start),
  startTime: timeOf(start),
  endDate: dateOf(end),
  endTime: timeOf(end),
});

/** Starts on the next evening that is at least an hour away. */
export function valuesForNew(venue: VenueSummary | null, gameType: GameType | ''): EventFormValues {
  const soonest = DateTime.local({ zone: venue?.timeZone }).plus({ hours: 1 });
  const day = soonest.plus({ days: soonest.hour < USUAL.startHour ? 0 : 1 });
  const start = day.set({ hour: USUAL.startHour, minute: 0 });
  return {
    title: '',
    gameType,
    venue,
    ...onTheClock({ start, end: start.plus({ hours: USUAL.hours }) }),
    repeats: false,
    repeatWeeks: String(USUAL.repeatWeeks),
    capacity: '',
    entryNote: '',
    description: '',
  };
}

export const valuesOf = (event: EventDetail): EventFormValues => ({
  ...valuesForNew(event.venue, event.gameType),
  ...onTheClock(timesOf(event)),
  title: event.title,
  capacity: String(event.capacity ?? ''),
  entryNote: event.entryNote,
  description: event.description,
});

export const momentOf = (values: EventFormValues, edge: Edge): DateTime =>
  DateTime.fromISO(`${values[`${edge}Date`]}T${values[`${edge}Time`]}`, { zone: values.venue?.timeZone });

const reads = (moment: DateTime, values: EventFormValues, edge: Edge) =>
  dateOf(moment) === values[`${edge}Date`] && timeOf(moment) === values[`${edge}Time`];

/** An untouched time keeps its instant, which may have seconds or fall in the hour that autumn repeats. */
export function instantOf(values: EventFormValues, edge: Edge, saved?: EventDetail): string | null {
  const before = saved && timesOf(saved)[edge].setZone(values.venue?.timeZone);
  return (before && reads(before, values, edge) ? before : momentOf(values, edge)).toUTC().toISO();
}

/** Luxon moves a time that the clocks skip on by an hour, which is not what was entered. */
export const faultOfClock = (values: EventFormValues, edge: Edge): string | false =>
  !reads(momentOf(values, edge), values, edge) && i18n.t('events.form.skippedTime');

/** The end date that keeps the event's length once its start has moved from `oldStartDate`. */
export function followingEndDate({ startDate, endDate }: EventFormValues, oldStartDate: string): string {
  const day = (date: string) => DateTime.fromISO(date, { zone: 'utc' });
  const days = Math.max(0, day(endDate).diff(day(oldStartDate), 'days').days);
  return dateOf(day(startDate).plus({ days }));
}
