import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { OwnContent } from '../common/contributions/own-content.js';
import { BusinessesService } from './businesses.service.js';

@Injectable()
export class OwnBusinesses extends OwnContent {
  readonly kind = 'business';

  constructor(private readonly businesses: BusinessesService) {
    super();
  }

  rows(userId: string): Sql {
    return sql`
      SELECT id, created_at AS "createdAt", name AS text, NULL::jsonb AS photo, id AS "opensId"
      FROM businesses WHERE owner_id = ${userId}`;
  }

  async remove(userId: string, ids: string[]): Promise<void> {
    await this.businesses.discard(sql`owner_id = ${userId} AND id = ANY(${ids})`);
  }
}
