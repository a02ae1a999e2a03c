import { Column, Entity, Index } from 'typeorm';
import { BusinessEntity } from '../../businesses/entities/business.entity.js';
import { Reference, SpotColumn } from '../../common/columns.js';
import type { StoredMedia } from '../../media/entities/upload.entity.js';
import { VenueEntity } from '../../venues/entities/venue.entity.js';
import { Written } from './written.js';

/** The columns after `id` in the first two indexes let the feed choose its page without reading the table. */
@Entity('posts')
@Index('posts_by_author', ['authorId', 'createdAt', 'id', 'businessId', 'deletedAt'])
@Index('posts_by_cell', ['cell', 'createdAt', 'id', 'authorId', 'spot'], {
  where: 'cell IS NOT NULL AND deleted_at IS NULL',
})
@Index('posts_by_business', ['businessId', 'createdAt', 'id'], { where: 'business_id IS NOT NULL' })
@Index('posts_by_venue', ['venueId'], { where: 'venue_id IS NOT NULL' })
export class PostEntity extends Written {
  @Reference(() => BusinessEntity, { nullable: true }) businessId!: string | null;
  @Column('jsonb', { default: [] }) media!: StoredMedia[];
  /** The venue at which a business's update sits. Any other post sits at its author's area centre. */
  @Reference(() => VenueEntity, { nullable: true }) venueId!: string | null;
  /** These four are empty unless the post is shown to players nearby. */
  @Column('float8', { nullable: true }) lat!: number | null;
  @Column('float8', { nullable: true }) lon!: number | null;
  @SpotColumn({ nullable: true }) spot!: number[] | null;
  @Column('int', { nullable: true }) cell!: number | null;
}
