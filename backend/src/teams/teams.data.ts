import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { PersonalData } from '../common/contributions/personal-data.js';
import { Db } from '../common/db.service.js';
import { notBlockedWith } from '../users/visibility.js';
import { Succession } from './succession.service.js';

@Injectable()
export class TeamsData extends PersonalData {
  readonly tables = ['teams', 'team_members'];

  constructor(
    private readonly db: Db,
    private readonly succession: Succession,
  ) {
    super();
  }

  async export(userId: string) {
    return {
      teams: await this.db.rows(sql`
        SELECT t.name, t.game_types AS "gameTypes", t.description, v.name AS "homeVenue",
          t.captain_id = m.user_id AS "isCaptain", m.status, m.since
        FROM team_members m JOIN teams t ON t.id = m.team_id LEFT JOIN venues v ON v.id = t.home_venue_id
        WHERE m.user_id = ${userId} AND ${notBlockedWith(userId, 't.captain_id')} ORDER BY m.since`),
    };
  }

  override onLeaving(userId: string): Promise<void> {
    return this.succession.handOver(userId);
  }

  erase(userId: string, limit: number): Promise<number> {
    return this.db.deleteSome('team_members', sql`user_id = ${userId}`, limit);
  }
}
