import { VENUE_LIMITS, type VenueCluster, type VenueMap, type VenueMapQuery } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { raw, type Sql } from 'sql-template-tag';
import { Db, type PlanOptions } from '../common/db.service.js';
import { matching, toVenue, VENUE_COLUMNS, type VenueRow } from './venues.sql.js';

/*
 * Clusters are the cells of a fixed grid, so they stay put while the map pans. A cell at level n is 360° / 2ⁿ wide.
 * A trigger keeps ready-made tallies in `venue_cells` for the even levels, which spares a wide view from reading every
 * venue in it.
 */
const CELLS_ACROSS = 8;
const FINEST_LEVEL = 24;
const TALLIED_LEVELS = [4, 6, 8, 10, 12, 14];
/** In the order in which `venue_cells.trait` lists them. */
const TALLIED_FILTERS = ['type', 'gameType', 'tableKind'] as const;
/** Tallies add coordinates up in whole steps, this many to a degree, so that removing a venue leaves no error. */
const STEPS = raw('1e9::float8');
/** A view with more venues than this is clustered from `venue_cells`. */
const MAX_SCANNED_VENUES = 500;

/** A view, or the part of one that lies on one side of the date line. */
type View = VenueMapQuery & { level: number };

const cellDegrees = (level: number) => 360 / 2 ** level;

function levelOf({ west, south, east, north }: VenueMapQuery): number {
  const degrees = Math.max(north - south, east - west + (west > east ? 360 : 0));
  return Math.min(FINEST_LEVEL, Math.floor(Math.log2((360 * CELLS_ACROSS) / degrees)));
}

/** Whether two columns lie inside the view, whose edges `toUnit` puts into the columns' unit. */
function inView(
  { west, south, east, north }: View,
  [y, x] = ['lat', 'lon'],
  toUnit = (degrees: number) => degrees,
): Sql {
  return sql`${raw(y)} BETWEEN ${toUnit(south)} AND ${toUnit(north)} AND ${raw(x)} BETWEEN ${toUnit(west)} AND ${toUnit(east)}`;
}

/** Selects the tallies whose middle is in the view. None are kept for close views or for "Open now". */
function talliesIn(view: View): Sql | undefined {
  const level = TALLIED_LEVELS.find((tallied) => tallied >= view.level);
  if (!level || view.openNow) return undefined;
  const trait = TALLIED_FILTERS.filter((name) => view[name])
    .map((name) => `${name}:${view[name]}`)
    .join(' ');
  const inCells = inView(view, ['y', 'x'], (degrees) => Math.floor(degrees / cellDegrees(level)));
  return sql`
    SELECT * FROM (
      SELECT lat_sum / nullif(count, 0) / ${STEPS} AS lat, lon_sum / nullif(count, 0) / ${STEPS} AS lon, count
      FROM venue_cells WHERE trait = ${trait} AND level = ${level} AND ${inCells}
    ) tallies WHERE ${inView(view)}`;
}

@Injectable()
export class VenueMapService {
  constructor(private readonly db: Db) {}

  async read(query: VenueMapQuery): Promise<VenueMap> {
    const sides = query.west > query.east ? [{ east: 180 }, { west: -180 }] : [{}];
    const parts = await Promise.all(
      sides.map((side) => this.readSide({ ...query, ...side, level: levelOf(query) })),
    );
    return {
      venues: parts.flatMap(({ venues }) => venues),
      clusters: parts.flatMap(({ clusters }) => clusters),
    };
  }

  private async readSide(view: View): Promise<VenueMap> {
    const venueCount = await this.db.count(
      sql`SELECT FROM venues WHERE ${inView(view)} ORDER BY lat LIMIT ${raw(String(MAX_SCANNED_VENUES + 1))}`,
    );
    const matchingVenues = sql`FROM venues v WHERE ${inView(view)} AND ${matching(view)}`;
    if (venueCount <= VENUE_LIMITS.mapPins) {
      const rows = await this.db.rows<VenueRow>(sql`SELECT ${VENUE_COLUMNS} ${matchingVenues}`);
      return { venues: rows.map(toVenue), clusters: [] };
    }
    const isCrowded = venueCount > MAX_SCANNED_VENUES;
    const tallies = isCrowded && talliesIn(view);
    if (tallies) return this.cluster(view, tallies);
    return this.cluster(view, sql`SELECT lat, lon, 1 AS count ${matchingVenues}`, { replan: isCrowded });
  }

  /** Groups weighted points by cell. A venue that is alone in its cell is a pin. */
  private async cluster(view: View, points: Sql, planOptions?: PlanOptions): Promise<VenueMap> {
    const degrees = cellDegrees(view.level);
    const statement = sql`
      SELECT cell.count, json_build_object('lat', cell.lat, 'lon', cell.lon) AS point, alone.*
      FROM (
        SELECT sum(count)::int AS count, sum(lat * count) / sum(count) AS lat, sum(lon * count) / sum(count) AS lon
        FROM (${points}) points GROUP BY floor(lat / ${degrees}), floor(lon / ${degrees})
      ) cell LEFT JOIN LATERAL (
        SELECT ${VENUE_COLUMNS} FROM venues v
        WHERE cell.count = 1 AND v.lat BETWEEN cell.lat - 1 / ${STEPS} AND cell.lat + 1 / ${STEPS}
          AND v.lon BETWEEN cell.lon - 1 / ${STEPS} AND cell.lon + 1 / ${STEPS} AND ${matching(view)}
        LIMIT 1
      ) alone ON TRUE`;
    const rows = await this.db.rows<VenueRow & VenueCluster>(statement, planOptions);
    return {
      venues: rows.filter(({ id }) => id).map(toVenue),
      clusters: rows.filter(({ id }) => !id).map(({ point, count }) => ({ point, count })),
    };
  }
}
