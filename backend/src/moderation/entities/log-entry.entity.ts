import type { ReportTargetKind } from '@cuetown/contract';
import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { Account } from '../../accounts/entities/account.entity.js';
import { InstantColumn, Reference } from '../../common/columns.js';
import { VenueEntity } from '../../venues/entities/venue.entity.js';
import { ReportEntity } from './report.entity.js';

export type ModeratorAction = 'dismiss' | 'remove' | 'suspend' | 'reinstate' | 'delete' | 'correct' | 'move';

/** What a moderator did. It holds references and no text, so it says nothing of an account that has been purged. */
@Entity('moderation_log')
@Index(['accountId', 'id'])
export class LogEntry {
  @PrimaryGeneratedColumn('identity') id!: number;
  @InstantColumn({ default: () => 'now()' }) createdAt!: Date;
  @Index() @Reference(() => Account, { nullable: true }) moderatorId!: string | null;
  @Column('text') action!: ModeratorAction;
  @Column('text') targetKind!: ReportTargetKind;
  /** The account acted on, or the author of the thing acted on. */
  @Reference(() => Account, { nullable: true }) accountId!: string | null;
  @Index() @Reference(() => VenueEntity, { nullable: true }) venueId!: string | null;
  @Index() @Reference(() => ReportEntity, { nullable: true }) reportId!: string | null;
}
