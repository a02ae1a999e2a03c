import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { PersonalData } from '../common/contributions/personal-data.js';
import { Db } from '../common/db.service.js';
import { BusinessesService } from './businesses.service.js';

@Injectable()
export class BusinessesData extends PersonalData {
  readonly tables = ['businesses'];

  constructor(
    private readonly db: Db,
    private readonly businesses: BusinessesService,
  ) {
    super();
  }

  async export(userId: string) {
    return {
      businesses: await this.db.rows(sql`
        SELECT b.name, b.category, b.description, v.name AS venue, b.contact_note AS "contactNote",
          b.created_at AS "createdAt"
        FROM businesses b LEFT JOIN venues v ON v.id = b.venue_id WHERE b.owner_id = ${userId} ORDER BY b.created_at`),
    };
  }

  /** One at a time, since each takes its updates along. */
  erase(userId: string): Promise<number> {
    return this.businesses.discard(sql`id = (SELECT id FROM businesses WHERE owner_id = ${userId} LIMIT 1)`);
  }
}
