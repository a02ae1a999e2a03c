import type { GameType } from '@cuetown/contract';
import { Column, Entity, Index } from 'typeorm';
import { Created, Reference } from '../../common/columns.js';
import { User } from '../../users/entities/user.entity.js';
import { VenueEntity } from '../../venues/entities/venue.entity.js';

@Entity('teams')
@Index('teams_by_name', { synchronize: false })
export class TeamEntity extends Created {
  @Column('text') name!: string;
  /** The name as `foldText` gives it, for search and uniqueness. */
  @Index({ unique: true }) @Column('text') nameKey!: string;
  @Column('text', { array: true, default: '{}' }) gameTypes!: GameType[];
  /** Members' roles are read from this one column, so a team cannot have two captains, or none. */
  @Index() @Reference(() => User) captainId!: string;
  @Index() @Reference(() => VenueEntity, { nullable: true }) homeVenueId!: string | null;
  @Column('text', { default: '' }) description!: string;
}
