import type { Page, PageQuery, PlayerSummary, VenueDetail } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Db } from '../common/db.service.js';
import { Paging } from '../common/paging.service.js';
import { PlayerMapper, type PlayerRow } from '../users/player.mapper.js';
import { VenueRegular } from './entities/venue-regular.entity.js';
import { VenuesService } from './venues.service.js';
import { regularsOf } from './venues.sql.js';

@Injectable()
export class RegularsService {
  constructor(
    private readonly db: Db,
    private readonly paging: Paging,
    private readonly players: PlayerMapper,
    private readonly venues: VenuesService,
  ) {}

  async list(viewerId: string, venueId: string, query: PageQuery): Promise<Page<PlayerSummary>> {
    await this.venues.find(venueId);
    return this.paging.newestFirst({
      list: 'regulars',
      query,
      rows: regularsOf(venueId, viewerId),
      toItem: (row: PlayerRow & { createdAt: Date }) => this.players.toSummary(row),
    });
  }

  async join(userId: string, venueId: string): Promise<VenueDetail> {
    await this.db.rows(sql`
      INSERT INTO venue_regulars (user_id, venue_id) SELECT ${userId}, id FROM venues WHERE id = ${venueId} FOR KEY SHARE
      ON CONFLICT DO NOTHING`);
    return this.venues.detail(userId, venueId);
  }

  async leave(userId: string, venueId: string): Promise<VenueDetail> {
    await this.db.orm.delete(VenueRegular, { userId, venueId });
    return this.venues.detail(userId, venueId);
  }
}
