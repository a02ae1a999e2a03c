import {
  checkInput,
  countTables,
  EditVenueDto,
  TABLE_KINDS,
  WEEKDAYS,
  type DayHours,
  type GameType,
  type GeoPoint,
  type TableKind,
  type Venue,
  type VenueType,
  type Weekday,
  type WeeklyHours,
} from '@cuetown/contract';
import { i18n } from '../../i18n';

/** Days that share their hours, so that a usual week is typed once or twice and not seven times. */
interface Period extends DayHours {
  days: Weekday[];
}

/** What the venue form's fields hold. */
export interface VenueValues extends Record<
  TableKind | 'name' | 'address' | 'tablesCount' | 'rateNote',
  string
> {
  type: VenueType | '';
  point: GeoPoint | null;
  gameTypes: GameType[];
  hours: Period[];
}

function toPeriods(hours: WeeklyHours): Period[] {
  const periods: Period[] = [];
  for (const day of WEEKDAYS) {
    const times = hours[day];
    const alike = periods.find(({ opens, closes }) => opens === times?.opens && closes === times.closes);
    if (alike) alike.days.push(day);
    else if (times) periods.push({ ...times, days: [day] });
  }
  return periods;
}

const byKind = (valueOf: (kind: TableKind) => string) =>
  Object.fromEntries(TABLE_KINDS.map((kind) => [kind, valueOf(kind)])) as Record<TableKind, string>;

export function toValues(venue: Partial<Venue>): VenueValues {
  const { name = '', type = '', point = null, address = '', gameTypes = [], rateNote = '' } = venue;
  const { tables = {}, tablesCount, hours = {} } = venue;
  return {
    name,
    type,
    point,
    address,
    gameTypes,
    rateNote,
    ...byKind((kind) => String(tables[kind] ?? '')),
    // A total that is only the sum stays empty, so that it follows the kinds.
    tablesCount: tablesCount && tablesCount > countTables(tables) ? String(tablesCount) : '',
    hours: toPeriods(hours),
  };
}

export const toInput = (values: VenueValues) => ({
  ...values,
  tables: byKind((kind) => values[kind]),
  hours: Object.fromEntries(values.hours.flatMap(({ days, ...times }) => days.map((day) => [day, times]))),
});

/** The faults that belong under one of the form's own fields, which the request no longer tells apart. */
export function checkValues(values: VenueValues) {
  const twice = WEEKDAYS.find((day) => values.hours.filter(({ days }) => days.includes(day)).length > 1);
  return {
    ...byKind((kind) => checkInput(EditVenueDto, { tables: { [kind]: values[kind] } }).faults.tables ?? ''),
    hours: twice
      ? i18n.t('venues.form.dayTwice', { day: i18n.t(`common.weekdays.${twice}`) })
      : values.hours.some(({ days }) => days.length === 0) && i18n.t('venues.form.noDays'),
  };
}
