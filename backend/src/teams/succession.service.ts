import type { TeamHandover } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Db } from '../common/db.service.js';
import { PlayerMapper, playerOf, type PlayerRow } from '../users/player.mapper.js';
import { Roster } from './roster.service.js';
import { TeamEditing } from './team-editing.service.js';
import { TeamTurns } from './team-turns.service.js';
import { membersOf } from './teams.sql.js';

/** When a captain deletes their account, each team passes to its longest-standing member, or goes if it has none. */
@Injectable()
export class Succession {
  constructor(
    private readonly db: Db,
    private readonly players: PlayerMapper,
    private readonly turns: TeamTurns,
    private readonly roster: Roster,
    private readonly editing: TeamEditing,
  ) {}

  async preview(userId: string): Promise<TeamHandover[]> {
    const teams = await this.db.rows<{ id: string; name: string; successor: PlayerRow | null }>(sql`
      SELECT t.id, t.name, (
        SELECT ${playerOf('heir.user_id')} FROM (${membersOf('t.id')}) heir
        WHERE heir.user_id <> t.captain_id ORDER BY heir.since, heir.user_id LIMIT 1) AS successor
      FROM teams t WHERE t.captain_id = ${userId} ORDER BY t.name_key`);
    return teams.map(({ id, name, successor }) => ({
      id,
      name,
      successor: successor && this.players.toSummary(successor),
    }));
  }

  /** Runs in a transaction. */
  async handOver(userId: string): Promise<void> {
    await this.turns.holdAllOf(userId);
    for (const team of await this.preview(userId)) {
      if (team.successor) await this.roster.makeCaptain(team, team.successor.id);
      else await this.editing.discard(sql`id = ${team.id}`);
    }
  }
}
