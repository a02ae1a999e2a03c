import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { OwnContent } from '../common/contributions/own-content.js';
import { EventEnding } from './event-ending.service.js';

@Injectable()
export class EventsContent extends OwnContent {
  readonly kind = 'event';

  constructor(private readonly ending: EventEnding) {
    super();
  }

  rows(userId: string): Sql {
    return sql`
      SELECT id, created_at AS "createdAt", title AS text, NULL::jsonb AS photo, id AS "opensId", first_day::text AS date
      FROM events WHERE organizer_user_id = ${userId} AND deleted_at IS NULL`;
  }

  remove(userId: string, ids: string[]): Promise<void> {
    return this.ending.deleteWhere(sql`e.organizer_user_id = ${userId} AND e.id = ANY(${ids})`, 'organiser');
  }
}
