import sql, { type Sql } from 'sql-template-tag';
import { visibleTo } from '../users/visibility.js';

/**
 * The FROM and WHERE clauses for the viewer's visible notices, as `n`. An event notice's `cause_id` is the organiser,
 * and the notice is hidden with them. A cancellation stays visible, so that nobody turns up for the event.
 */
export const selectVisibleNotices = (viewerId: string): Sql => sql`
  notices n WHERE n.user_id = ${viewerId} AND ${visibleTo(viewerId, 'n.actor_id')}
    AND (n.kind = 'eventCancelled' OR ${visibleTo(viewerId, 'n.cause_id')})`;
