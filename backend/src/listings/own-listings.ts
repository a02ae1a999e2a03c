import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { OwnContent } from '../common/contributions/own-content.js';
import { ListingsService } from './listings.service.js';

@Injectable()
export class OwnListings extends OwnContent {
  readonly kind = 'listing';

  constructor(private readonly listings: ListingsService) {
    super();
  }

  rows(userId: string): Sql {
    return sql`
      SELECT id, created_at AS "createdAt", title AS text, photos -> 0 AS photo, id AS "opensId"
      FROM listings WHERE seller_id = ${userId} AND deleted_at IS NULL`;
  }

  remove(_: string, ids: string[]): Promise<void> {
    return this.listings.hide(ids);
  }

  override restore(userId: string, ids: string[]): Promise<void> {
    return this.listings.restore(userId, ids);
  }
}
