import { Entity, Index } from 'typeorm';
import { Reference } from '../../common/columns.js';
import { EventEntity } from '../../events/entities/event.entity.js';
import { TeamEntity } from './team.entity.js';

@Entity('team_events')
export class TeamEventEntity {
  @Reference(() => TeamEntity, { primary: true }) teamId!: string;
  @Index() @Reference(() => EventEntity, { primary: true }) eventId!: string;
}
