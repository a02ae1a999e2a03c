import { writePrice } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Reportable, type Evidence } from '../common/contributions/reportable.js';
import { Db } from '../common/db.service.js';
import { notLeaving } from '../users/visibility.js';
import { ListingEntity } from './entities/listing.entity.js';
import { LISTING_COLUMNS, type ListingRow } from './listing.mapper.js';
import { ListingsService } from './listings.service.js';

@Injectable()
export class ReportableListings extends Reportable {
  readonly kind = 'listing';

  constructor(
    private readonly db: Db,
    private readonly listings: ListingsService,
  ) {
    super();
  }

  /** Its status does not matter, or a seller could dodge a report by marking it removed. */
  async evidence(id: string): Promise<Evidence | undefined> {
    const row = await this.db.row<ListingRow>(
      sql`SELECT ${LISTING_COLUMNS} FROM listings l WHERE l.id = ${id} AND l.deleted_at IS NULL AND ${notLeaving('l.seller_id')}`,
    );
    if (!row) return undefined;
    const price = `${writePrice(row.priceMinor, row.currency, '.')} ${row.currency}`;
    return {
      authorId: row.seller.id,
      text: [row.title, price, row.description].join('\n').trim(),
      mediaIds: row.photos.map((photo) => photo.id),
      context: [],
    };
  }

  async takeDown(id: string): Promise<void> {
    await this.db.orm.update(ListingEntity, id, { takenDown: true });
    await this.listings.hide([id]);
  }
}
