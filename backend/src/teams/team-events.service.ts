import type { EventSummary, Page, PageQuery } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Db } from '../common/db.service.js';
import { notFound } from '../common/refusal.js';
import { EventsService } from '../events/events.service.js';
import { TeamEventEntity } from './entities/team-event.entity.js';
import { TeamTurns } from './team-turns.service.js';
import { TeamsService } from './teams.service.js';

/** A link shows an event on the team's page. It takes no seat, and gives no power over the event. */
@Injectable()
export class TeamEvents {
  constructor(
    private readonly db: Db,
    private readonly events: EventsService,
    private readonly teams: TeamsService,
    private readonly turns: TeamTurns,
  ) {}

  async list(viewerId: string, teamId: string, query: PageQuery): Promise<Page<EventSummary>> {
    await this.teams.find(viewerId, teamId);
    const linked = sql`e.id = ANY(ARRAY(SELECT event_id FROM team_events WHERE team_id = ${teamId}))`;
    return this.events.upcomingWhere(viewerId, linked, query);
  }

  link(captainId: string, teamId: string, eventId: string): Promise<void> {
    return this.turns.asCaptain(captainId, teamId, async () => {
      const { items } = await this.events.upcomingWhere(captainId, sql`e.id = ${eventId}`, {});
      if (items.length === 0) throw notFound('event');
      await this.db.insertOnce(TeamEventEntity, { teamId, eventId });
    });
  }

  async unlink(captainId: string, teamId: string, eventId: string): Promise<void> {
    await this.turns.asCaptain(captainId, teamId, () =>
      this.db.orm.delete(TeamEventEntity, { teamId, eventId }),
    );
  }
}
