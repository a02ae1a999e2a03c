import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { OwnContent } from '../common/contributions/own-content.js';
import { Db } from '../common/db.service.js';

/** `venue_regulars` has a composite key. The venue's id cannot serve, as the app removes deleted ids from its lists. */
const ITEM_ID = sql`md5(user_id::text || venue_id::text)::uuid`;

/** The venues where a user turned on "I play here". */
@Injectable()
export class RegularsContent extends OwnContent {
  readonly kind = 'regular';

  constructor(private readonly db: Db) {
    super();
  }

  rows(userId: string): Sql {
    return sql`
      SELECT ${ITEM_ID} AS id, r.created_at AS "createdAt", v.name AS text, NULL::jsonb AS photo, v.id AS "opensId"
      FROM venue_regulars r JOIN venues v ON v.id = r.venue_id WHERE r.user_id = ${userId}`;
  }

  async remove(userId: string, ids: string[]): Promise<void> {
    await this.db.rows(
      sql`DELETE FROM venue_regulars WHERE user_id = ${userId} AND ${ITEM_ID} = ANY(${ids})`,
    );
  }
}
