import type { Business, BusinessesQuery, CreateBusinessDto, EditBusinessDto, Page } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Contributions } from '../common/contributions/contributions.service.js';
import { Db } from '../common/db.service.js';
import { Paging } from '../common/paging.service.js';
import { forbidden, notFound } from '../common/refusal.js';
import { Secrets } from '../common/secrets.service.js';
import { PlayerMapper, playerOf, type PlayerRow } from '../users/player.mapper.js';
import { notBlockedWith, notLeaving } from '../users/visibility.js';
import { holdLinkedVenue } from '../venues/linked-venue.js';
import { venueOf } from '../venues/venue-summary.sql.js';
import { VenueUser } from '../venues/venue-user.js';
import { BusinessContent } from './business-content.js';
import { BusinessEntity } from './entities/business.entity.js';

type BusinessRow = Omit<BusinessEntity, 'ownerId'> & Pick<Business, 'venue'> & { owner: PlayerRow | null };

const seenBy = (viewerId: string, which: Sql): Sql => sql`
  SELECT b.id, b.name, b.category, b.description, b.contact_note AS "contactNote", b.created_at AS "createdAt",
    b.venue_id AS "venueId", ${venueOf('b.venue_id')} AS venue,
    CASE WHEN ${notBlockedWith(viewerId, 'b.owner_id')} THEN ${playerOf('b.owner_id')} END AS owner
  FROM businesses b WHERE ${which} AND ${notLeaving('b.owner_id')}`;

@Injectable()
export class BusinessesService extends VenueUser {
  constructor(
    private readonly db: Db,
    private readonly paging: Paging,
    private readonly secrets: Secrets,
    private readonly players: PlayerMapper,
    private readonly contributions: Contributions,
  ) {
    super();
  }

  list(viewerId: string, query: BusinessesQuery): Promise<Page<Business>> {
    const which = query.venueId ? sql`b.venue_id = ${query.venueId}` : sql`b.owner_id = ${viewerId}`;
    return this.paging.newestFirst({
      list: 'businesses',
      query,
      rows: seenBy(viewerId, which),
      toItem: (row: BusinessRow) => this.toBusiness(row),
    });
  }

  async read(viewerId: string, id: string): Promise<Business> {
    const row = await this.db.row<BusinessRow>(seenBy(viewerId, sql`b.id = ${id}`));
    if (!row) throw notFound('business');
    return this.toBusiness(row);
  }

  create(ownerId: string, { clientId, ...details }: CreateBusinessDto): Promise<Business> {
    const id = this.secrets.creationId(ownerId, clientId);
    return this.db.transaction(async () => {
      await holdLinkedVenue(this.db, 'venueId', details.venueId);
      await this.db.insertOnce(BusinessEntity, { ...details, id, ownerId });
      return this.read(ownerId, id);
    });
  }

  edit(ownerId: string, id: string, changes: EditBusinessDto): Promise<Business> {
    return this.db.transaction(async () => {
      await holdLinkedVenue(this.db, 'venueId', changes.venueId);
      await this.holdOwn(ownerId, id);
      await this.db.orm.save(BusinessEntity, { ...changes, id });
      return this.read(ownerId, id);
    });
  }

  delete(ownerId: string, id: string): Promise<void> {
    return this.db.transaction(async () => {
      await this.readOwn(ownerId, id);
      await this.discard(sql`id = ${id}`);
    });
  }

  /** Refuses anyone but the owner. The business's deletion waits for the transaction, and so finds what it wrote. */
  async holdOwn(ownerId: string, id: string): Promise<Business> {
    await this.db.rows(sql`SELECT FROM businesses WHERE id = ${id} FOR KEY SHARE`);
    return this.readOwn(ownerId, id);
  }

  /** Deletes the matching businesses with what was made in their name, and says how many. Runs in a transaction. */
  async discard(which: Sql): Promise<number> {
    const held = await this.db.rows<{ id: string }>(
      sql`SELECT id FROM businesses WHERE ${which} ORDER BY id FOR UPDATE`,
    );
    for (const { id } of held) {
      for (const content of this.contributions.of(BusinessContent)) await content.onBusinessDeleted(id);
      await this.db.orm.delete(BusinessEntity, { id });
    }
    return held.length;
  }

  usesOf(venueId: string): Sql {
    return sql`SELECT owner_id AS user_id FROM businesses WHERE venue_id = ${venueId}`;
  }

  private async readOwn(ownerId: string, id: string): Promise<Business> {
    const business = await this.read(ownerId, id);
    if (business.ownerId !== ownerId) throw forbidden('Only its owner can act for this business');
    return business;
  }

  private toBusiness(row: BusinessRow): Business {
    const { id, name, category, description, venueId, venue, contactNote, owner } = row;
    return {
      id,
      ownerId: owner?.id ?? null,
      owner: owner && this.players.toSummary(owner),
      name,
      category,
      description,
      venueId,
      venue,
      contactNote,
      createdAt: row.createdAt.toISOString(),
    };
  }
}
