import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { PersonalData } from '../common/contributions/personal-data.js';
import { Db } from '../common/db.service.js';
import { PRACTICE_COLUMNS } from './practice.service.js';

@Injectable()
export class PracticeData extends PersonalData {
  readonly tables = ['practice_sessions'];

  constructor(private readonly db: Db) {
    super();
  }

  async export(userId: string) {
    return {
      'practice-sessions': await this.db.rows(sql`
        SELECT ${PRACTICE_COLUMNS} FROM practice_sessions p WHERE p.user_id = ${userId} ORDER BY p.date, p.created_at`),
    };
  }

  erase(userId: string, limit: number): Promise<number> {
    return this.db.deleteSome('practice_sessions', sql`user_id = ${userId}`, limit);
  }
}
