import sql, { type Sql } from 'sql-template-tag';
import { noBlockBetween, visibleTo } from '../users/visibility.js';

/** The viewer may see the row of `posts p`. */
export const postShownTo = (viewerId: string): Sql =>
  sql`p.deleted_at IS NULL AND ${visibleTo(viewerId, 'p.author_id')}`;

/** The viewer may see the row of `comments c` under `posts p`. A block between the two authors hides it from everyone. */
export const commentShownTo = (viewerId: string): Sql => sql`
  c.post_id = p.id AND c.deleted_at IS NULL AND ${visibleTo(viewerId, 'c.author_id')}
  AND ${noBlockBetween('c.author_id', 'p.author_id')}`;

/** The first stored photo of `posts p`, or null. */
export const FIRST_PHOTO = sql`jsonb_path_query_first(p.media, '$[*] ? (@.kind == "photo")')`;

/** Whether `posts p` has a video. */
export const HAS_VIDEO = sql`p.media @> '[{"kind": "video"}]'`;
