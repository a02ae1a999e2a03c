import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { PersonalData } from '../common/contributions/personal-data.js';
import { Db } from '../common/db.service.js';
import { VENUE_COLUMNS } from './venues.sql.js';

@Injectable()
export class VenuesData extends PersonalData {
  readonly tables = ['venues', 'venue_regulars'];

  constructor(private readonly db: Db) {
    super();
  }

  async export(userId: string) {
    return {
      venues: await this.db.rows(sql`
        SELECT ${VENUE_COLUMNS}, v.created_at AS "createdAt" FROM venues v WHERE v.created_by = ${userId} ORDER BY v.created_at`),
      'where-i-play': await this.db.rows(sql`
        SELECT v.name AS venue, v.address, r.created_at AS since
        FROM venue_regulars r JOIN venues v ON v.id = r.venue_id WHERE r.user_id = ${userId} ORDER BY r.created_at`),
    };
  }

  /** Venues are public places, so they stay, with no author. */
  async erase(userId: string, limit: number): Promise<number> {
    const disowned = await this.db.rows(sql`
      UPDATE venues SET created_by = NULL
      WHERE id IN (SELECT id FROM venues WHERE created_by = ${userId} LIMIT ${limit}) RETURNING 1`);
    return disowned.length + (await this.db.deleteSome('venue_regulars', sql`user_id = ${userId}`, limit));
  }
}
