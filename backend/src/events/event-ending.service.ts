import type { CancelEventDto, EventDetail } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { BusinessContent } from '../businesses/business-content.js';
import { Db } from '../common/db.service.js';
import { NoticesService } from '../notifications/notices.service.js';
import { EventNews, type ChangedBy } from './event-news.service.js';
import { assertScheduled, EventsService } from './events.service.js';
import { UPCOMING } from './events.sql.js';

/** Cancels and deletes events. */
@Injectable()
export class EventEnding extends BusinessContent {
  constructor(
    private readonly db: Db,
    private readonly notices: NoticesService,
    private readonly events: EventsService,
    private readonly news: EventNews,
  ) {
    super();
  }

  /** Cancelling again tells nobody twice. */
  cancel(organiserId: string, id: string, { scope }: CancelEventDto): Promise<EventDetail> {
    return this.db.transaction(async () => {
      // One statement locks the series in id order. Locking `id` before the later dates could deadlock.
      if (scope === 'fromThisDate')
        await this.events.lockWhere(sql`e.series_id = (SELECT series_id FROM events WHERE id = ${id})`);
      const event = await this.events.holdOwn(organiserId, id);
      if (event.status !== 'cancelled') assertScheduled(event);
      const later = sql`e.series_id = ${event.seriesId} AND e.starts_at > ${event.startsAt}`;
      await this.cancelWhere(
        scope === 'fromThisDate' ? sql`(e.id = ${id} OR ${later})` : sql`e.id = ${id}`,
        'organiser',
      );
      return this.events.read(organiserId, id);
    });
  }

  delete(organiserId: string, id: string): Promise<void> {
    return this.db.transaction(async () => {
      await this.events.holdOwn(organiserId, id);
      await this.deleteWhere(sql`e.id = ${id}`, 'organiser');
    });
  }

  onBusinessDeleted(businessId: string): Promise<void> {
    return this.cancelWhere(sql`e.business_id = ${businessId}`, 'organiser');
  }

  /** Cancels those of the matching events that are upcoming, and tells their players. Runs in a transaction. */
  async cancelWhere(which: Sql, by: ChangedBy): Promise<void> {
    const ids = await this.events.lockWhere(sql`${which} AND ${UPCOMING}`);
    await this.db.rows(sql`UPDATE events SET status = 'cancelled' WHERE id = ANY(${ids})`);
    await this.news.cancelled(ids, by);
  }

  /** Hides the matching events for the sweep to erase. Of their notices only a cancellation stays. Runs in a transaction. */
  async deleteWhere(which: Sql, by: ChangedBy): Promise<void> {
    const ids = await this.events.lockWhere(sql`${which} AND e.deleted_at IS NULL`);
    const upcomingIds = await this.events.lockWhere(sql`e.id = ANY(${ids}) AND ${UPCOMING}`);
    // A second UPDATE of a row would recheck its foreign keys, and so lock the venue after the event.
    await this.db.rows(sql`
      UPDATE events SET deleted_at = now(), status = CASE WHEN id = ANY(${upcomingIds}) THEN 'cancelled' ELSE status END
      WHERE id = ANY(${ids})`);
    await this.news.cancelled(upcomingIds, by);
    await this.notices.withdrawExceptKind(ids, 'eventCancelled');
  }
}
