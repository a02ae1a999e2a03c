import type { GameType, NoticeGroup, Skill, UserStatus, Weekday } from '@cuetown/contract';
import { Column, Entity, ForeignKey, Index } from 'typeorm';
import { Account } from '../../accounts/entities/account.entity.js';
import { Created, InstantColumn, SpotColumn } from '../../common/columns.js';
import type { StoredMedia } from '../../media/entities/upload.entity.js';

@Entity('users')
@ForeignKey(() => Account, ['id', 'status'], ['id', 'status'], { onDelete: 'CASCADE', onUpdate: 'CASCADE' })
@Index('users_nearby', { synchronize: false })
@Index('users_up_for_game', { synchronize: false })
@Index('users_by_name', { synchronize: false })
@Index('users_by_character', { synchronize: false })
export class User extends Created {
  /** The account's status, which the foreign key copies here for the nearby index. */
  @Column('text', { default: 'active' }) status!: UserStatus;
  @Column('text') displayName!: string;
  /** The name as `foldText` gives it, for search. */
  @Column('text') nameKey!: string;
  @Column('jsonb', { nullable: true }) photo!: StoredMedia | null;
  @Column('text', { array: true }) gameTypes!: GameType[];
  @Column('text') skill!: Skill;
  @Column('text', { default: '' }) bio!: string;
  @Column('text', { default: '' }) rating!: string;
  @Column('text', { array: true, default: '{}' }) playDays!: Weekday[];
  @Column('text', { array: true, default: '{}' }) mutedNotices!: NoticeGroup[];
  @Column('boolean', { default: false }) discoverable!: boolean;
  /** The home point. Only its owner's own requests read it. */
  @Column('float8') homeLat!: number;
  @Column('float8') homeLon!: number;
  @Column('text', { default: '' }) homeLabel!: string;
  /** The centre of the grid cell around the home point, to which everyone else measures. It is never sent either. */
  @Column('float8') lat!: number;
  @Column('float8') lon!: number;
  @SpotColumn() spot!: number[];
  @Index({ where: 'up_until IS NOT NULL' }) @InstantColumn({ nullable: true }) upUntil!: Date | null;
  @Column('text', { default: '' }) upNote!: string;
}
