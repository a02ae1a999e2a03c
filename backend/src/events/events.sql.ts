import sql, { raw, type Sql } from 'sql-template-tag';
import { notBlockedWith, notLeaving } from '../users/visibility.js';

/* Conditions on `events e`. */

/** Still to come, or under way. The end decides, since the sweep that stores `finished` may not have run. */
export const UPCOMING = raw(`(e.status = 'scheduled' AND e.ends_at > now())`);

/** The status to report: `finished` from `ends_at`, even if the sweep has not stored it yet. */
export const CURRENT_STATUS = raw(
  `CASE WHEN e.status = 'scheduled' AND e.ends_at <= now() THEN 'finished' ELSE e.status END`,
);

/** Neither deleted nor hidden with its organiser's account. */
export const PUBLISHED = sql`(e.deleted_at IS NULL AND ${notLeaving('e.organizer_user_id')})`;

/** A block hides a player's own events, but not their business's. */
export const shownTo = (viewerId: string): Sql =>
  sql`(${PUBLISHED} AND (e.business_id IS NOT NULL OR ${notBlockedWith(viewerId, 'e.organizer_user_id')}))`;

/** The player has a seat, or waits for one. */
export const attendedBy = (userId: string): Sql =>
  sql`e.id IN (SELECT event_id FROM event_participants WHERE user_id = ${userId} AND attendance <> 'removed')`;
