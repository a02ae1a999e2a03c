import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Sweep } from '../common/contributions/sweep.js';
import { Db } from '../common/db.service.js';
import { dueForErasure, inBatches } from '../common/deletion.js';

@Injectable()
export class EventsSweep extends Sweep {
  constructor(private readonly db: Db) {
    super();
  }

  async run(): Promise<void> {
    await inBatches((limit) => this.finish(limit));
    await inBatches((limit) => this.db.deleteSome('events', dueForErasure('deleted_at'), limit));
  }

  /** Reads already go by the end. Storing the status takes the event out of the nearby index. */
  private async finish(limit: number): Promise<number> {
    const finished = await this.db.rows(sql`
      UPDATE events SET status = 'finished' WHERE id = ANY(ARRAY(
        SELECT id FROM events WHERE status = 'scheduled' AND ends_at <= now() LIMIT ${limit} FOR NO KEY UPDATE SKIP LOCKED))
      RETURNING 1`);
    return finished.length;
  }
}
