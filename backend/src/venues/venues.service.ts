import {
  foldText,
  METRES_PER_DEGREE,
  metresBetween,
  VENUE_LIMITS,
  type GeoPoint,
  type NearbyPage,
  type NearbyVenue,
  type NearbyVenuesQuery,
  type RadiusQuery,
  type Venue,
  type VenueDetail,
} from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { join, type Sql } from 'sql-template-tag';
import { originOf, type Viewer } from '../accounts/caller.js';
import { Contributions } from '../common/contributions/contributions.service.js';
import { Db } from '../common/db.service.js';
import { Nearest } from '../common/nearest.service.js';
import { notFound } from '../common/refusal.js';
import { allOf, matchesName } from '../common/sql.js';
import type { VenueEntity } from './entities/venue.entity.js';
import { VenueUser } from './venue-user.js';
import { matching, regularsOf, toVenue, VENUE_COLUMNS, type VenueRow } from './venues.sql.js';

type DetailRow = VenueRow & Omit<VenueDetail, keyof Venue | 'createdAt'> & { createdAt: Date };

type NamedPoint = GeoPoint & { nameKey: string };

@Injectable()
export class VenuesService {
  constructor(
    private readonly db: Db,
    private readonly nearest: Nearest,
    private readonly contributions: Contributions,
  ) {}

  nearby(viewer: Viewer, query: NearbyVenuesQuery): Promise<NearbyPage<NearbyVenue>> {
    const filter = allOf(query.q && matchesName(sql`v.name_key`, foldText(query.q)), matching(query));
    return this.nearest.page<VenueRow, NearbyVenue>({
      list: 'nearby-venues',
      query,
      replan: !!query.q,
      origin: originOf(viewer, query),
      rows: sql`SELECT ${VENUE_COLUMNS}, v.spot FROM venues v WHERE ${filter}`,
      toItem: (row) => ({ distanceMetres: Math.round(row.metres), ...toVenue(row) }),
    });
  }

  /** Counts the venues that `nearby` lists with `openNow`, up to `maxCount`. */
  countOpen(viewer: Viewer, query: RadiusQuery, maxCount: number): Promise<number> {
    const rows = sql`SELECT v.spot, v.lat, v.lon FROM venues v WHERE ${matching({ openNow: true })}`;
    return this.nearest.countRows({ rows, query, origin: originOf(viewer, query) }, maxCount);
  }

  async find(id: string): Promise<Venue> {
    const row = await this.db.row<VenueRow>(sql`SELECT ${VENUE_COLUMNS} FROM venues v WHERE v.id = ${id}`);
    if (!row) throw notFound('venue');
    return toVenue(row);
  }

  async detail(viewerId: string, id: string): Promise<VenueDetail> {
    const row = await this.db.row<DetailRow>(sql`
      SELECT ${VENUE_COLUMNS}, v.source_osm_id AS "sourceOsmId", v.created_at AS "createdAt",
        CASE WHEN v.created_by = ${viewerId} THEN v.created_by END AS "createdBy",
        (v.created_by = ${viewerId} AND NOT ${this.isUsed(id, viewerId)}) IS TRUE AS "canMove",
        EXISTS (SELECT FROM venue_regulars WHERE user_id = ${viewerId} AND venue_id = v.id) AS "playsHere",
        (SELECT count(*)::int FROM (${regularsOf(id, viewerId)}) regulars) AS "regularCount"
      FROM venues v WHERE v.id = ${id}`);
    if (!row) throw notFound('venue');
    const { sourceOsmId, createdBy, canMove, playsHere, regularCount } = row;
    const createdAt = row.createdAt.toISOString();
    return { ...toVenue(row), sourceOsmId, createdBy, createdAt, canMove, playsHere, regularCount };
  }

  /** Whether an event, a team or a business uses the venue, one player's own aside. */
  isUsed(id: string, exceptBy?: string): Sql {
    const counted = allOf(exceptBy && sql`user_id IS DISTINCT FROM ${exceptBy}`);
    const uses = this.contributions
      .of(VenueUser)
      .map((feature) => sql`EXISTS (SELECT FROM (${feature.usesOf(id)}) uses WHERE ${counted})`);
    return sql`(${join([sql`FALSE`, ...uses], ' OR ')})`;
  }

  /** For each place, the venues that it would duplicate. */
  async duplicatesOf(places: NamedPoint[]): Promise<Pick<VenueEntity, 'id' | 'name'>[][]> {
    const { duplicateMetres } = VENUE_LIMITS;
    const degrees = duplicateMetres / METRES_PER_DEGREE;
    const namesakes = await this.db.rows<NamedPoint & Pick<VenueEntity, 'id' | 'name'>>(sql`
      SELECT v.id, v.name, v.name_key AS "nameKey", v.lat, v.lon
      FROM unnest(${places.map(({ nameKey }) => nameKey)}::text[], ${places.map(({ lat }) => lat)}::float8[]) place (name_key, lat)
      JOIN venues v ON v.name_key = place.name_key AND v.lat BETWEEN place.lat - ${degrees} AND place.lat + ${degrees}`);
    return places.map((place) =>
      namesakes.filter(
        (venue) => venue.nameKey === place.nameKey && metresBetween(venue, place) <= duplicateMetres,
      ),
    );
  }
}
