import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Db } from '../common/db.service.js';
import { forbidden, notFound } from '../common/refusal.js';
import { Visibility } from '../users/visibility.service.js';
import type { TeamEntity } from './entities/team.entity.js';
import { TeamsService } from './teams.service.js';
import { teamsOf } from './teams.sql.js';

/** A team that nothing else can change until the transaction ends. */
export type HeldTeam = Pick<TeamEntity, 'id' | 'name' | 'captainId'>;

type Change<Result> = (team: HeldTeam) => Promise<Result>;

/** Changes to one team take turns, so each sees the captain, the members and the blocks as the last one left them. */
@Injectable()
export class TeamTurns {
  constructor(
    private readonly db: Db,
    private readonly visibility: Visibility,
    private readonly teams: TeamsService,
  ) {}

  asPlayer<Result>(viewerId: string, teamId: string, change: Change<Result>): Promise<Result> {
    return this.db.transaction(async () => {
      if (!(await this.visibility.hold(viewerId))) throw notFound('team');
      await this.db.rows(sql`SELECT FROM teams WHERE id = ${teamId} FOR UPDATE`);
      return change(await this.teams.find(viewerId, teamId));
    });
  }

  asCaptain<Result>(viewerId: string, teamId: string, change: Change<Result>): Promise<Result> {
    return this.asPlayer(viewerId, teamId, (team) => {
      if (team.captainId !== viewerId) throw forbidden("Only the team's captain can do this");
      return change(team);
    });
  }

  /** For a block or a deletion. It holds not only the teams that they captain, since any could be passing to them. */
  async holdAllOf(...userIds: string[]): Promise<void> {
    await this.db.rows(sql`SELECT FROM teams WHERE id IN (${teamsOf(...userIds)}) ORDER BY id FOR UPDATE`);
  }
}
