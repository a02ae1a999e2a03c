import { Check, Column, Entity, Index, Unique } from 'typeorm';
import { Created, Reference } from '../../common/columns.js';
import { User } from './user.entity.js';

@Entity('blocks')
@Unique(['blockerId', 'blockedId'])
@Index(['blockedId', 'blockerId'])
@Check('blocker_id <> blocked_id')
export class BlockEntity extends Created {
  @Reference(() => User) blockerId!: string;
  @Reference(() => User) blockedId!: string;
  /** As it was at the time: a later name is part of the profile that the block hides. */
  @Column('text') blockedName!: string;
  /** Becomes the `blockedName` of a block in the opposite direction. */
  @Column('text', { default: '' }) blockerName!: string;
}
