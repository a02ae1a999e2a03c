import {
  metresBetween,
  type Listing,
  type ListingsQuery,
  type NearbyPage,
  type OriginQuery,
  type Page,
  type PageQuery,
} from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { raw } from 'sql-template-tag';
import { originOf, type Viewer } from '../accounts/caller.js';
import { Db } from '../common/db.service.js';
import { Nearest } from '../common/nearest.service.js';
import { Paging } from '../common/paging.service.js';
import { notFound } from '../common/refusal.js';
import { allOf } from '../common/sql.js';
import { CELL_SLACK_M } from '../users/home-area.js';
import { visibleTo } from '../users/visibility.js';
import { ON_SALE } from './entities/listing.entity.js';
import { LISTING_COLUMNS, ListingMapper, listingOpenTo, type ListingRow } from './listing.mapper.js';

/** Reads listings. */
@Injectable()
export class MarketService {
  constructor(
    private readonly db: Db,
    private readonly nearest: Nearest,
    private readonly paging: Paging,
    private readonly mapper: ListingMapper,
  ) {}

  browse(viewer: Viewer, query: ListingsQuery): Promise<NearbyPage<Listing>> {
    const { category } = query;
    const wanted = allOf(
      raw(ON_SALE),
      category && sql`l.category = ${category}`,
      visibleTo(viewer.id, 'l.seller_id'),
    );
    return this.nearest.page<ListingRow, Listing>({
      list: 'market',
      query,
      origin: originOf(viewer, query),
      slackMetres: CELL_SLACK_M,
      rows: sql`SELECT ${LISTING_COLUMNS}, l.spot FROM listings l WHERE ${wanted}`,
      toItem: (row) => this.mapper.toListing(row, row.metres),
    });
  }

  mine(viewer: Viewer, query: PageQuery): Promise<Page<Listing>> {
    return this.paging.newestFirst<ListingRow, Listing>({
      list: 'my-listings',
      query,
      rows: sql`SELECT ${LISTING_COLUMNS} FROM listings l WHERE l.seller_id = ${viewer.id} AND l.deleted_at IS NULL`,
      toItem: (row) => this.mapper.toListing(row, metresBetween(viewer.home, row)),
    });
  }

  async read(viewer: Viewer, id: string, query: OriginQuery = {}): Promise<Listing> {
    const row = await this.db.row<ListingRow>(
      sql`SELECT ${LISTING_COLUMNS} FROM listings l WHERE l.id = ${id} AND ${listingOpenTo(viewer.id)}`,
    );
    if (!row) throw notFound('listing');
    return this.mapper.toListing(row, metresBetween(originOf(viewer, query), row));
  }
}
