import { DateTime } from 'luxon';
import { i18n } from '../i18n';

/* Calendar dates, as `2030-07-10`. A week runs from Monday to Sunday. */

/** In the phone's time zone. */
export const today = (): string => DateTime.now().toISODate();

const weekOf = (date: string) => DateTime.fromISO(date, { zone: 'utc' }).startOf('week');

export const weeksAgo = (date: string): number => weekOf(today()).diff(weekOf(date), 'weeks').weeks;

export function describeWeekOf(date: string): string {
  const ago = weeksAgo(date);
  if (ago === 0) return i18n.t('practice.thisWeek');
  if (ago === 1) return i18n.t('practice.lastWeek');
  return i18n.t('practice.span', {
    from: weekOf(date).toLocaleString({ day: 'numeric', month: 'short' }),
    to: weekOf(date).plus({ days: 6 }).toLocaleString(DateTime.DATE_MED),
  });
}
