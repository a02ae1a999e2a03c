import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { PersonalData } from '../common/contributions/personal-data.js';
import { Db } from '../common/db.service.js';
import { NoticesService } from '../notifications/notices.service.js';
import { EventEnding } from './event-ending.service.js';
import { EventsService } from './events.service.js';
import { attendedBy, CURRENT_STATUS, shownTo } from './events.sql.js';
import { SeatsService } from './seats.service.js';

@Injectable()
export class EventsData extends PersonalData {
  readonly tables = ['events', 'event_participants'];

  constructor(
    private readonly db: Db,
    private readonly notices: NoticesService,
    private readonly events: EventsService,
    private readonly seats: SeatsService,
    private readonly ending: EventEnding,
  ) {
    super();
  }

  async export(userId: string) {
    const basics = sql`e.title, e.game_type AS "gameType", e.starts_at AS "startsAt", e.ends_at AS "endsAt",
      (SELECT name FROM venues WHERE id = e.venue_id) AS venue, ${CURRENT_STATUS} AS status`;
    return {
      events: await this.db.rows(sql`
        SELECT ${basics}, (SELECT name FROM businesses WHERE id = e.business_id) AS business, e.capacity,
          e.participant_count AS "participantCount", e.entry_note AS "entryNote", e.description, e.created_at AS "createdAt"
        FROM events e WHERE e.organizer_user_id = ${userId} AND e.deleted_at IS NULL ORDER BY e.starts_at`),
      'joined-events': await this.db.rows(sql`
        SELECT ${basics}, p.attendance, p.joined_at AS "joinedAt"
        FROM event_participants p JOIN events e ON e.id = p.event_id
        WHERE p.user_id = ${userId} AND ${shownTo(userId)} ORDER BY e.starts_at`),
    };
  }

  override async onLeaving(userId: string): Promise<void> {
    // All are locked in one go, or two leavers who joined each other's events could deadlock.
    const ids = await this.events.lockWhere(sql`e.ends_at > now() AND e.id IN (
      SELECT id FROM events WHERE organizer_user_id = ${userId}
      UNION SELECT event_id FROM event_participants WHERE user_id = ${userId})`);
    await this.ending.cancelWhere(sql`e.organizer_user_id = ${userId}`, 'organiser');
    await this.seats.release(userId, sql`e.id = ANY(${ids})`);
  }

  /** Events that took place stay, and lose their organiser with the account's row. */
  async erase(userId: string, limit: number): Promise<number> {
    await this.notices.withdraw([userId]);
    const attended = sql`e.id IN (SELECT id FROM events e WHERE ${attendedBy(userId)} LIMIT ${limit})`;
    const neverHeld = sql`organizer_user_id = ${userId} AND (status = 'cancelled' OR deleted_at IS NOT NULL)`;
    return (
      (await this.seats.release(userId, attended)) ||
      (await this.db.deleteSome('event_participants', sql`user_id = ${userId}`, limit)) ||
      this.db.deleteSome('events', neverHeld, limit)
    );
  }
}
