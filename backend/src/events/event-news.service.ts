import type { NoticeKind, VenueSummary } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Db } from '../common/db.service.js';
import { NoticesService, type News } from '../notifications/notices.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { venueOf } from '../venues/venue-summary.sql.js';
import type { EventEntity } from './entities/event.entity.js';
import { formatLocalDateTime } from './schedule.js';

/** Who brought a change about. The organiser is told only of what they did not do themselves. */
export type ChangedBy = 'organiser' | 'moderator';

type Subject = Pick<EventEntity, 'id' | 'title' | 'organizerUserId'>;

interface Told extends Subject {
  startsAt: string;
  venue: VenueSummary;
}

function cancellationLetter(dates: [Told, ...Told[]]): News['letter'] {
  const formatStart = ({ startsAt, venue }: Told) => formatLocalDateTime(new Date(startsAt), venue.timeZone);
  return {
    subject: `Cancelled: ${dates[0].title}`,
    paragraphs: [
      `${dates.length > 1 ? 'These dates are' : 'This event is'} cancelled. Times are the venue's own.`,
      ...dates.map((date) => `${date.title}: ${formatStart(date)}, at ${date.venue.name}`),
    ],
  };
}

/** Tells players what became of their events. */
@Injectable()
export class EventNews {
  constructor(
    private readonly db: Db,
    private readonly notices: NoticesService,
    private readonly realtime: RealtimeGateway,
  ) {}

  /** A cancellation outlives its event, so the organiser is its cause: their purge finds it by that. */
  tell(userIds: string[], kind: NoticeKind, event: Subject, letter?: News['letter']): Promise<void> {
    const causeId = event.organizerUserId ?? undefined;
    return this.notices.send(userIds, { kind, subjectId: event.id, title: event.title, causeId, letter });
  }

  async changed(ids: string[]): Promise<void> {
    for (const { userIds, dates } of await this.audiences(ids, 'organiser'))
      await this.tell(userIds, 'eventChanged', dates[0]);
  }

  async cancelled(ids: string[], by: ChangedBy): Promise<void> {
    for (const { userIds, dates } of await this.audiences(ids, by)) {
      for (const { id, title } of dates)
        this.realtime.emit(userIds, 'event:cancelled', { eventId: id, title });
      await this.tell(userIds, 'eventCancelled', dates[0], cancellationLetter(dates));
    }
  }

  /** Who is concerned, by the dates that concern them: a player hears once of a series, however many they joined. */
  private audiences(ids: string[], by: ChangedBy) {
    return this.db.rows<{ userIds: string[]; dates: [Told, ...Told[]] }>(sql`
      SELECT array_agg(user_id) AS "userIds", dates FROM (
        SELECT user_id, jsonb_agg(jsonb_build_object('id', e.id, 'title', e.title, 'startsAt', e.starts_at,
          'organizerUserId', e.organizer_user_id, 'venue', ${venueOf('e.venue_id')}) ORDER BY e.starts_at) AS dates
        FROM events e, LATERAL (
          SELECT user_id FROM event_participants WHERE event_id = e.id AND attendance <> 'removed'
          ${by === 'organiser' ? sql`EXCEPT` : sql`UNION`} SELECT e.organizer_user_id) concerned
        WHERE e.id = ANY(${ids}) GROUP BY user_id, coalesce(e.series_id, e.id)
      ) told GROUP BY dates`);
  }
}
