import type { CreateListingDto, EditListingDto, GeoPoint, Listing } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { Viewer } from '../accounts/caller.js';
import { Contributions } from '../common/contributions/contributions.service.js';
import { Db } from '../common/db.service.js';
import { tooLateToUndo, undoable } from '../common/deletion.js';
import { forbidden, notFound } from '../common/refusal.js';
import { Secrets } from '../common/secrets.service.js';
import { toSpot } from '../common/spots.js';
import { Attachments } from '../media/attachments.service.js';
import { AreaFollower } from '../users/home-area.js';
import { ProfileService } from '../users/profile.service.js';
import { ListingEntity } from './entities/listing.entity.js';
import { ListingListener } from './listing-listener.js';
import { listingOpenTo } from './listing.mapper.js';
import { MarketService } from './market.service.js';

const placeColumns = (id: string, centre: GeoPoint) => ({ ...centre, spot: toSpot(centre, id) });

/** Writes listings. */
@Injectable()
export class ListingsService extends AreaFollower {
  constructor(
    private readonly db: Db,
    private readonly secrets: Secrets,
    private readonly attachments: Attachments,
    private readonly profiles: ProfileService,
    private readonly market: MarketService,
    private readonly contributions: Contributions,
  ) {
    super();
  }

  create(seller: Viewer, { clientId, photos, ...fields }: CreateListingDto): Promise<Listing> {
    const id = this.secrets.creationId(seller.id, clientId && `listing:${clientId}`);
    return this.db.transaction(async () => {
      const { centre } = await this.profiles.holdArea(seller.id);
      const listing = { ...fields, id, sellerId: seller.id, ...placeColumns(id, centre) };
      const isNew = await this.db.insertOnce(ListingEntity, listing);
      if (isNew && photos) await this.setPhotos(seller.id, id, photos);
      return this.market.read(seller, id);
    });
  }

  edit(seller: Viewer, id: string, { photos, ...fields }: EditListingDto): Promise<Listing> {
    return this.db.transaction(async () => {
      await this.holdOwn(seller.id, id);
      // Naming the seller keeps the update from being empty, which TypeORM refuses.
      await this.db.orm.update(ListingEntity, id, { ...fields, sellerId: seller.id });
      if (photos) await this.setPhotos(seller.id, id, photos);
      await this.notifyListeners([id]);
      return this.market.read(seller, id);
    });
  }

  delete(sellerId: string, id: string): Promise<void> {
    return this.db.transaction(async () => {
      await this.holdOwn(sellerId, id);
      await this.hide([id]);
    });
  }

  /** Deletes listings, whoever's they are. A sweep erases them later. */
  async hide(ids: string[]): Promise<void> {
    await this.db.rows(
      sql`UPDATE listings SET deleted_at = now() WHERE id = ANY(${ids}) AND deleted_at IS NULL`,
    );
    await this.attachments.hide(ids);
    await this.notifyListeners(ids);
  }

  restore(sellerId: string, ids: string[]): Promise<void> {
    return this.db.transaction(async () => {
      const restored = await this.db.rows<Pick<ListingEntity, 'id' | 'photos'>>(sql`
        UPDATE listings SET deleted_at = NULL
        WHERE id = ANY(${ids}) AND seller_id = ${sellerId} AND NOT taken_down AND ${undoable('deleted_at')}
        RETURNING id, photos`);
      if (restored.length === 0) throw tooLateToUndo();
      await this.attachments.restore(restored.flatMap(({ photos }) => photos));
      await this.notifyListeners(restored.map(({ id }) => id));
    });
  }

  async onAreaMoved(sellerId: string, centre: GeoPoint): Promise<void> {
    const listings = await this.db.orm.find(ListingEntity, { select: { id: true }, where: { sellerId } });
    for (const { id } of listings) await this.db.orm.update(ListingEntity, id, placeColumns(id, centre));
  }

  private async notifyListeners(listingIds: string[]): Promise<void> {
    for (const listener of this.contributions.of(ListingListener))
      await listener.onListingsChanged(listingIds);
  }

  private async holdOwn(viewerId: string, id: string): Promise<void> {
    const listing = await this.db.row<{ isMine: boolean }>(sql`
      SELECT l.seller_id = ${viewerId} AS "isMine" FROM listings l
      WHERE l.id = ${id} AND ${listingOpenTo(viewerId)} FOR NO KEY UPDATE`);
    if (!listing) throw notFound('listing');
    if (!listing.isMine) throw forbidden('Only the seller can change a listing');
  }

  private async setPhotos(ownerId: string, id: string, urls: string[]): Promise<void> {
    const photos = await this.attachments.set({ ownerId, to: id, urls, field: 'photos' });
    await this.db.orm.update(ListingEntity, id, { photos });
  }
}
