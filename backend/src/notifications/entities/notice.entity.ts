import type { NoticeKind } from '@cuetown/contract';
import { Column, Entity, Index } from 'typeorm';
import { Created, InstantColumn, Reference } from '../../common/columns.js';
import { User } from '../../users/entities/user.entity.js';

@Entity('notices')
@Index(['userId', 'createdAt', 'id'])
export class NoticeEntity extends Created {
  @Reference(() => User) userId!: string;
  @Column('text') kind!: NoticeKind;
  @Index() @Reference(() => User, { nullable: true }) actorId!: string | null;
  @Index() @Column('uuid') subjectId!: string;
  /** The comment or request behind the notice, which takes the notice along when it goes. */
  @Index() @Column('uuid', { nullable: true }) causeId!: string | null;
  @Column('text', { nullable: true }) title!: string | null;
  /** Set on a notice that outlives its subject. `NoticesSweep` then erases `title`. */
  @Index({ where: 'subject_deleted_at IS NOT NULL AND title IS NOT NULL' })
  @InstantColumn({ nullable: true })
  subjectDeletedAt!: Date | null;
  @Column('boolean', { default: false }) read!: boolean;
}
