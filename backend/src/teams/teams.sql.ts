import sql, { raw, type Sql } from 'sql-template-tag';
import { notLeaving } from '../users/visibility.js';

/**
 * Selects the `user_id` and `since` of each active member of the team in this column. One whose account is being
 * deleted keeps their row, in case they come back, but does not count.
 */
export const membersOf = (teamColumn: string): Sql => sql`
  SELECT mate.user_id, mate.since FROM team_members mate
  WHERE mate.team_id = ${raw(teamColumn)} AND mate.status = 'active' AND ${notLeaving('mate.user_id')}`;

/** Selects the id of each team that these players are in, are invited to, or have asked to join. */
export const teamsOf = (...userIds: string[]): Sql =>
  sql`SELECT team_id FROM team_members WHERE user_id = ANY(${userIds}) AND status <> 'removed'`;
