import sql, { raw, type Sql } from 'sql-template-tag';

/*
 * The visibility rule, as SQL for every read and write to apply. A string argument other than `viewerId` names a
 * column or a table alias in the surrounding query.
 */

/** No block stands, either way, between the viewer and the user in this column. */
export const notBlockedWith = (viewerId: string, column: string): Sql => sql`
  (${raw(column)} <> ALL(ARRAY(
    SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}))) IS NOT FALSE`;

/** No block stands between the users in two columns. */
export const noBlockBetween = (one: string, other: string): Sql =>
  raw(
    `NOT EXISTS (SELECT FROM blocks pair WHERE (pair.blocker_id, pair.blocked_id) IN ((${one}, ${other}), (${other}, ${one})))`,
  );

/** The account in this column is not being deleted. */
export const notLeaving = (column: string): Sql =>
  raw(`NOT EXISTS (SELECT FROM accounts leaver WHERE leaver.id = ${column} AND leaver.status = 'deleting')`);

/** The viewer may see the user in this column, and so what they made. What has no author is visible. */
export const visibleTo = (viewerId: string, column: string): Sql =>
  sql`(${notBlockedWith(viewerId, column)} AND ${notLeaving(column)})`;

/** This row of `users` may be found by the viewer: in Nearby, by name, or among a venue's regulars. */
export const findableBy = (viewerId: string, alias: string): Sql =>
  sql`(${raw(`${alias}.discoverable AND ${alias}.status = 'active'`)} AND ${notBlockedWith(viewerId, `${alias}.id`)})`;
