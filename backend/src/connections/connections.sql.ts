import sql, { type Sql } from 'sql-template-tag';

/** Selects the `id` of each of the user's accepted connections. */
export const connectionsOf = (userId: string): Sql => sql`
  SELECT to_user_id AS id FROM connections WHERE from_user_id = ${userId} AND status = 'accepted'
  UNION ALL SELECT from_user_id FROM connections WHERE to_user_id = ${userId} AND status = 'accepted'`;

/** The row of `connections` for two users, whoever asked. */
export const ofPair = (one: string, other: string): Sql =>
  sql`least(from_user_id, to_user_id) = ${one < other ? one : other} AND greatest(from_user_id, to_user_id) = ${one < other ? other : one}`;

/** The pair's `ConnectionState`, as the viewer sees it. */
export const connectionState = (viewerId: string, otherId: string): Sql => sql`coalesce((
  SELECT CASE WHEN status = 'accepted' THEN 'connected' WHEN from_user_id = ${viewerId} THEN 'sent' ELSE 'received' END
  FROM connections WHERE ${ofPair(viewerId, otherId)} AND status <> 'declined'), 'none')`;
