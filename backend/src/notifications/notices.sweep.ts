import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Sweep } from '../common/contributions/sweep.js';
import { Db } from '../common/db.service.js';
import { dueForErasure } from '../common/deletion.js';

/** Erases a deleted event's title from its cancellation notices. */
@Injectable()
export class NoticesSweep extends Sweep {
  constructor(private readonly db: Db) {
    super();
  }

  async run(): Promise<void> {
    await this.db.rows(
      sql`UPDATE notices SET title = NULL WHERE title IS NOT NULL AND ${dueForErasure('subject_deleted_at')}`,
    );
  }
}
