import type { Attendance } from '@cuetown/contract';
import { Column, Entity, Generated, Index } from 'typeorm';
import { InstantColumn, Reference } from '../../common/columns.js';
import { User } from '../../users/entities/user.entity.js';
import { EventEntity } from './event.entity.js';

@Entity('event_participants')
export class EventParticipant {
  @Reference(() => EventEntity, { primary: true }) eventId!: string;
  @Index() @Reference(() => User, { primary: true }) userId!: string;
  @Column('text') attendance!: Attendance;
  /** The order of arrival, which a clock cannot give for two in one millisecond. */
  @Column('bigint') @Generated('increment') turn!: string;
  @InstantColumn({ default: () => 'now()' }) joinedAt!: Date;
}
