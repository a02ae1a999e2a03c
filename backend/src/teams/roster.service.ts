import { TEAM_LIMITS, type NoticeKind, type TeamMemberStatus } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Db } from '../common/db.service.js';
import { Refusal } from '../common/refusal.js';
import { NoticesService } from '../notifications/notices.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { notBlockedWith, notLeaving } from '../users/visibility.js';
import { TeamMemberEntity } from './entities/team-member.entity.js';
import { TeamEntity } from './entities/team.entity.js';
import type { HeldTeam } from './team-turns.service.js';

const { members, unanswered } = TEAM_LIMITS;

const ROOM_FOR: Partial<Record<TeamMemberStatus, { most: number; code: string; message: string }>> = {
  active: {
    most: members,
    code: 'team_full',
    message: `This team is full: it can have at most ${members} members`,
  },
  requested: {
    most: unanswered,
    code: 'too_many_unanswered',
    message: `This team has ${unanswered} requests waiting. Try again once its captain has answered some.`,
  },
  invited: {
    most: unanswered,
    code: 'too_many_unanswered',
    message: `A team can have at most ${unanswered} open invitations`,
  },
};

/** Writes a held team's entries, within its limits, and keeps the notices about them in step. */
@Injectable()
export class Roster {
  constructor(
    private readonly db: Db,
    private readonly notices: NoticesService,
    private readonly realtime: RealtimeGateway,
  ) {}

  async statusOf(team: HeldTeam, userId: string): Promise<TeamMemberStatus | undefined> {
    const entry = await this.db.row<Pick<TeamMemberEntity, 'status'>>(sql`
      SELECT status FROM team_members WHERE team_id = ${team.id} AND user_id = ${userId} AND ${notLeaving('user_id')}`);
    return entry?.status;
  }

  /** Replaces the player's entry, and so withdraws the notices about their last one. */
  async enter(team: HeldTeam, userId: string, status: TeamMemberStatus): Promise<void> {
    await this.makeRoom(team, status);
    await this.strike(team, userId);
    await this.db.orm.insert(TeamMemberEntity, { teamId: team.id, userId, status });
  }

  async strike(team: HeldTeam, userId: string): Promise<void> {
    await this.strikeWhere(sql`team_id = ${team.id} AND user_id = ${userId}`);
    this.realtime.emit([team.captainId, userId], 'team:roster', { teamId: team.id });
  }

  async strikeWhere(which: Sql): Promise<number> {
    const struck = await this.db.rows<{ id: string }>(
      sql`DELETE FROM team_members WHERE ${which} RETURNING id`,
    );
    if (struck.length > 0) await this.notices.withdraw(struck.map(({ id }) => id));
    return struck.length;
  }

  /** Tells a player what the captain did or, of a request, tells the captain. */
  async announce(team: HeldTeam, userId: string, kind: NoticeKind): Promise<void> {
    const entry = await this.db.orm.findOneByOrFail(TeamMemberEntity, { teamId: team.id, userId });
    const [actorId, readerId] =
      kind === 'teamRequested' ? [userId, team.captainId] : [team.captainId, userId];
    await this.notices.send([readerId], {
      kind,
      actorId,
      subjectId: team.id,
      causeId: entry.id,
      title: team.name,
    });
  }

  /** Whoever has a block with the new captain leaves. The notice names nobody, as the last captain may be gone. */
  async makeCaptain({ id, name }: Pick<HeldTeam, 'id' | 'name'>, captainId: string): Promise<void> {
    await this.db.orm.update(TeamEntity, id, { captainId });
    this.realtime.emit([captainId], 'team:roster', { teamId: id });
    await this.strikeWhere(
      sql`team_id = ${id} AND status <> 'removed' AND NOT ${notBlockedWith(captainId, 'user_id')}`,
    );
    // The notices of open requests went to the previous captain, who can no longer answer them.
    const requests = await this.db.orm.findBy(TeamMemberEntity, { teamId: id, status: 'requested' });
    await this.notices.withdraw(requests.map((request) => request.id));
    const entry = await this.db.orm.findOneByOrFail(TeamMemberEntity, { teamId: id, userId: captainId });
    await this.notices.send([captainId], {
      kind: 'teamCaptaincy',
      subjectId: id,
      causeId: entry.id,
      title: name,
    });
  }

  /** Someone whose account is being deleted keeps their place only until it is needed. */
  private async makeRoom(team: HeldTeam, status: TeamMemberStatus): Promise<void> {
    const room = ROOM_FOR[status];
    const taken = sql`SELECT id FROM team_members WHERE team_id = ${team.id} AND status = ${status}`;
    if (!room || (await this.db.count(taken)) < room.most) return;
    if (!(await this.strikeWhere(sql`id = (${taken} AND NOT ${notLeaving('user_id')} LIMIT 1)`)))
      throw new Refusal(409, room.code, room.message);
  }
}
