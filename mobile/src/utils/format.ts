import { DateTime } from 'luxon';
import { i18n } from '../i18n';

/** Joins the parts that are present with middle dots. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export const formatKm = (km: number): string => i18n.t('common.km', { km: km.toLocaleString() });

/** An exact distance, as venues and events have. */
export function formatMetres(exactMetres: number): string {
  // The server sends whole metres, and a distance measured on the device must round to the same text.
  const metres = Math.round(exactMetres);
  if (metres < 995) return i18n.t('common.metres', { metres: String(Math.round(metres / 10) * 10) });
  return formatKm(metres < 10_000 ? Math.round(metres / 100) / 10 : Math.round(metres / 1000));
}

export const formatTime = (moment: DateTime): string => moment.toLocaleString(DateTime.TIME_SIMPLE);

export const formatDate = (iso: string): string => DateTime.fromISO(iso).toLocaleString(DateTime.DATE_MED);

/** "Today", "Tomorrow" or the weekday and date, in the moment's own zone. */
export function formatDay(moment: DateTime): string {
  const now = DateTime.now().setZone(moment.zone);
  // Comparing ISO dates avoids `hasSame`, whose many `Intl` calls are slow on Hermes.
  const date = moment.toISODate();
  if (date === now.toISODate()) return i18n.t('common.today');
  if (date === now.plus({ days: 1 }).toISODate()) return i18n.t('common.tomorrow');
  return moment.toLocaleString({
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    year: moment.year === now.year ? undefined : 'numeric',
  });
}

export function formatAgo(iso: string): string {
  const { days, hours, minutes } = DateTime.now().diff(DateTime.fromISO(iso), [
    'days',
    'hours',
    'minutes',
    'seconds',
  ]);
  if (days >= 7) return formatDate(iso);
  if (days >= 1) return i18n.t('common.ago.days', { count: days });
  if (hours >= 1) return i18n.t('common.ago.hours', { count: hours });
  return minutes >= 1 ? i18n.t('common.ago.minutes', { count: minutes }) : i18n.t('common.ago.now');
}
