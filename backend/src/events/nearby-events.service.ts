import {
  DEFAULT_RADIUS_KM,
  metresBetween,
  RADII_KM,
  type EventSummary,
  type GameType,
  type GeoPoint,
  type NearbyEventsQuery,
  type NearbyPage,
  type RadiusKm,
} from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import { DateTime } from 'luxon';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { originOf, type Viewer } from '../accounts/caller.js';
import { Db } from '../common/db.service.js';
import { Paging } from '../common/paging.service.js';
import { chordTo, spotWithin } from '../common/spots.js';
import { allOf } from '../common/sql.js';
import { eventColumns, toEventSummary, type EventRow } from './event.mapper.js';
import { shownTo, UPCOMING } from './events.sql.js';
import { daysAsked, exactSpot, toDay } from './schedule.js';

const EVER = { from: '1970-01-01', to: '9999-12-31' };

/**
 * Adds a span of days to a cube as its fourth axis, on which a day is 100 km long. That is more than any radius, so
 * nearest first in four dimensions means by day, then distance, and the index hands over a page with nothing to sort.
 */
const overDays = (cube: Sql, first: Sql, last: Sql): Sql =>
  sql`cube(${cube}, (${first} - date '1970-01-01')::float8 * 1e5, (${last} - date '1970-01-01')::float8 * 1e5 + 5e4)`;

/** The expression of the index `events_nearby`. */
const WHERE_AND_WHEN = overDays(raw('e.spot'), raw('e.first_day'), raw('e.last_day'));

const around = (origin: GeoPoint, metres: number, from: string, to: string): Sql =>
  overDays(
    sql`cube_enlarge(cube(${exactSpot(origin)}::float8[]), ${metres}, 3)`,
    sql`${from}::date`,
    sql`${to}::date`,
  );

interface Search {
  viewerId: string;
  origin: GeoPoint;
  radiusKm: number;
  gameType?: GameType;
  /** The days on which a match takes place. */
  from: string;
  to: string;
  /** The list's first day, under which whatever began earlier is sorted. */
  opensOn: string;
}

type SortedRow = EventRow & { sortDay: string; chord: number };

/** The origin and its date ride in the cursor, so neither a walk nor midnight between pages upsets the order. */
type Position = [origin: GeoPoint, today: string, sortDay: string, chord: number, id: string];

function toSearch(viewerId: string, query: NearbyEventsQuery, origin: GeoPoint, today: string): Search {
  const [first, to] = daysAsked(query, today) ?? [today, EVER.to];
  const days = first > today ? { from: first, opensOn: first } : { from: EVER.from, opensOn: today };
  return {
    viewerId,
    origin,
    radiusKm: query.radiusKm ?? DEFAULT_RADIUS_KM,
    gameType: query.gameType,
    to,
    ...days,
  };
}

const matching = ({ viewerId, origin, radiusKm, gameType, from, to }: Search): Sql => sql`
  events e WHERE ${allOf(
    sql`${WHERE_AND_WHEN} && ${around(origin, radiusKm * 1000, from, to)}`,
    spotWithin('e.spot', origin, radiusKm * 1000),
    gameType && sql`e.game_type = ${gameType}`,
    UPCOMING,
    shownTo(viewerId),
  )}`;

@Injectable()
export class NearbyEventsService {
  constructor(
    private readonly db: Db,
    private readonly paging: Paging,
  ) {}

  /** By the venue's day, then distance, then id. */
  async page(viewer: Viewer, query: NearbyEventsQuery): Promise<NearbyPage<EventSummary>> {
    const list = 'nearby-events';
    const after = this.paging.open<Position>({ list, query });
    const origin = after?.[0] ?? originOf(viewer, query);
    const today = after?.[1] ?? (await this.todayAt(origin));
    const search = toSearch(viewer.id, query, origin, today);
    if (search.to < today) return { items: [], nextCursor: null };

    const found = await this.scan(search, this.paging.rowsToFetch(query), after);
    const toItem = (row: SortedRow) =>
      Object.assign(toEventSummary(row), {
        day: row.day < search.from ? search.from : row.day,
        distanceMetres: Math.round(metresBetween(origin, row.venue.point)),
      });
    const page = this.paging.pageOf({ list, query, toItem }, found, (row): Position => [
      origin,
      today,
      row.sortDay,
      row.chord,
      row.id,
    ]);
    return found.length > 0 || after ? page : { ...page, widerRadiusKm: await this.widerRadius(search) };
  }

  /** The length of the list that this query gives with `day=today`. */
  async countToday(viewer: Viewer, query: NearbyEventsQuery): Promise<number> {
    const origin = originOf(viewer, query);
    const search = toSearch(viewer.id, { ...query, day: 'today' }, origin, await this.todayAt(origin));
    return this.db.count(sql`SELECT FROM ${matching(search)}`);
  }

  /** The date on the nearest venue's wall, which in a browsed city need not be the phone's. */
  private async todayAt(origin: GeoPoint): Promise<string> {
    const nearest = await this.db.row<{ zone: string }>(
      sql`SELECT time_zone AS zone FROM venues ORDER BY ${chordTo('spot', origin)} LIMIT 1`,
    );
    return toDay(DateTime.local({ zone: nearest?.zone ?? 'utc' }));
  }

  private scan(search: Search, rows: Sql, after?: Position): Promise<SortedRow[]> {
    const { viewerId, origin } = search;
    const rest =
      after && after[2] > search.opensOn ? { ...search, from: after[2], opensOn: after[2] } : search;
    const sortDay = sql`greatest(e.first_day, ${search.opensOn}::date)`;
    const chord = chordTo('e.spot', origin);
    return this.db.rows<SortedRow>(sql`
      SELECT ${eventColumns(viewerId)}, to_char(e.sort_day, 'YYYY-MM-DD') AS "sortDay", e.chord FROM (
        SELECT e.*, ${sortDay} AS sort_day, ${chord} AS chord FROM ${matching(rest)}
          ${after ? sql`AND (${sortDay}, ${chord}, e.id) > (${after[2]}, ${after[3]}, ${after[4]})` : empty}
        ORDER BY ${WHERE_AND_WHEN} <-> ${around(origin, 0, EVER.from, rest.opensOn)} FETCH FIRST ${rows} ROWS WITH TIES
      ) e ORDER BY e.sort_day, e.chord, e.id LIMIT ${rows}`);
  }

  private async widerRadius(search: Search): Promise<RadiusKm | undefined> {
    for (const radiusKm of RADII_KM.filter((km) => km > search.radiusKm))
      if ((await this.scan({ ...search, radiusKm }, raw('1'))).length > 0) return radiusKm;
    return undefined;
  }
}
