import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Reportable, type Evidence } from '../common/contributions/reportable.js';
import { Db } from '../common/db.service.js';
import { EventEnding } from './event-ending.service.js';
import { PUBLISHED } from './events.sql.js';

@Injectable()
export class EventsReportable extends Reportable {
  readonly kind = 'event';

  constructor(
    private readonly db: Db,
    private readonly ending: EventEnding,
  ) {
    super();
  }

  async evidence(id: string): Promise<Evidence | undefined> {
    const event = await this.db.row<Pick<Evidence, 'authorId' | 'text'>>(sql`
      SELECT e.organizer_user_id AS "authorId", concat_ws(chr(10), e.title, v.name || ', ' || e.first_day,
        nullif(e.entry_note, ''), nullif(e.description, '')) AS text
      FROM events e JOIN venues v ON v.id = e.venue_id WHERE e.id = ${id} AND ${PUBLISHED}`);
    return event && { ...event, mediaIds: [], context: [] };
  }

  takeDown(id: string): Promise<void> {
    return this.ending.deleteWhere(sql`e.id = ${id}`, 'moderator');
  }
}
