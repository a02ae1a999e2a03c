import type { DateTime } from 'luxon';
import type { FieldRule } from '../rules/field.js';
import { WEEKDAYS, type Weekday } from './users.js';

/** Times on the venue's own clock, as `19:30`. One that closes no later than it opens closes on the next day. */
export interface DayHours {
  opens: string;
  closes: string;
}

/** A day that is left out is closed. With no day at all, the hours are not known. */
export type WeeklyHours = Partial<Record<Weekday, DayHours>>;

export const DAY_MINUTES = 24 * 60;
export const WEEK_MINUTES = 7 * DAY_MINUTES;

const isTime = (value: unknown) => typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);

const tidyTime = (value: unknown) =>
  typeof value === 'string' ? value.trim().padStart(5, '0').replace('24:00', '00:00') : value;

export const dayHoursRule: FieldRule = {
  schema: {
    type: 'object',
    properties: { opens: { type: 'string', example: '17:00' }, closes: { type: 'string', example: '02:00' } },
  },
  tidy(value) {
    const { opens, closes } = value as Record<string, unknown>;
    return { opens: tidyTime(opens), closes: tidyTime(closes) };
  },
  fault: (value) =>
    !Object.values(value as object).every(isTime) &&
    'Give each open day an opening and a closing time, such as 17:00',
};

const toMinutes = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** When a venue is open, in minutes from Monday's midnight. Sunday night's spill is carried round to Monday. */
export function openSpans(hours: WeeklyHours): [from: number, until: number][] {
  return WEEKDAYS.flatMap((day, index): [number, number][] => {
    const today = hours[day];
    if (!today) return [];
    const from = index * DAY_MINUTES + toMinutes(today.opens);
    const until = (today.closes > today.opens ? index : index + 1) * DAY_MINUTES + toMinutes(today.closes);
    if (until <= WEEK_MINUTES) return [[from, until]];
    return [
      [from, WEEK_MINUTES],
      [0, until - WEEK_MINUTES],
    ];
  });
}

/** Whether a venue is open at a moment in its own zone, and when that next changes, if it ever does. */
export function openState(hours: WeeklyHours, moment: DateTime): { isOpen: boolean; changesAt?: DateTime } {
  const spans = openSpans(hours);
  const isOpenAt = (minute: number) =>
    spans.some(([from, until]) => from <= minute % WEEK_MINUTES && minute % WEEK_MINUTES < until);
  const today = moment.weekday - 1;
  const now = today * DAY_MINUTES + moment.hour * 60 + moment.minute;
  const isOpen = isOpenAt(now);
  const changes = spans.flat().filter((edge) => isOpenAt(edge) !== isOpen);
  if (changes.length === 0) return { isOpen };
  const next = Math.min(...changes.map((edge) => (edge > now ? edge : edge + WEEK_MINUTES)));
  const changesAt = moment
    .plus({ days: Math.floor(next / DAY_MINUTES) - today })
    .set({ hour: Math.floor(next / 60) % 24, minute: next % 60, second: 0, millisecond: 0 });
  return { isOpen, changesAt };
}
