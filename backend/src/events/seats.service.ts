import type { EventDetail, Page, PageQuery, RosterEntry } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Not } from 'typeorm';
import { Db } from '../common/db.service.js';
import { Paging } from '../common/paging.service.js';
import { forbidden, notFound, Refusal } from '../common/refusal.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { BlockEffect } from '../users/blocks.service.js';
import { PlayerMapper, type PlayerRow } from '../users/player.mapper.js';
import { Visibility } from '../users/visibility.service.js';
import { EventParticipant } from './entities/event-participant.entity.js';
import type { EventEntity } from './entities/event.entity.js';
import { EventNews } from './event-news.service.js';
import { assertScheduled, EventsService } from './events.service.js';
import { attendedBy, UPCOMING } from './events.sql.js';

type RosterRow = PlayerRow & Pick<RosterEntry, 'attendance'> & Pick<EventParticipant, 'turn'>;

@Injectable()
export class SeatsService extends BlockEffect {
  constructor(
    private readonly db: Db,
    private readonly paging: Paging,
    private readonly players: PlayerMapper,
    private readonly visibility: Visibility,
    private readonly events: EventsService,
    private readonly news: EventNews,
    private readonly realtime: RealtimeGateway,
  ) {
    super();
  }

  /** Those whom the viewer may know by name, in order of arrival. The organiser alone sees who waits. */
  async roster(viewerId: string, id: string, query: PageQuery): Promise<Page<RosterEntry>> {
    await this.events.read(viewerId, id);
    return this.paging.orderedBy(['turn'], 'ASC', {
      list: 'roster',
      query,
      rows: sql`
        SELECT u.id, u.display_name AS "displayName", u.photo, p.attendance, p.turn
        FROM event_participants p JOIN events e ON e.id = p.event_id JOIN users u ON u.id = p.user_id
        WHERE e.id = ${id} AND ${this.visibility.namedOnRoster(viewerId, 'u', 'e.organizer_user_id')}
          AND (p.attendance = 'going' OR (p.attendance = 'waiting' AND e.organizer_user_id = ${viewerId}))`,
      toItem: (row: RosterRow) => ({ ...this.players.toSummary(row), attendance: row.attendance }),
    });
  }

  /** Takes a free seat. Asking again changes nothing. */
  join(userId: string, eventId: string, ifFull: 'refuse' | 'wait'): Promise<EventDetail> {
    return this.db.transaction(async () => {
      const host = await this.db.row<{ id: string | null }>(
        sql`SELECT organizer_user_id AS id FROM events WHERE id = ${eventId}`,
      );
      const isWelcome = await this.visibility.hold(userId, host?.id ?? userId);
      const event = await this.events.hold(userId, eventId);
      assertScheduled(event);
      if (!isWelcome || event.attendance === 'removed') throw forbidden("You can't join this event");
      if (event.attendance === 'going') return event;

      const isFull = event.participantCount === event.capacity;
      if (isFull && ifFull === 'refuse') throw new Refusal(409, 'event_full', 'Event full');
      await this.db.insertOnce(EventParticipant, {
        eventId,
        userId,
        attendance: isFull ? 'waiting' : 'going',
      });
      await this.recount([eventId]);
      await this.emitRosterChanges([eventId]);
      return this.events.read(userId, eventId);
    });
  }

  /** Gives up a seat or a place in line. Asking again changes nothing. */
  leave(userId: string, eventId: string): Promise<EventDetail> {
    return this.db.transaction(async () => {
      await this.release(userId, sql`e.id = ${eventId}`);
      return this.events.read(userId, eventId);
    });
  }

  remove(organiserId: string, eventId: string, userId: string): Promise<EventDetail> {
    return this.db.transaction(async () => {
      const event = await this.events.holdOwn(organiserId, eventId);
      assertScheduled(event);
      if (userId === organiserId) return this.leave(userId, eventId);
      const present = { eventId, userId, attendance: Not('removed') };
      const { affected } = await this.db.orm.update(EventParticipant, present, { attendance: 'removed' });
      if (!affected) throw notFound('participant');
      await this.news.tell([userId], 'eventSeatRemoved', event);
      this.realtime.emit([userId], 'event:roster', { eventId });
      await this.fill([eventId]);
      return this.events.read(organiserId, eventId);
    });
  }

  async onBlock(userId: string, otherId: string): Promise<void> {
    // One statement locks both users' events in id order. Locking them one direction at a time could deadlock.
    await this.events.lockWhere(sql`e.organizer_user_id IN (${userId}, ${otherId}) AND e.ends_at > now()`);
    await this.release(userId, sql`e.organizer_user_id = ${otherId} AND e.ends_at > now()`);
  }

  /** Takes a player off the matching events and passes their seats on. Runs in a transaction; says how many. */
  async release(userId: string, which: Sql): Promise<number> {
    const ids = await this.events.lockWhere(sql`${attendedBy(userId)} AND ${which}`);
    await this.db.rows(sql`
      DELETE FROM event_participants WHERE user_id = ${userId} AND event_id = ANY(${ids}) AND attendance <> 'removed'`);
    await this.fill(ids);
    return ids.length;
  }

  /** Gives the free seats of these locked events to the first in line, and tells them. */
  async fill(ids: string[]): Promise<void> {
    // Recipients are selected before the update, while the players who get a seat are still on the waiting list.
    await this.emitRosterChanges(ids);
    const seated = await this.db.rows<
      Pick<EventEntity, 'id' | 'title' | 'organizerUserId'> & { userId: string }
    >(sql`
      UPDATE event_participants p SET attendance = 'going'
      FROM events e, LATERAL (
        SELECT user_id FROM event_participants WHERE event_id = e.id AND attendance = 'waiting' ORDER BY turn
        LIMIT e.capacity - (SELECT count(*) FROM event_participants WHERE event_id = e.id AND attendance = 'going')) front
      WHERE e.id = ANY(${ids}) AND ${UPCOMING} AND p.event_id = e.id AND p.user_id = front.user_id
      RETURNING p.user_id AS "userId", e.id, e.title, e.organizer_user_id AS "organizerUserId"`);
    await this.recount(ids);
    for (const seat of seated) await this.news.tell([seat.userId], 'eventSeatGiven', seat);
  }

  private async emitRosterChanges(eventIds: string[]): Promise<void> {
    const recipients = await this.db.rows<{ eventId: string; userIds: string[] }>(sql`
      SELECT e.id AS "eventId", e.organizer_user_id ||
        ARRAY(SELECT user_id FROM event_participants WHERE event_id = e.id AND attendance = 'waiting') AS "userIds"
      FROM events e WHERE e.id = ANY(${eventIds}) AND ${UPCOMING}`);
    for (const { eventId, userIds } of recipients) this.realtime.emit(userIds, 'event:roster', { eventId });
  }

  private async recount(ids: string[]): Promise<void> {
    await this.db.rows(sql`
      UPDATE events e SET participant_count =
        (SELECT count(*) FROM event_participants WHERE event_id = e.id AND attendance = 'going')
      WHERE e.id = ANY(${ids})`);
  }
}
