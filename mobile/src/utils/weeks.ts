import { DateTime } from 'luxon';

/** Today in the phone's time zone, as a calendar date. */
export const today = (): string => DateTime.now().toISODate();

/** The Monday that began this week, or a week so many before it, as a calendar date. */
export const monday = (weeksAgo = 0): string =>
  DateTime.now().minus({ weeks: weeksAgo }).startOf('week').toISODate();
