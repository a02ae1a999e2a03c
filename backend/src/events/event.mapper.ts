import type { EventSummary } from '@cuetown/contract';
import sql, { type Sql } from 'sql-template-tag';
import { businessOf } from '../businesses/business-summary.sql.js';
import { notBlockedWith } from '../users/visibility.js';
import { venueOf } from '../venues/venue-summary.sql.js';
import { CURRENT_STATUS } from './events.sql.js';
import type { Times } from './schedule.js';

export type EventRow = Omit<EventSummary, keyof Times | 'businessId' | 'venueId' | 'distanceMetres'> & Times;

/** The columns of an `EventRow`, from `events e`. */
export const eventColumns = (viewerId: string): Sql => sql`
  e.id, e.title, e.game_type AS "gameType", e.starts_at AS "startsAt", e.ends_at AS "endsAt",
  to_char(e.first_day, 'YYYY-MM-DD') AS day, e.capacity, e.entry_note AS "entryNote", e.description,
  e.participant_count AS "participantCount", e.series_id AS "seriesId",
  ${CURRENT_STATUS} AS status,
  CASE WHEN ${notBlockedWith(viewerId, 'e.organizer_user_id')} THEN e.organizer_user_id END AS "organizerUserId",
  ${venueOf('e.venue_id')} AS venue, ${businessOf('e.business_id')} AS business,
  (SELECT attendance FROM event_participants WHERE event_id = e.id AND user_id = ${viewerId})`;

export const toEventSummary = (row: EventRow): EventSummary => ({
  id: row.id,
  organizerUserId: row.organizerUserId,
  businessId: row.business?.id ?? null,
  business: row.business,
  title: row.title,
  gameType: row.gameType,
  startsAt: row.startsAt.toISOString(),
  endsAt: row.endsAt.toISOString(),
  day: row.day,
  venueId: row.venue.id,
  venue: row.venue,
  capacity: row.capacity,
  entryNote: row.entryNote,
  description: row.description,
  status: row.status,
  participantCount: row.participantCount,
  seriesId: row.seriesId,
  attendance: row.attendance,
});
