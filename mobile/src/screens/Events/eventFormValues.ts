import type { EventSummary, GameType, VenueSummary } from '@cuetown/contract';
import { DateTime } from 'luxon';
import { i18n } from '../../i18n';
import { timesOf } from '../../utils/eventText';
import { resolveTimeZone } from '../../utils/timeZones';

const DEFAULT_START_HOUR = 19;
const DEFAULT_DURATION_HOURS = 4;
const DEFAULT_REPEAT_WEEKS = 8;

/** Dates (`2030-07-10`) and times (`19:30`) are local to the venue's time zone. */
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

type Boundary = 'start' | 'end';

const toDateValue = (dateTime: DateTime) => dateTime.toISODate() ?? '';
const toTimeValue = (dateTime: DateTime) => dateTime.toISOTime()?.slice(0, 'HH:mm'.length) ?? '';

const getTimeZone = (venue: VenueSummary | null) => (venue ? resolveTimeZone(venue.timeZone) : 'system');

const toScheduleValues = ({ start, end }: Record<Boundary, DateTime>) => ({
  startDate: toDateValue(start),
  startTime: toTimeValue(start),
  endDate: toDateValue(end),
  endTime: toTimeValue(end),
});

export const getCurrentDateAt = (venue: VenueSummary | null): string =>
  toDateValue(DateTime.local({ zone: getTimeZone(venue) }));

/** Returns the next `DEFAULT_START_HOUR` at `venue` that is at least one hour from now. */
function getDefaultStart(venue: VenueSummary | null): DateTime {
  const earliestStart = DateTime.local({ zone: getTimeZone(venue) }).plus({ hours: 1 });
  const dayOffset = earliestStart.hour < DEFAULT_START_HOUR ? 0 : 1;
  return earliestStart.plus({ days: dayOffset }).set({ hour: DEFAULT_START_HOUR, minute: 0 });
}

export const getDefaultStartDate = (venue: VenueSummary | null): string =>
  toDateValue(getDefaultStart(venue));

export function getDefaultValues(venue: VenueSummary | null, gameType: GameType | ''): EventFormValues {
  const start = getDefaultStart(venue);
  return {
    title: '',
    gameType,
    venue,
    ...toScheduleValues({ start, end: start.plus({ hours: DEFAULT_DURATION_HOURS }) }),
    repeats: false,
    repeatWeeks: String(DEFAULT_REPEAT_WEEKS),
    capacity: '',
    entryNote: '',
    description: '',
  };
}

export const toFormValues = (event: EventSummary): EventFormValues => ({
  ...getDefaultValues(event.venue, event.gameType),
  ...toScheduleValues(timesOf(event)),
  title: event.title,
  capacity: String(event.capacity ?? ''),
  entryNote: event.entryNote,
  description: event.description,
});

export const parseDateTime = (values: EventFormValues, boundary: Boundary): DateTime =>
  DateTime.fromISO(`${values[`${boundary}Date`]}T${values[`${boundary}Time`]}`, {
    zone: getTimeZone(values.venue),
  });

const matchesFields = (dateTime: DateTime, values: EventFormValues, boundary: Boundary) =>
  toDateValue(dateTime) === values[`${boundary}Date`] && toTimeValue(dateTime) === values[`${boundary}Time`];

/**
 * Returns the ISO instant for `boundary`. Unchanged fields keep the instant of `savedEvent`, which may have seconds or
 * be ambiguous at the end of daylight saving time.
 */
export function toInstant(
  values: EventFormValues,
  boundary: Boundary,
  savedEvent?: EventSummary,
): string | null {
  const savedDateTime = savedEvent && timesOf(savedEvent)[boundary].setZone(getTimeZone(values.venue));
  const isUnchanged = savedDateTime && matchesFields(savedDateTime, values, boundary);
  return (isUnchanged ? savedDateTime : parseDateTime(values, boundary)).toUTC().toISO();
}

/** Returns an error message for a local time in a daylight saving gap, which Luxon would silently shift forward. */
export function validateLocalTime(values: EventFormValues, boundary: Boundary): string | false {
  const dateTime = parseDateTime(values, boundary);
  return dateTime.isValid && !matchesFields(dateTime, values, boundary) && i18n.t('events.form.skippedTime');
}

/** Returns the `endDate` that preserves the span in days after `startDate` has changed from `previousStartDate`. */
export function shiftEndDate({ startDate, endDate }: EventFormValues, previousStartDate: string): string {
  const parseDate = (date: string) => DateTime.fromISO(date, { zone: 'utc' });
  const spanDays = Math.max(0, parseDate(endDate).diff(parseDate(previousStartDate), 'days').days);
  return toDateValue(parseDate(startDate).plus({ days: spanDays }));
}
