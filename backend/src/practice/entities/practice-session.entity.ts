import type { GameType } from '@cuetown/contract';
import { Check, Column, Entity, Index } from 'typeorm';
import { Created, Reference } from '../../common/columns.js';
import { User } from '../../users/entities/user.entity.js';

@Entity('practice_sessions')
@Index(['userId', 'date', 'createdAt', 'id'])
@Check('potted <= attempts')
export class PracticeSessionEntity extends Created {
  @Reference(() => User) userId!: string;
  @Column('date') date!: string;
  @Column('text') gameType!: GameType;
  @Column('int') minutes!: number;
  @Column('text', { default: '' }) drillNote!: string;
  @Column('int', { nullable: true }) attempts!: number | null;
  @Column('int', { nullable: true }) potted!: number | null;
}
