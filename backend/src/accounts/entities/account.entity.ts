import type { UserStatus } from '@cuetown/contract';
import { Column, Entity, Index, Unique } from 'typeorm';
import { Created, InstantColumn } from '../../common/columns.js';

/** A way to sign in. Its profile, once set up, is the `User` with the same id. */
@Entity('accounts')
@Unique(['id', 'status'])
@Index('accounts_deleting', ['id'], { where: `status = 'deleting'` })
@Index('accounts_suspended', ['id'], { where: `'suspended' IN (status, status_if_kept)` })
export class Account extends Created {
  @Column('text', { unique: true }) email!: string;
  @InstantColumn({ nullable: true }) emailProvenAt!: Date | null;
  @Column('text', { nullable: true }) passwordHash!: string | null;
  @Column('boolean', { default: false }) isModerator!: boolean;
  @Column('text', { default: 'active' }) status!: UserStatus;
  @InstantColumn({ nullable: true }) deletionRequestedAt!: Date | null;
  /** What "Keep my account" restores. Empty when it cannot be kept: a moderator deleted it, or the purge has begun. */
  @Column('text', { nullable: true }) statusIfKept!: UserStatus | null;
  /** The leaver ticked "Also erase my messages". */
  @Column('boolean', { default: false }) eraseMessages!: boolean;
}
