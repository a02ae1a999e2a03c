import type { TeamMemberStatus } from '@cuetown/contract';
import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn, Reference } from '../../common/columns.js';
import { User } from '../../users/entities/user.entity.js';
import { TeamEntity } from './team.entity.js';

@Entity('team_members')
@Index(['teamId', 'userId'], { unique: true })
export class TeamMemberEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Reference(() => TeamEntity) teamId!: string;
  @Index() @Reference(() => User) userId!: string;
  @Column('text') status!: TeamMemberStatus;
  /** When this status began: a member's standing counts from joining, and not from asking. */
  @InstantColumn({ default: () => 'now()' }) since!: Date;
}
