import { Check, Column, Entity, Index } from 'typeorm';
import { Created, InstantColumn, Reference } from '../../common/columns.js';
import { User } from '../../users/entities/user.entity.js';

@Entity('conversations')
@Index('conversations_one_per_listing', ['firstId', 'secondId', 'listingId'], { unique: true })
@Index('conversations_one_direct', ['firstId', 'secondId'], { unique: true, where: 'listing_id IS NULL' })
@Index(['firstId', 'lastMessageAt', 'id'])
@Index(['secondId', 'lastMessageAt', 'id'])
@Check('first_id < second_id')
export class ConversationEntity extends Created {
  /** The members, in id order. A purged member's place is empty. */
  @Reference(() => User, { nullable: true }) firstId!: string | null;
  @Reference(() => User, { nullable: true }) secondId!: string | null;
  /** Not a foreign key: it goes on telling a pair's conversations apart after the listing is erased. */
  @Column('uuid', { nullable: true }) listingId!: string | null;
  @Column('text', { nullable: true }) listingTitle!: string | null;
  @Index() @Reference(() => User, { nullable: true }) sellerId!: string | null;
  /** The members' names by id when one last blocked the other: a later name is part of the profile that a block hides. */
  @Column('jsonb', { default: {} }) namesAtBlock!: Record<string, string>;
  @InstantColumn({ nullable: true }) lastMessageAt!: Date | null;
  @InstantColumn({ nullable: true }) lastDeletionAt!: Date | null;
}
