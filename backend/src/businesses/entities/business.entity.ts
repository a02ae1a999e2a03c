import type { BusinessCategory } from '@cuetown/contract';
import { Column, Entity, Index } from 'typeorm';
import { Created, Reference } from '../../common/columns.js';
import { User } from '../../users/entities/user.entity.js';
import { VenueEntity } from '../../venues/entities/venue.entity.js';

@Entity('businesses')
export class BusinessEntity extends Created {
  @Index() @Reference(() => User) ownerId!: string;
  @Column('text') name!: string;
  @Column('text') category!: BusinessCategory;
  @Column('text', { default: '' }) description!: string;
  @Index() @Reference(() => VenueEntity, { nullable: true }) venueId!: string | null;
  @Column('text', { default: '' }) contactNote!: string;
}
