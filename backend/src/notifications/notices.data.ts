import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { PersonalData } from '../common/contributions/personal-data.js';
import { Db } from '../common/db.service.js';
import { selectVisibleNotices } from './notices.sql.js';

@Injectable()
export class NoticesData extends PersonalData {
  readonly tables = ['notices'];

  constructor(private readonly db: Db) {
    super();
  }

  async export(userId: string) {
    return {
      notices: await this.db.rows(sql`
        SELECT kind, title, read, created_at AS "createdAt" FROM ${selectVisibleNotices(userId)} ORDER BY created_at`),
    };
  }

  erase(userId: string, limit: number): Promise<number> {
    return this.db.deleteSome('notices', sql`${userId} IN (user_id, actor_id)`, limit);
  }
}
