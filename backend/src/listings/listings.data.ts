import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { PersonalData } from '../common/contributions/personal-data.js';
import { Db } from '../common/db.service.js';
import { archivePath } from '../media/media.data.js';
import { LISTING_SUMMARY_COLUMNS, type ListingSummaryRow } from './listing.mapper.js';

@Injectable()
export class ListingsData extends PersonalData {
  readonly tables = ['listings'];

  constructor(private readonly db: Db) {
    super();
  }

  async export(userId: string) {
    const rows = await this.db.rows<ListingSummaryRow>(sql`
      SELECT ${LISTING_SUMMARY_COLUMNS}, l.category, l.condition, l.description, l.created_at AS "createdAt"
      FROM listings l WHERE l.seller_id = ${userId} AND l.deleted_at IS NULL ORDER BY l.created_at`);
    return { listings: rows.map((row) => ({ ...row, photos: row.photos.map(archivePath) })) };
  }

  erase(userId: string, limit: number): Promise<number> {
    return this.db.deleteSome('listings', sql`seller_id = ${userId}`, limit);
  }
}
