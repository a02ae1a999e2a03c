import type { GeoPoint } from '@cuetown/contract';
import sql, { type Sql } from 'sql-template-tag';
import { chordTo } from '../common/spots.js';
import { allOf } from '../common/sql.js';
import { connectionsOf } from '../connections/connections.sql.js';
import { CELL_METRES, cellsWithin } from './feed-grid.js';
import { postShownTo } from './posts.sql.js';

export type FeedPosition = [createdAt: Date, id: string];

interface FeedPage {
  viewerId: string;
  origin: GeoPoint;
  metres: number;
  size: Sql;
  after?: FeedPosition;
}

/**
 * Selects the ids of one page: the viewer's own posts, their connections' and those shown nearby.
 *
 * A sample of the inner cells and of a few connections finds a time after which a page's worth was written. No other
 * scan goes back past that time, so most cells and connections cost one index probe and yield nothing.
 */
export function feedIds({ viewerId, origin, metres, size, after }: FeedPage): Sql {
  const newest = (limit: Sql, ...conditions: Sql[]) => sql`(
    SELECT p.id, p.created_at FROM posts p
    WHERE ${postShownTo(viewerId)}
      AND ${allOf(...conditions, after && sql`(p.created_at, p.id) < (${after[0]}, ${after[1]})`)}
    ORDER BY p.created_at DESC, p.id DESC LIMIT ${limit})`;
  const inRange = sql`p.cell = near.cell AND ${chordTo('p.spot', origin)} <= ${metres}`;
  const fromCells = (within: number, each: Sql) =>
    sql`SELECT found.* FROM unnest(${cellsWithin(origin, within)}::int[]) near(cell), LATERAL ${each} found`;
  const personal = sql`p.business_id IS NULL`;
  const recent = sql`p.created_at >= coalesce((TABLE cutoff), '-infinity')`;
  return sql`
    WITH cutoff AS (
      SELECT created_at FROM (
        ${fromCells(Math.max(0, metres - 2 * CELL_METRES), newest(sql`2`, inRange))}
        UNION SELECT found.* FROM (${connectionsOf(viewerId)} LIMIT ${size}) known,
          LATERAL ${newest(size, sql`p.author_id = known.id`, personal)} found
      ) sample ORDER BY created_at DESC OFFSET ${size} - 1 LIMIT 1
    )
    SELECT id FROM (
      ${fromCells(metres, newest(size, inRange, recent))}
      UNION ${newest(size, sql`p.author_id = ANY(ARRAY(${connectionsOf(viewerId)}))`, personal, recent)}
      UNION ${newest(size, sql`p.author_id = ${viewerId}`, recent)}
    ) candidates ORDER BY created_at DESC, id DESC LIMIT ${size}`;
}
