import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { OwnContent } from '../common/contributions/own-content.js';
import { Db } from '../common/db.service.js';

@Injectable()
export class OwnPractice extends OwnContent {
  readonly kind = 'practice';

  constructor(private readonly db: Db) {
    super();
  }

  rows(userId: string): Sql {
    return sql`
      SELECT id, created_at AS "createdAt", drill_note AS text, NULL::jsonb AS photo, id AS "opensId",
        date::text AS date
      FROM practice_sessions WHERE user_id = ${userId}`;
  }

  async remove(userId: string, ids: string[]): Promise<void> {
    await this.db.rows(sql`DELETE FROM practice_sessions WHERE user_id = ${userId} AND id = ANY(${ids})`);
  }
}
