import { Column, Index } from 'typeorm';
import { Created, InstantColumn, Reference } from '../../common/columns.js';
import { User } from '../../users/entities/user.entity.js';

/** What posts and comments share. */
export abstract class Written extends Created {
  @Reference(() => User) authorId!: string;
  @Column('text') text!: string;
  @Index({ where: 'deleted_at IS NOT NULL' }) @InstantColumn({ nullable: true }) deletedAt!: Date | null;
  /** Only such a deletion can be undone. */
  @Column('boolean', { default: false }) deletedByAuthor!: boolean;
}
