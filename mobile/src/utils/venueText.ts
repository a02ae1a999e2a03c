import { openState, TABLE_KINDS, type DayHours, type Venue } from '@cuetown/contract';
import { DateTime } from 'luxon';
import { i18n } from '../i18n';
import { dotted, formatAgo, formatTime } from './format';
import { resolveTimeZone } from './timeZones';

export const VENUE_ICONS = {
  hall: 'business',
  club: 'shield',
  bar: 'beer',
  training: 'school',
  other: 'location',
} as const;

export const describeSize = ({ type, tablesCount: count }: Venue): string =>
  dotted(i18n.t(`venues.types.${type}`), count !== null && i18n.t('venues.tableCount', { count }));

export const describeTables = ({ tables }: Venue): string =>
  TABLE_KINDS.filter((kind) => tables[kind])
    .map((kind) =>
      i18n.t('venues.ofKind', { tables: String(tables[kind]), kind: i18n.t(`venues.kinds.${kind}`) }),
    )
    .join(', ');

export const describeConfirmation = ({ confirmedAt }: Venue): string =>
  confirmedAt ? i18n.t('venues.confirmed', { ago: formatAgo(confirmedAt) }) : i18n.t('venues.unconfirmed');

/** "Open until 2:00 AM" or the like, on the venue's own clock; nothing if its hours are not known. */
export function describeOpening({ hours, timeZone }: Venue): { isOpen: boolean; text: string } | undefined {
  const now = DateTime.now().setZone(resolveTimeZone(timeZone));
  const { isOpen, changesAt } = openState(hours, now);
  if (!changesAt) return isOpen ? { isOpen, text: i18n.t('venues.opening.always') } : undefined;
  // `weekdayShort` needs `formatToParts`, in which Hermes on iOS does not recognise a stand-alone weekday.
  const weekday =
    changesAt < now.plus({ days: 1 }) ? '' : `${changesAt.toLocaleString({ weekday: 'short' })} `;
  const time = weekday + formatTime(changesAt);
  return { isOpen, text: i18n.t(isOpen ? 'venues.opening.until' : 'venues.opening.closed', { time }) };
}

const formatIsoTime = (time: string) => formatTime(DateTime.fromISO(time, { zone: 'utc' }));

export function describeDay(day?: DayHours): string {
  if (!day) return i18n.t('venues.opening.closedDay');
  if (day.opens === '00:00' && day.closes === '00:00') return i18n.t('venues.opening.always');
  const [opens, closes] = [formatIsoTime(day.opens), formatIsoTime(day.closes)];
  if (day.opens === day.closes) return i18n.t('venues.opening.fullDay', { opens });
  return i18n.t('venues.opening.span', { opens, closes });
}
