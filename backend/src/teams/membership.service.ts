import type { TeamMember, TeamMemberStatus } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Db } from '../common/db.service.js';
import { notFound, Refusal } from '../common/refusal.js';
import { BlockEffect } from '../users/blocks.service.js';
import { Visibility } from '../users/visibility.service.js';
import { Roster } from './roster.service.js';
import { TeamTurns, type HeldTeam } from './team-turns.service.js';
import { TeamsService } from './teams.service.js';

const ENTRY_NAMES = { requested: 'request', invited: 'invitation', active: 'member' };

const captainMustStay = () =>
  new Refusal(409, 'captain_must_transfer', 'Transfer captaincy to another member first, or delete the team');

/** Who may join, stay in and leave a team. A request and an invitation for the same player make a member. */
@Injectable()
export class Membership extends BlockEffect {
  constructor(
    private readonly db: Db,
    private readonly visibility: Visibility,
    private readonly teams: TeamsService,
    private readonly turns: TeamTurns,
    private readonly roster: Roster,
  ) {
    super();
  }

  request(userId: string, teamId: string): Promise<TeamMember> {
    return this.turns.asPlayer(userId, teamId, async (team) => {
      const status = await this.roster.statusOf(team, userId);
      if (status === 'active') throw new Refusal(409, 'already_member', 'You are already in this team');
      if (status === 'requested') throw new Refusal(409, 'request_pending', 'You have already asked to join');
      if (status === 'removed')
        throw new Refusal(
          403,
          'removed_from_team',
          'You can rejoin this team only if its captain invites you',
        );
      await this.roster.enter(team, userId, status ? 'active' : 'requested');
      if (!status) await this.roster.announce(team, userId, 'teamRequested');
      return this.teams.member(userId, teamId, userId);
    });
  }

  accept(userId: string, teamId: string): Promise<TeamMember> {
    return this.turns.asPlayer(userId, teamId, async (team) => {
      await this.expect(team, userId, 'invited');
      await this.roster.enter(team, userId, 'active');
      return this.teams.member(userId, teamId, userId);
    });
  }

  /** Also withdraws a request, and refuses an invitation. */
  leave(userId: string, teamId: string): Promise<void> {
    return this.turns.asPlayer(userId, teamId, async (team) => {
      if (team.captainId === userId) throw captainMustStay();
      const status = await this.roster.statusOf(team, userId);
      if (!status || status === 'removed') throw new Refusal(404, 'not_found', 'You are not in this team');
      await this.roster.strike(team, userId);
    });
  }

  invite(captainId: string, teamId: string, userId: string): Promise<TeamMember> {
    return this.db.transaction(async () => {
      const isVisible = await this.visibility.hold(captainId, userId);
      return this.turns.asCaptain(captainId, teamId, async (team) => {
        if (!isVisible) throw notFound('player');
        const status = await this.roster.statusOf(team, userId);
        if (status === 'active')
          throw new Refusal(409, 'already_member', 'This player is already in the team');
        if (status === 'invited')
          throw new Refusal(409, 'invitation_pending', 'This player is already invited');
        await this.roster.enter(team, userId, status === 'requested' ? 'active' : 'invited');
        await this.roster.announce(team, userId, status === 'requested' ? 'teamApproved' : 'teamInvited');
        return this.teams.member(captainId, teamId, userId);
      });
    });
  }

  approve(captainId: string, teamId: string, userId: string): Promise<TeamMember> {
    return this.turns.asCaptain(captainId, teamId, async (team) => {
      await this.expect(team, userId, 'requested');
      await this.roster.enter(team, userId, 'active');
      await this.roster.announce(team, userId, 'teamApproved');
      return this.teams.member(captainId, teamId, userId);
    });
  }

  /** Declines a request, or withdraws an invitation. */
  dismiss(captainId: string, teamId: string, userId: string, status: 'requested' | 'invited'): Promise<void> {
    return this.turns.asCaptain(captainId, teamId, async (team) => {
      await this.expect(team, userId, status);
      await this.roster.strike(team, userId);
    });
  }

  remove(captainId: string, teamId: string, userId: string): Promise<void> {
    return this.turns.asCaptain(captainId, teamId, async (team) => {
      if (userId === captainId) throw captainMustStay();
      await this.expect(team, userId, 'active');
      await this.roster.enter(team, userId, 'removed');
    });
  }

  transfer(captainId: string, teamId: string, userId: string): Promise<void> {
    return this.turns.asCaptain(captainId, teamId, async (team) => {
      await this.expect(team, userId, 'active');
      if (userId !== captainId) await this.roster.makeCaptain(team, userId);
    });
  }

  async onBlock(userId: string, otherId: string): Promise<void> {
    await this.turns.holdAllOf(userId, otherId);
    await this.roster.strikeWhere(sql`
      user_id = ${userId} AND status <> 'removed' AND team_id IN (SELECT id FROM teams WHERE captain_id = ${otherId})`);
  }

  private async expect(
    team: HeldTeam,
    userId: string,
    status: Exclude<TeamMemberStatus, 'removed'>,
  ): Promise<void> {
    if ((await this.roster.statusOf(team, userId)) !== status) throw notFound(ENTRY_NAMES[status]);
  }
}
