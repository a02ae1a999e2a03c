import type { Listing, ListingSummary } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { MediaLinks } from '../media/media-links.service.js';
import { toDistanceKm } from '../users/home-area.js';
import { PlayerMapper, playerOf, type PlayerRow } from '../users/player.mapper.js';
import { visibleTo } from '../users/visibility.js';
import type { ListingEntity } from './entities/listing.entity.js';

export type ListingSummaryRow = Pick<
  ListingEntity,
  'id' | 'title' | 'priceMinor' | 'currency' | 'status' | 'photos'
>;

export type ListingRow = Omit<ListingEntity, 'sellerId' | 'spot' | 'deletedAt' | 'takenDown'> & {
  seller: PlayerRow;
};

/** The columns of a `ListingSummaryRow`, from `listings l`. */
export const LISTING_SUMMARY_COLUMNS = sql`l.id, l.title, l.price_minor::float8 AS "priceMinor", l.currency, l.status, l.photos`;

/** The columns of a `ListingRow`, from `listings l`. */
export const LISTING_COLUMNS = sql`${LISTING_SUMMARY_COLUMNS}, l.category, l.condition, l.description, l.lat, l.lon,
  l.created_at AS "createdAt", ${playerOf('l.seller_id')} AS seller`;

/** The viewer can open this row of `listings l`. A sold listing still opens; a removed one only for its seller. */
export const listingOpenTo = (viewerId: string): Sql => sql`
  l.deleted_at IS NULL AND (l.status <> 'removed' OR l.seller_id = ${viewerId}) AND ${visibleTo(viewerId, 'l.seller_id')}`;

@Injectable()
export class ListingMapper {
  constructor(
    private readonly links: MediaLinks,
    private readonly players: PlayerMapper,
  ) {}

  toSummary({ id, title, priceMinor, currency, status, photos: [cover] }: ListingSummaryRow): ListingSummary {
    const thumbnailUrl = cover ? this.links.toMedia(cover).thumbnailUrl : null;
    return { id, title, priceMinor, currency, status, thumbnailUrl };
  }

  toListing(row: ListingRow, metres: number): Listing {
    const { seller, category, condition, description } = row;
    return {
      sellerId: seller.id,
      seller: this.players.toSummary(seller),
      category,
      condition,
      description,
      photos: row.photos.map((photo) => this.links.toMedia(photo)),
      distanceKm: toDistanceKm(metres),
      createdAt: row.createdAt.toISOString(),
      ...this.toSummary(row),
    };
  }
}
