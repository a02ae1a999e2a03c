import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Db } from '../common/db.service.js';
import { ListingListener } from '../listings/listing-listener.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { noBlockBetween } from '../users/visibility.js';

/** Updates each conversation that shows a changed listing, and emits `conversation:update` to its buyer. */
@Injectable()
export class ChatListingListener extends ListingListener {
  constructor(
    private readonly db: Db,
    private readonly realtime: RealtimeGateway,
  ) {
    super();
  }

  async onListingsChanged(listingIds: string[]): Promise<void> {
    await this.copyTitles(listingIds);
    // `conversations.seller_id` is indexed, and `listing_id` is not.
    const conversations = await this.db.rows<{ id: string; buyerId: string }>(sql`
      SELECT c.id, CASE WHEN c.first_id = c.seller_id THEN c.second_id ELSE c.first_id END AS "buyerId"
      FROM listings l JOIN conversations c ON c.seller_id = l.seller_id AND c.listing_id = l.id
      WHERE l.id = ANY(${listingIds}) AND c.first_id IS NOT NULL AND c.second_id IS NOT NULL
        AND ${noBlockBetween('c.first_id', 'c.second_id')}`);
    for (const { id, buyerId } of conversations) this.realtime.emit([buyerId], 'conversation:update', { id });
  }

  /** `listing_title` is shown once the listing is unavailable, so it holds the last title that the buyer could see. */
  private async copyTitles(listingIds: string[]): Promise<void> {
    await this.db.rows(sql`
      UPDATE conversations c SET listing_title = l.title FROM listings l
      WHERE l.id = ANY(${listingIds}) AND c.seller_id = l.seller_id AND c.listing_id = l.id
        AND c.listing_title <> l.title AND l.status <> 'removed'
        AND ${noBlockBetween('c.first_id', 'c.second_id')}`);
  }
}
