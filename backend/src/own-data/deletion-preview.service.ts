import type { DeletionPreview, HostedEvent } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { getPurgeTime } from '../accounts/purge-time.js';
import { Db } from '../common/db.service.js';
import { UPCOMING } from '../events/events.sql.js';
import { Succession } from '../teams/succession.service.js';

const MAX_LISTED_EVENTS = 5;

@Injectable()
export class DeletionPreviewService {
  constructor(
    private readonly db: Db,
    private readonly succession: Succession,
  ) {}

  async getPreview(userId: string, requestedAt = new Date()): Promise<DeletionPreview> {
    const fromHostedEvents = sql`FROM events e WHERE e.organizer_user_id = ${userId} AND ${UPCOMING}`;
    return {
      purgeAt: getPurgeTime(requestedAt),
      cancelledEvents: await this.db.rows<HostedEvent>(sql`
        SELECT e.id, e.title, e.first_day::text AS date, (
          SELECT count(*)::int FROM event_participants
          WHERE event_id = e.id AND user_id <> ${userId} AND attendance <> 'removed') AS "playerCount"
        ${fromHostedEvents} ORDER BY e.starts_at, e.id LIMIT ${MAX_LISTED_EVENTS}`),
      cancelledEventCount: await this.db.count(sql`SELECT ${fromHostedEvents}`),
      freedSeatCount: await this.db.count(sql`
        SELECT FROM event_participants p JOIN events e ON e.id = p.event_id
        WHERE p.user_id = ${userId} AND p.attendance = 'going' AND e.organizer_user_id <> ${userId} AND ${UPCOMING}`),
      captainedTeams: await this.succession.preview(userId),
      otherTeamCount: await this.db.count(sql`
        SELECT FROM team_members m JOIN teams t ON t.id = m.team_id
        WHERE m.user_id = ${userId} AND m.status = 'active' AND t.captain_id <> ${userId}`),
    };
  }
}
