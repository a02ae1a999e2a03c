import type { EventDetail, EventSummary, Page, PageQuery } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Db } from '../common/db.service.js';
import { Paging } from '../common/paging.service.js';
import { forbidden, notFound, Refusal } from '../common/refusal.js';
import { PlayerMapper, playerOf, type PlayerRow } from '../users/player.mapper.js';
import { eventColumns, toEventSummary, type EventRow } from './event.mapper.js';
import { attendedBy, shownTo, UPCOMING } from './events.sql.js';

type DetailRow = EventRow &
  Pick<EventDetail, 'waitingCount' | 'waitingPlace' | 'laterDates'> & { organizer: PlayerRow | null };

export function assertScheduled({ status }: EventSummary): void {
  if (status === 'cancelled') throw new Refusal(409, 'event_cancelled', 'This event was cancelled');
  if (status === 'finished') throw new Refusal(409, 'event_finished', 'This event has finished');
}

/** Reads events, and locks them for the services that write. */
@Injectable()
export class EventsService {
  constructor(
    private readonly db: Db,
    private readonly paging: Paging,
    private readonly players: PlayerMapper,
  ) {}

  /** The visible upcoming events that meet a condition on `events e`, soonest first. */
  upcomingWhere(viewerId: string, which: Sql, query: PageQuery): Promise<Page<EventSummary>> {
    return this.page(viewerId, sql`${UPCOMING} AND (${which})`, query);
  }

  /** A cancelled event stays here until its end, so that nobody turns up for it. */
  mine(viewerId: string, list: 'going' | 'hosting', query: PageQuery): Promise<Page<EventSummary>> {
    const which = list === 'going' ? attendedBy(viewerId) : sql`e.organizer_user_id = ${viewerId}`;
    return this.page(viewerId, sql`${which} AND e.ends_at > now()`, query);
  }

  async read(viewerId: string, id: string): Promise<EventDetail> {
    const row = await this.db.row<DetailRow>(sql`
      SELECT event.*, ${playerOf('event."organizerUserId"')} AS organizer,
        cardinality(line) AS "waitingCount", array_position(line, ${viewerId}) AS "waitingPlace",
        (SELECT count(*)::int FROM events e
          WHERE e.series_id = event."seriesId" AND e.starts_at > event."startsAt" AND ${UPCOMING}) AS "laterDates"
      FROM (SELECT ${eventColumns(viewerId)} FROM events e WHERE e.id = ${id} AND ${shownTo(viewerId)}) event,
        (SELECT coalesce(array_agg(user_id ORDER BY turn), '{}') AS line FROM event_participants
          WHERE event_id = ${id} AND attendance = 'waiting') waiting`);
    if (!row) throw notFound('event');
    const { waitingCount, waitingPlace, laterDates } = row;
    const organizer = row.organizer && this.players.toSummary(row.organizer);
    return { ...toEventSummary(row), organizer, waitingCount, waitingPlace, laterDates };
  }

  /** Every change to an event or its seats takes this lock first. Answers the ids of the events that it locked. */
  async lockWhere(which: Sql): Promise<string[]> {
    const locked = await this.db.rows<{ id: string }>(
      sql`SELECT id FROM events e WHERE ${which} ORDER BY id FOR NO KEY UPDATE`,
    );
    return locked.map(({ id }) => id);
  }

  /** Reads an event that nobody else can change until the transaction ends. */
  async hold(viewerId: string, id: string): Promise<EventDetail> {
    await this.lockWhere(sql`e.id = ${id}`);
    return this.read(viewerId, id);
  }

  async holdOwn(viewerId: string, id: string): Promise<EventDetail> {
    const event = await this.hold(viewerId, id);
    if (event.organizerUserId !== viewerId) throw forbidden('Only its organiser can change this event');
    return event;
  }

  private page(viewerId: string, which: Sql, query: PageQuery): Promise<Page<EventSummary>> {
    const rows = sql`SELECT ${eventColumns(viewerId)} FROM events e WHERE ${which} AND ${shownTo(viewerId)}`;
    return this.paging.orderedBy(['startsAt', 'id'], 'ASC', {
      list: 'events',
      query,
      rows,
      toItem: toEventSummary,
    });
  }
}
