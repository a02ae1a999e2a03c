import type { GeoPoint } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { IsNull, Not } from 'typeorm';
import { Db } from '../common/db.service.js';
import { toSpot } from '../common/spots.js';
import { AreaFollower } from '../users/home-area.js';
import type { VenueEntity } from '../venues/entities/venue.entity.js';
import { VenueUser } from '../venues/venue-user.js';
import { PostEntity } from './entities/post.entity.js';
import { cellOf } from './feed-grid.js';

/** The columns of a post that is shown near this venue, or near this player's area centre. */
export const shownNear = (place: GeoPoint & { id: string }) => ({
  lat: place.lat,
  lon: place.lon,
  spot: toSpot(place, place.id),
  cell: cellOf(place),
});

@Injectable()
export class PostsAtHome extends AreaFollower {
  constructor(private readonly db: Db) {
    super();
  }

  async onAreaMoved(authorId: string, centre: GeoPoint): Promise<void> {
    const atHome = { authorId, cell: Not(IsNull()), venueId: IsNull() };
    await this.db.orm.update(PostEntity, atHome, shownNear({ ...centre, id: authorId }));
  }
}

@Injectable()
export class PostsAtVenues extends VenueUser {
  constructor(private readonly db: Db) {
    super();
  }

  /** It is the business that uses a venue, and its old updates keep none in place. */
  usesOf(): Sql {
    return sql`SELECT NULL::uuid AS user_id WHERE FALSE`;
  }

  override async onVenueMoved(venue: VenueEntity): Promise<void> {
    await this.db.orm.update(PostEntity, { venueId: venue.id }, shownNear(venue));
  }
}
