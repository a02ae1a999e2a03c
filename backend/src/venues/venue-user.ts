import type { Sql } from 'sql-template-tag';
import type { VenueEntity } from './entities/venue.entity.js';

/** A feature whose things take place at venues. Its hooks run in the venue's transaction. */
export abstract class VenueUser {
  /** Selects a `user_id` (the organiser, captain or owner; null if there is none) for each thing that uses the venue. */
  abstract usesOf(venueId: string): Sql;

  /** The venue has a new point, and perhaps a new time zone. */
  onVenueMoved?(venue: VenueEntity, before: VenueEntity): Promise<void>;

  /** A moderator is about to remove the venue. */
  onVenueRemoved?(venueId: string): Promise<void>;
}
