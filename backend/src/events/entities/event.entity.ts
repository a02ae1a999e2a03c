import type { EventStatus, GameType } from '@cuetown/contract';
import { Check, Column, Entity, Index } from 'typeorm';
import { BusinessEntity } from '../../businesses/entities/business.entity.js';
import { Created, InstantColumn, Reference, SpotColumn } from '../../common/columns.js';
import { User } from '../../users/entities/user.entity.js';
import { VenueEntity } from '../../venues/entities/venue.entity.js';

@Entity('events')
@Index(['venueId', 'endsAt'])
@Index(['organizerUserId', 'endsAt'])
@Index(['businessId', 'endsAt'])
@Index('events_nearby', { synchronize: false })
@Check('ends_at > starts_at')
@Check('participant_count BETWEEN 0 AND coalesce(capacity, participant_count)')
export class EventEntity extends Created {
  @Reference(() => User, { nullable: true }) organizerUserId!: string | null;
  @Reference(() => BusinessEntity, { nullable: true }) businessId!: string | null;
  @Column('text') title!: string;
  @Column('text') gameType!: GameType;
  @InstantColumn() startsAt!: Date;
  @Index({ where: `status = 'scheduled'` }) @InstantColumn() endsAt!: Date;
  @Reference(() => VenueEntity) venueId!: string;
  /** The venue's point and the event's days there, which `placed` works out for the index. */
  @SpotColumn() spot!: number[];
  @Column('date') firstDay!: string;
  @Column('date') lastDay!: string;
  @Column('int', { nullable: true }) capacity!: number | null;
  @Column('text', { default: '' }) entryNote!: string;
  @Column('text', { default: '' }) description!: string;
  @Column('text', { default: 'scheduled' }) status!: EventStatus;
  @Column('int', { default: 0 }) participantCount!: number;
  @Index({ where: 'series_id IS NOT NULL' }) @Column('uuid', { nullable: true }) seriesId!: string | null;
  @Index({ where: 'deleted_at IS NOT NULL' }) @InstantColumn({ nullable: true }) deletedAt!: Date | null;
}
