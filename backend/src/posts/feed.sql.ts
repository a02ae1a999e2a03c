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
 * A first look, at the newest two posts of each inner cell, finds a time after which a page's worth was written. No
 * other scan goes back past that time, so in a city most cells and connections cost one index probe and yield nothing.
 */
export function feedIds({ viewerId, origin, metres, size, after }: FeedPage): Sql {
  const newest = (limit: Sql, ...conditions: Sql[]) => sql`(
    SELECT p.id, p.created_at FROM posts p
    WHERE ${postShownTo(viewerId)}
      AND ${allOf(...conditions, after && sql`(p.created_at, p.id) < (${after[0]}, ${after[1]})`)}
    ORDER BY p.created_at DESC, p.id DESC LIMIT ${limit})`;
  const cells = (within: number) => sql`unnest(${cellsWithin(origin, within)}::int[]) near(cell)`;
  const inRange = sql`p.cell = near.cell AND ${chordTo('p.spot', origin)} <= ${metres}`;
  const recent = sql`p.created_at >= coalesce((TABLE cutoff), '-infinity')`;
  return sql`
    WITH cutoff AS (
      SELECT created_at FROM ${cells(Math.max(0, metres - 2 * CELL_METRES))}, LATERAL ${newest(sql`2`, inRange)} sampled
      ORDER BY created_at DESC OFFSET ${size} - 1 LIMIT 1
    )
    SELECT id FROM (
      SELECT found.* FROM ${cells(metres)}, LATERAL ${newest(size, inRange, recent)} found
      UNION SELECT found.* FROM (${connectionsOf(viewerId)}) known,
        LATERAL ${newest(size, sql`p.author_id = known.id AND p.business_id IS NULL`, recent)} found
      UNION ${newest(size, sql`p.author_id = ${viewerId}`, recent)}
    ) candidates ORDER BY created_at DESC, id DESC LIMIT ${size}`;
}
