import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { OwnContent } from '../common/contributions/own-content.js';
import { VenueEditing } from './venue-editing.service.js';

@Injectable()
export class VenuesContent extends OwnContent {
  readonly kind = 'venue';

  constructor(private readonly editing: VenueEditing) {
    super();
  }

  rows(userId: string): Sql {
    return sql`
      SELECT id, created_at AS "createdAt", name AS text, NULL::jsonb AS photo, id AS "opensId"
      FROM venues WHERE created_by = ${userId}`;
  }

  remove(userId: string, ids: string[]): Promise<void> {
    return this.editing.remove(userId, ids);
  }
}
