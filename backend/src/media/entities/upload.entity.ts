import type { MediaKind } from '@cuetown/contract';
import { Column, Entity, Index } from 'typeorm';
import { Account } from '../../accounts/entities/account.entity.js';
import { Created, InstantColumn, Reference } from '../../common/columns.js';

/** What a profile, post, listing or message keeps of an upload, so that reading it needs no join. */
export interface StoredMedia {
  id: string;
  kind: MediaKind;
  width: number;
  height: number;
  durationSec: number | null;
}

@Entity('uploads')
@Index('uploads_unattached', ['createdAt'], { where: 'attached_to IS NULL' })
export class Upload extends Created implements StoredMedia {
  @Index() @Reference(() => Account) ownerId!: string;
  @Column('text') kind!: MediaKind;
  @Column('int') width!: number;
  @Column('int') height!: number;
  @Column('float8', { nullable: true }) durationSec!: number | null;
  /** The id of the profile, post, listing or message that shows it. */
  @Index() @Column('uuid', { nullable: true }) attachedTo!: string | null;
  /** If set, only these accounts can open it. */
  @Column('uuid', { array: true, nullable: true }) readerIds!: string[] | null;
  @Index({ where: 'hidden_at IS NOT NULL' }) @InstantColumn({ nullable: true }) hiddenAt!: Date | null;
}
