import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Sweep } from '../common/contributions/sweep.js';
import { Db } from '../common/db.service.js';
import { dueForErasure, inBatches } from '../common/deletion.js';
import type { Upload } from './entities/upload.entity.js';
import { MediaFiles } from './media-files.service.js';

const LONGEST_UPLOAD_MS = 30 * 60_000;

@Injectable()
export class MediaSweep extends Sweep {
  constructor(
    private readonly db: Db,
    private readonly files: MediaFiles,
  ) {
    super();
  }

  async run(): Promise<void> {
    const unwanted = sql`${dueForErasure('hidden_at')} OR (attached_to IS NULL AND created_at < now() - interval '1 day')`;
    await inBatches((limit) => this.erase(unwanted, limit));
    await this.files.clearIncoming(new Date(Date.now() - LONGEST_UPLOAD_MS));
  }

  /** Rows go for good only once their files have, so a crash never leaves a file that nothing knows of. */
  erase(which: Sql, limit: number): Promise<number> {
    return this.db.transaction(async () => {
      const erased = await this.db.rows<Pick<Upload, 'id' | 'kind'>>(sql`
        DELETE FROM uploads WHERE id = ANY(ARRAY(SELECT id FROM uploads WHERE ${which} LIMIT ${limit} FOR UPDATE))
        RETURNING id, kind`);
      for (const upload of erased) await this.files.remove(upload);
      return erased.length;
    });
  }
}
