import { countTables, DAY_MINUTES, WEEK_MINUTES, type Venue, type VenueFilter } from '@cuetown/contract';
import sql, { raw, type Sql } from 'sql-template-tag';
import { allOf } from '../common/sql.js';
import { findableBy } from '../users/visibility.js';
import type { VenueEntity } from './entities/venue.entity.js';

export type VenueRow = Pick<VenueEntity, Exclude<keyof Venue, 'point'> | 'lat' | 'lon'>;

/** The columns of a `VenueRow`, from `venues v`. */
export const VENUE_COLUMNS = raw(`
  v.id, v.name, v.type, v.lat, v.lon, v.address, v.time_zone AS "timeZone", v.game_types AS "gameTypes", v.tables,
  v.tables_count AS "tablesCount", v.rate_note AS "rateNote", v.hours, v.confirmed_at AS "confirmedAt"`);

export function toVenue(row: VenueRow): Venue {
  const { id, name, type, lat, lon, address, timeZone, gameTypes, tables, rateNote, hours } = row;
  const tablesCount = Math.max(row.tablesCount ?? 0, countTables(tables)) || row.tablesCount;
  const confirmedAt = row.confirmedAt?.toISOString() ?? null;
  return {
    id,
    name,
    type,
    point: { lat, lon },
    address,
    timeZone,
    gameTypes,
    tables,
    tablesCount,
    rateNote,
    hours,
    confirmedAt,
  };
}

/** The epoch began on a Thursday, three days into its week. */
const localMinuteOfWeek = (moment: Date): Sql => sql`
  (floor(date_part('epoch', ${moment}::timestamptz AT TIME ZONE v.time_zone) / 60)::int + ${3 * DAY_MINUTES}) % ${WEEK_MINUTES}`;

/** Whether this row of `venues v` passes the filters. The map, the list and the count of open places all ask here. */
export const matching = ({ type, gameType, tableKind, openNow }: VenueFilter): Sql =>
  allOf(
    type && sql`v.type = ${type}`,
    gameType && sql`${gameType} = ANY(v.game_types)`,
    tableKind && sql`v.tables ? ${tableKind}`,
    openNow && sql`NOT isempty(v.open_minutes) AND v.open_minutes @> (${localMinuteOfWeek(new Date())})`,
  );

/** Selects a `PlayerRow`, and when they said so, for each of a venue's regulars whom the viewer may find. */
export const regularsOf = (venueId: string, viewerId: string): Sql => sql`
  SELECT r.user_id AS id, u.display_name AS "displayName", u.photo, r.created_at AS "createdAt"
  FROM venue_regulars r JOIN users u ON u.id = r.user_id
  WHERE r.venue_id = ${venueId} AND ${findableBy(viewerId, 'u')}`;
