import { isId, type AppLink, type EventStatus } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Db } from '../common/db.service.js';
import type { EventRow } from '../events/event.mapper.js';
import { CURRENT_STATUS, PUBLISHED } from '../events/events.sql.js';
import { formatLocalDateTime } from '../events/schedule.js';
import { VenueEntity } from '../venues/entities/venue.entity.js';
import { venueOf } from '../venues/venue-summary.sql.js';

interface LinkPreview {
  title: string;
  details: string[];
}

const STATUS_TEXTS: Record<EventStatus, string> = {
  scheduled: '',
  cancelled: 'This event was cancelled',
  finished: 'This event has finished',
};

/**
 * Reads the data that a link's web page shows without sign-in. The visitor may be a blocked user, so this is limited to
 * what no block hides: venues, and events that a business hosts.
 */
@Injectable()
export class LinkPreviewsService {
  constructor(private readonly db: Db) {}

  async findPreview({ name, value }: AppLink): Promise<LinkPreview | undefined> {
    if (!isId(value)) return undefined;
    if (name === 'venue') return this.findVenuePreview(value);
    if (name === 'event') return this.findBusinessEventPreview(value);
    return undefined;
  }

  private async findVenuePreview(id: string): Promise<LinkPreview | undefined> {
    const venue = await this.db.orm.findOneBy(VenueEntity, { id });
    if (!venue) return undefined;
    return { title: venue.name, details: [venue.address, venue.rateNote].filter(Boolean) };
  }

  private async findBusinessEventPreview(id: string): Promise<LinkPreview | undefined> {
    type PreviewRow = Pick<EventRow, 'title' | 'status' | 'startsAt' | 'entryNote' | 'venue'> & {
      businessName: string;
    };
    const event = await this.db.row<PreviewRow>(sql`
      SELECT e.title, ${CURRENT_STATUS} AS status, e.starts_at AS "startsAt", e.entry_note AS "entryNote",
        ${venueOf('e.venue_id')} AS venue, b.name AS "businessName"
      FROM events e JOIN businesses b ON b.id = e.business_id WHERE e.id = ${id} AND ${PUBLISHED}`);
    if (!event) return undefined;
    const { venue } = event;
    const details = [
      STATUS_TEXTS[event.status],
      formatLocalDateTime(event.startsAt, venue.timeZone),
      [venue.name, venue.address].filter(Boolean).join(', '),
      event.entryNote,
      `Hosted by ${event.businessName}`,
    ];
    return { title: event.title, details: details.filter(Boolean) };
  }
}
