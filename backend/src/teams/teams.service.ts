import {
  foldText,
  type Page,
  type PageQuery,
  type Team,
  type TeamMember,
  type TeamMemberStatus,
  type TeamsQuery,
  type TeamSummary,
} from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Db } from '../common/db.service.js';
import { Paging } from '../common/paging.service.js';
import { notFound } from '../common/refusal.js';
import { allOf, matchesName } from '../common/sql.js';
import { PlayerMapper, type PlayerRow } from '../users/player.mapper.js';
import { notBlockedWith, notLeaving } from '../users/visibility.js';
import { Visibility } from '../users/visibility.service.js';
import { venueOf } from '../venues/venue-summary.sql.js';
import type { TeamEntity } from './entities/team.entity.js';
import { membersOf, teamsOf } from './teams.sql.js';

type TeamRow = TeamSummary & Pick<TeamEntity, 'captainId' | 'description' | 'createdAt'>;
type MemberRow = PlayerRow & Pick<TeamMember, 'role' | 'status'>;

/** A block hides each one's team from the other, who could not join it. */
const seenBy = (viewerId: string, which: Sql): Sql => sql`
  SELECT t.id, t.name, t.name_key AS "nameKey", t.game_types AS "gameTypes", t.description, t.created_at AS "createdAt",
    t.home_venue_id AS "homeVenueId", ${venueOf('t.home_venue_id')} AS "homeVenue",
    t.captain_id AS "captainId", t.captain_id = ${viewerId} AS "isCaptain",
    (SELECT status FROM team_members WHERE team_id = t.id AND user_id = ${viewerId}) AS "myStatus",
    (SELECT count(*)::int FROM (${membersOf('t.id')}) members) AS "memberCount",
    (SELECT count(*)::int FROM team_members asker WHERE t.captain_id = ${viewerId} AND asker.team_id = t.id
      AND asker.status = 'requested' AND ${notLeaving('asker.user_id')}) AS "requestCount"
  FROM teams t WHERE ${which} AND ${notBlockedWith(viewerId, 't.captain_id')}`;

function toSummary(row: TeamRow): TeamSummary {
  const { id, name, gameTypes, homeVenueId, homeVenue, memberCount, myStatus, isCaptain, requestCount } = row;
  return { id, name, gameTypes, homeVenueId, homeVenue, memberCount, myStatus, isCaptain, requestCount };
}

/** Teams as one viewer may see them. */
@Injectable()
export class TeamsService {
  constructor(
    private readonly db: Db,
    private readonly paging: Paging,
    private readonly players: PlayerMapper,
    private readonly visibility: Visibility,
  ) {}

  mine(viewerId: string, query: PageQuery): Promise<Page<TeamSummary>> {
    return this.page(viewerId, sql`t.id = ANY(ARRAY(${teamsOf(viewerId)}))`, query);
  }

  search(viewerId: string, query: TeamsQuery): Promise<Page<TeamSummary>> {
    return this.page(viewerId, allOf(query.q && matchesName(sql`t.name_key`, foldText(query.q))), query);
  }

  async find(viewerId: string, id: string): Promise<TeamRow> {
    const row = await this.db.row<TeamRow>(seenBy(viewerId, sql`t.id = ${id}`));
    if (!row) throw notFound('team');
    return row;
  }

  async read(viewerId: string, id: string): Promise<Team> {
    const row = await this.find(viewerId, id);
    const roster = await this.roster(viewerId, id, sql`m.status = 'active' OR t.captain_id = ${viewerId}`);
    const having = (wanted: TeamMemberStatus) => roster.filter(({ status }) => status === wanted);
    return {
      ...toSummary(row),
      captainId: roster.find(({ role }) => role === 'captain')?.userId ?? null,
      description: row.description,
      createdAt: row.createdAt.toISOString(),
      members: having('active'),
      requests: having('requested'),
      invitations: having('invited'),
    };
  }

  async member(viewerId: string, teamId: string, userId: string): Promise<TeamMember> {
    const [member] = await this.roster(viewerId, teamId, sql`m.user_id = ${userId}`);
    if (!member) throw notFound('player');
    return member;
  }

  private async roster(viewerId: string, teamId: string, which: Sql): Promise<TeamMember[]> {
    const rows = await this.db.rows<MemberRow>(sql`
      SELECT u.id, u.display_name AS "displayName", u.photo, m.status,
        CASE WHEN u.id = t.captain_id THEN 'captain' ELSE 'member' END AS role
      FROM teams t JOIN team_members m ON m.team_id = t.id JOIN users u ON u.id = m.user_id
      WHERE t.id = ${teamId} AND (${which}) AND ${this.visibility.namedOnRoster(viewerId, 'u', 't.captain_id')}
      ORDER BY u.id <> t.captain_id, m.since, u.id`);
    return rows.map(({ role, status, ...player }) => ({
      teamId,
      userId: player.id,
      role,
      status,
      player: this.players.toSummary(player),
    }));
  }

  private page(viewerId: string, which: Sql, query: TeamsQuery): Promise<Page<TeamSummary>> {
    return this.paging.orderedBy<TeamRow & Pick<TeamEntity, 'nameKey'>, TeamSummary>(['nameKey'], 'ASC', {
      list: 'teams',
      query,
      replan: !!query.q,
      rows: seenBy(viewerId, which),
      toItem: toSummary,
    });
  }
}
