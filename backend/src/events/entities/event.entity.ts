import type { EventStatus, GameType } from '@cuetown/contract';
import { Check, Column, Entity, Index } from 'typeorm';
import { BusinessEntity } from '../../businesses/entities/business.entity.js';
import { Created, InstantColumn, Reference, SpotColumn } from '../../common/columns.js';
import { User } from '../../users/entities/user.entity.js';
import { VenueEntity } from '../../venues/entities/venue.entity.js';

@Entity('events')
@Index(['venueId', 'startsAt'])
@Check('ends_at > starts_at')
@Check('participant_count BETWEEN 0 AND coalesce(capacity, participant_count)')
export class EventEntity extends Created {
  @Index() @Reference(() => User, { nullable: true }) organizerUserId!: string | null;
  @Index() @Reference(() => BusinessEntity, { nullable: true }) businessId!: string | null;
  @Column('text') title!: string;
  @Column('text') gameType!: GameType;
  @InstantColumn() startsAt!: Date;
  @InstantColumn() endsAt!: Date;
  @Reference(() => VenueEntity) venueId!: string;
  /** The venue's point, copied here for the index. */
  @SpotColumn() spot!: number[];
  @Column('int', { nullable: true }) capacity!: number | null;
  @Column('text', { default: '' }) entryNote!: string;
  @Column('text', { default: '' }) description!: string;
  @Column('text', { default: 'scheduled' }) status!: EventStatus;
  @Column('int', { default: 0 }) participantCount!: number;
  @InstantColumn({ nullable: true }) deletedAt!: Date | null;
}
