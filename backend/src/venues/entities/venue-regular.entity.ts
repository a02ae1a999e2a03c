import { Entity, Index } from 'typeorm';
import { InstantColumn, Reference } from '../../common/columns.js';
import { User } from '../../users/entities/user.entity.js';
import { VenueEntity } from './venue.entity.js';

/** A player who said "I play here". */
@Entity('venue_regulars')
@Index(['venueId', 'createdAt', 'userId'])
export class VenueRegular {
  @Reference(() => User, { primary: true }) userId!: string;
  @Reference(() => VenueEntity, { primary: true }) venueId!: string;
  @InstantColumn({ default: () => 'now()' }) createdAt!: Date;
}
