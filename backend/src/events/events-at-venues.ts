import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Any } from 'typeorm';
import { Db } from '../common/db.service.js';
import type { VenueEntity } from '../venues/entities/venue.entity.js';
import { VenueUser } from '../venues/venue-user.js';
import { EventEntity } from './entities/event.entity.js';
import { EventEnding } from './event-ending.service.js';
import { EventNews } from './event-news.service.js';
import { EventsService } from './events.service.js';
import { UPCOMING } from './events.sql.js';
import { onNewClock, placed } from './schedule.js';

@Injectable()
export class EventsAtVenues extends VenueUser {
  constructor(
    private readonly db: Db,
    private readonly events: EventsService,
    private readonly ending: EventEnding,
    private readonly news: EventNews,
  ) {
    super();
  }

  usesOf(venueId: string): Sql {
    return sql`SELECT organizer_user_id AS user_id FROM events WHERE venue_id = ${venueId} AND deleted_at IS NULL`;
  }

  override async onVenueMoved(venue: VenueEntity, before: VenueEntity): Promise<void> {
    const ids = await this.events.lockWhere(sql`e.venue_id = ${venue.id} AND ${UPCOMING}`);
    for (const event of await this.db.orm.findBy(EventEntity, { id: Any(ids) })) {
      const times = onNewClock(event, before.timeZone, venue.timeZone);
      await this.db.orm.update(EventEntity, event.id, placed(times, venue));
    }
    await this.news.changed(ids);
  }

  override onVenueRemoved(venueId: string): Promise<void> {
    return this.ending.deleteWhere(sql`e.venue_id = ${venueId}`, 'moderator');
  }
}
