import {
  DEFAULT_RADIUS_KM,
  metresBetween,
  RADII_KM,
  type GeoPoint,
  type NearbyPage,
  type RadiusQuery,
} from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { empty, type Sql } from 'sql-template-tag';
import { Db } from './db.service.js';
import { Paging, type PagedList } from './paging.service.js';
import { chordTo, spotWithin } from './spots.js';

const MAX_RADIUS_KM = Math.max(...RADII_KM);

interface Located extends GeoPoint {
  id: string;
}

type Measured<Row> = Row & { chord: number; metres: number };

interface Search {
  /** Selects an indexed `spot`, the `lat` and `lon` from which it was made and, for a page, `id`. */
  rows: Sql;
  query: RadiusQuery;
  origin: GeoPoint;
  /** How far past the radius a row still counts as inside it. */
  slackMetres?: number;
}

type PagedSearch<Row, Item> = Search & PagedList<Row & { metres: number }, Item>;

/** The cursor holds the origin, so a phone that moves between pages skips and repeats nothing. */
type Position = [origin: GeoPoint, chord: number, id: string];

export const toRadiusMetres = (radiusKm: number = DEFAULT_RADIUS_KM, slackMetres = 0): number =>
  radiusKm * 1000 + slackMetres;

/** Pages or counts any list by distance. */
@Injectable()
export class Nearest {
  constructor(
    private readonly db: Db,
    private readonly paging: Paging,
  ) {}

  async page<Row extends Located, Item>(search: PagedSearch<Row, Item>): Promise<NearbyPage<Item>> {
    const { query, slackMetres } = search;
    const after = this.paging.open<Position>(search);
    const origin = after?.[0] ?? search.origin;
    const found = await this.scan({ ...search, origin }, after);
    const page = this.paging.pageOf<Measured<Row>, Item>(search, found, (row): Position => [
      origin,
      row.chord,
      row.id,
    ]);

    if (found.length > 0 || after || query.radiusKm === MAX_RADIUS_KM) return page;
    const [nearest] = await this.scan({ ...search, query: { limit: 1, radiusKm: MAX_RADIUS_KM } });
    const widerRadiusKm = nearest && RADII_KM.find((km) => nearest.metres <= toRadiusMetres(km, slackMetres));
    return { ...page, widerRadiusKm };
  }

  /** Counts the rows that `page` lists for the same search, up to `maxCount`. */
  async countRows({ rows, query, origin, slackMetres }: Search, maxCount: number): Promise<number> {
    const radiusMetres = toRadiusMetres(query.radiusKm, slackMetres);
    const candidates = await this.db.rows<GeoPoint>(sql`
      SELECT lat, lon FROM (${rows}) candidates WHERE ${spotWithin('spot', origin, radiusMetres)} LIMIT ${maxCount}`);
    // `spotWithin` has a tolerance of a few centimetres.
    return candidates.filter((point) => metresBetween(origin, point) <= radiusMetres).length;
  }

  private async scan<Row extends Located>(
    { rows, query, origin, slackMetres, replan }: PagedSearch<Row, unknown>,
    after?: Position,
  ): Promise<Measured<Row>[]> {
    const radiusMetres = toRadiusMetres(query.radiusKm, slackMetres);
    const chord = chordTo('spot', origin);
    const statement = sql`
      SELECT * FROM (
        SELECT *, ${chord} AS chord FROM (${rows}) listed
        WHERE ${spotWithin('spot', origin, radiusMetres)} ${after ? sql`AND (${chord}, id) > (${after[1]}, ${after[2]})` : empty}
        ORDER BY chord FETCH FIRST ${this.paging.rowsToFetch(query)} ROWS WITH TIES
      ) nearest ORDER BY chord, id`;
    const found = await this.db.rows<Row & { chord: number }>(statement, { replan });
    return found
      .map((row) => ({ metres: metresBetween(origin, row), ...row }))
      .filter((row) => row.metres <= radiusMetres);
  }
}
