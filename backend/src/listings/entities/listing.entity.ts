import type { ListingCategory, ListingCondition, ListingStatus } from '@cuetown/contract';
import { Check, Column, Entity, Index } from 'typeorm';
import { Created, InstantColumn, Reference, SpotColumn } from '../../common/columns.js';
import type { StoredMedia } from '../../media/entities/upload.entity.js';
import { User } from '../../users/entities/user.entity.js';

/** The predicate of the partial index `listings_on_sale`. */
export const ON_SALE = `deleted_at IS NULL AND status IN ('active', 'reserved')`;

@Entity('listings')
@Index(['sellerId', 'createdAt', 'id'])
@Index('listings_on_sale', { synchronize: false })
@Check('price_minor >= 0')
export class ListingEntity extends Created {
  @Reference(() => User) sellerId!: string;
  @Column('text') title!: string;
  @Column('text') category!: ListingCategory;
  @Column('text') condition!: ListingCondition;
  @Column('bigint') priceMinor!: number;
  @Column('text') currency!: string;
  @Column('jsonb', { default: [] }) photos!: StoredMedia[];
  @Column('text', { default: '' }) description!: string;
  @Column('text', { default: 'active' }) status!: ListingStatus;
  /** The centre of the seller's home area. It is never sent. */
  @Column('float8') lat!: number;
  @Column('float8') lon!: number;
  @SpotColumn() spot!: number[];
  @Index({ where: 'deleted_at IS NOT NULL' }) @InstantColumn({ nullable: true }) deletedAt!: Date | null;
  /** A moderator deleted it, which its seller cannot undo. */
  @Column('boolean', { default: false }) takenDown!: boolean;
}
