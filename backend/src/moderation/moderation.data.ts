import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { PersonalData } from '../common/contributions/personal-data.js';
import { Db } from '../common/db.service.js';
import { ReportFiles } from './report-files.service.js';

@Injectable()
export class ModerationData extends PersonalData {
  readonly tables = ['reports', 'moderation_log'];

  constructor(
    private readonly db: Db,
    private readonly files: ReportFiles,
  ) {
    super();
  }

  /** Copies are for moderators alone, and nobody learns who reported them or which moderator decided. */
  async export(userId: string) {
    return {
      reports: await this.db.rows(sql`
        SELECT target_kind AS "targetKind", target_id AS "targetId", reason, note, status, created_at AS "createdAt"
        FROM reports WHERE reporter_id = ${userId} ORDER BY created_at`),
      'moderator-decisions': await this.db.rows(sql`
        SELECT action, target_kind AS "targetKind", created_at AS "createdAt"
        FROM moderation_log WHERE account_id = ${userId} AND action <> 'dismiss' ORDER BY id`),
    };
  }

  /** A venue outlives its author, and so does a report on it. The log's references empty with the account's row. */
  async erase(userId: string, limit: number): Promise<number> {
    const erased = await this.db.rows<{ id: string }>(sql`
      DELETE FROM reports WHERE id = ANY(ARRAY(
        SELECT id FROM reports WHERE reporter_id = ${userId} OR (author_id = ${userId} AND target_kind <> 'venue')
        LIMIT ${limit}))
      RETURNING id`);
    for (const { id } of erased) await this.files.erase(id);
    const quoting = await this.db.rows(sql`
      UPDATE reports SET copy = jsonb_set(copy, '{context}',
        jsonb_path_query_array(copy, '$.context[*] ? (@.authorId != $userId)', ${{ userId }}))
      WHERE status = 'open' AND copy @> ${{ context: [{ authorId: userId }] }} RETURNING 1`);
    return erased.length + quoting.length;
  }
}
