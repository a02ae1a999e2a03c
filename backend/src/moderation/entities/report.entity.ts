import type { ReportReason, ReportStatus, ReportTargetKind } from '@cuetown/contract';
import { Check, Column, Entity, Index } from 'typeorm';
import { Created, InstantColumn, Reference } from '../../common/columns.js';
import type { Evidence } from '../../common/contributions/reportable.js';
import type { StoredMedia } from '../../media/entities/upload.entity.js';
import { User } from '../../users/entities/user.entity.js';

export interface ContentCopy extends Pick<Evidence, 'text' | 'context'> {
  media: Pick<StoredMedia, 'id' | 'kind'>[];
}

const where = `status = 'open'`;

@Entity('reports')
@Index('reports_one_open_each', ['targetId', 'targetKind', 'reporterId'], { unique: true, where })
@Index('reports_queue', ['createdAt', 'id'], { where })
@Index(['authorId', 'createdAt', 'id'])
@Check(`(status = 'open') = (copy IS NOT NULL)`)
export class ReportEntity extends Created {
  @Index() @Reference(() => User) reporterId!: string;
  @Column('text') targetKind!: ReportTargetKind;
  @Column('uuid') targetId!: string;
  /** Who answers for the reported thing. */
  @Reference(() => User, { nullable: true }) authorId!: string | null;
  @Column('text') reason!: ReportReason;
  @Column('text') note!: string;
  @Column('text', { default: 'open' }) status!: ReportStatus;
  @Column('jsonb', { nullable: true }) copy!: ContentCopy | null;
  /** When the copy was last compared with the thing itself. */
  @Index({ where }) @InstantColumn({ default: () => 'now()' }) comparedAt!: Date;
  /** When the two were last alike, so nothing in the copy was deleted before then. */
  @Index({ where }) @InstantColumn({ default: () => 'now()' }) matchedAt!: Date;
}
