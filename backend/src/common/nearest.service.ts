import {
  DEFAULT_RADIUS_KM,
  metresBetween,
  RADII_KM,
  type GeoPoint,
  type NearbyPage,
  type RadiusQuery,
} from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { Db } from './db.service.js';
import { Paging, type PagedList } from './paging.service.js';
import { chordTo, spotWithin } from './spots.js';

interface Located extends GeoPoint {
  id: string;
}

type Measured<Row> = Row & { chord: number; metres: number };

/** `rows` selects `id`, an indexed `spot`, and the `lat` and `lon` from which the spot was made. */
interface Search<Row, Item> extends PagedList<Row & { metres: number }, Item> {
  query: RadiusQuery;
  origin: GeoPoint;
  /** How far past the radius a row still counts as inside it. */
  slackMetres?: number;
}

/** The origin rides in the cursor, so a phone that moves between pages skips and repeats nothing. */
type Position = [origin: GeoPoint, chord: number, id: string];

/** Pages any list by distance. */
@Injectable()
export class Nearest {
  constructor(
    private readonly db: Db,
    private readonly paging: Paging,
  ) {}

  async page<Row extends Located, Item>(search: Search<Row, Item>): Promise<NearbyPage<Item>> {
    const reach = (km: number) => km * 1000 + (search.slackMetres ?? 0);
    const { radiusKm = DEFAULT_RADIUS_KM } = search.query;
    const after = this.paging.open<Position>(search);
    const origin = after?.[0] ?? search.origin;
    const found = await this.scan({ ...search, origin }, reach(radiusKm), after);
    const page = this.paging.pageOf<Measured<Row>, Item>(search, found, (row): Position => [
      origin,
      row.chord,
      row.id,
    ]);

    const widestKm = Math.max(...RADII_KM);
    if (found.length > 0 || after || radiusKm >= widestKm) return page;
    const [nearest] = await this.scan({ ...search, query: { limit: 1 } }, reach(widestKm));
    return { ...page, widerRadiusKm: nearest && RADII_KM.find((km) => nearest.metres <= reach(km)) };
  }

  private async scan<Row extends Located>(
    { rows, origin, query, replan }: Search<Row, unknown>,
    metres: number,
    after?: Position,
  ): Promise<Measured<Row>[]> {
    const chord = chordTo('spot', origin);
    const statement = sql`
      SELECT * FROM (
        SELECT *, ${chord} AS chord FROM (${rows}) listed
        WHERE ${spotWithin('spot', origin, metres)} ${after ? sql`AND (${chord}, id) > (${after[1]}, ${after[2]})` : empty}
        ORDER BY chord FETCH FIRST ${this.paging.rowsToFetch(query)} ROWS WITH TIES
      ) nearest ORDER BY chord, id`;
    const found = await this.db.rows<Row & { chord: number }>(statement, { replan });
    return found
      .map((row) => ({ metres: metresBetween(origin, row), ...row }))
      .filter((row) => row.metres <= metres);
  }
}
