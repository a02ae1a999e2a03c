import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { PersonalData } from '../common/contributions/personal-data.js';
import { Db } from '../common/db.service.js';
import { archivePath } from '../media/media.data.js';
import type { User } from './entities/user.entity.js';
import { notLeaving } from './visibility.js';

@Injectable()
export class UsersData extends PersonalData {
  readonly tables = ['users', 'blocks'];

  constructor(private readonly db: Db) {
    super();
  }

  async export(userId: string) {
    const profile = await this.db.row<Pick<User, 'photo'>>(sql`
      SELECT display_name AS "displayName", photo, game_types AS "gameTypes", skill, bio, rating, play_days AS "playDays",
        json_build_object('lat', home_lat, 'lon', home_lon) AS "homePoint", home_label AS "homeLabel", discoverable,
        up_until AS "upForGameUntil", up_note AS "upForGameNote", muted_notices AS "mutedNotices", created_at AS "createdAt"
      FROM users WHERE id = ${userId}`);
    return {
      profile: profile ? { ...profile, photo: profile.photo && archivePath(profile.photo) } : null,
      'blocked-players': await this.db.rows(sql`
        SELECT blocked_name AS "displayName", created_at AS "blockedAt" FROM blocks
        WHERE blocker_id = ${userId} AND ${notLeaving('blocked_id')} ORDER BY created_at`),
    };
  }

  /** The profile goes with the account's row, once nothing refers to it. */
  erase(userId: string, limit: number): Promise<number> {
    return this.db.deleteSome('blocks', sql`${userId} IN (blocker_id, blocked_id)`, limit);
  }
}
