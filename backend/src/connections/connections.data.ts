import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { PersonalData } from '../common/contributions/personal-data.js';
import { Db } from '../common/db.service.js';
import { visibleTo } from '../users/visibility.js';

@Injectable()
export class ConnectionsData extends PersonalData {
  readonly tables = ['connections'];

  constructor(private readonly db: Db) {
    super();
  }

  /** That someone declined a request is theirs to know, so it is not in the asker's archive. */
  async export(userId: string) {
    return {
      connections: await this.db.rows(sql`
        SELECT u.display_name AS player, c.from_user_id = ${userId} AS "askedByMe", c.status, c.created_at AS "createdAt"
        FROM connections c JOIN users u ON u.id IN (c.from_user_id, c.to_user_id) AND u.id <> ${userId}
        WHERE (c.to_user_id = ${userId} OR (c.from_user_id = ${userId} AND c.status <> 'declined'))
          AND ${visibleTo(userId, 'u.id')}
        ORDER BY c.created_at`),
    };
  }

  erase(userId: string, limit: number): Promise<number> {
    return this.db.deleteSome('connections', sql`${userId} IN (from_user_id, to_user_id)`, limit);
  }
}
