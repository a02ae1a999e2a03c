import type { GameType, TableCounts, VenueType, WeeklyHours } from '@cuetown/contract';
import { Column, Entity, Index } from 'typeorm';
import { Created, InstantColumn, Reference, SpotColumn } from '../../common/columns.js';
import { User } from '../../users/entities/user.entity.js';

@Entity('venues')
@Index(['lat', 'lon'])
@Index(['nameKey', 'lat'])
@Index('venues_nearby', { synchronize: false })
@Index('venues_by_name', { synchronize: false })
@Index('venues_by_character', { synchronize: false })
export class VenueEntity extends Created {
  @Column('text') name!: string;
  /** The name as `foldText` gives it, for search and the duplicate check. */
  @Column('text') nameKey!: string;
  @Column('text') type!: VenueType;
  @Column('float8') lat!: number;
  @Column('float8') lon!: number;
  @SpotColumn() spot!: number[];
  @Column('text') timeZone!: string;
  @Column('text', { default: '' }) address!: string;
  @Column('int', { nullable: true }) tablesCount!: number | null;
  @Column('text', { array: true, default: '{}' }) gameTypes!: GameType[];
  @Column('jsonb', { default: {} }) tables!: TableCounts;
  @Column('text', { default: '' }) rateNote!: string;
  @Column('jsonb', { default: {} }) hours!: WeeklyHours;
  /** The hours as `openSpans` gives them, for "Open now". */
  @Column('int4multirange', { default: '{}' }) openMinutes!: string;
  @InstantColumn({ nullable: true }) confirmedAt!: Date | null;
  @Index() @Column('text', { nullable: true }) sourceOsmId!: string | null;
  @Index() @Reference(() => User, { nullable: true }) createdBy!: string | null;
}
