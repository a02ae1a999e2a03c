import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { PersonalData } from '../common/contributions/personal-data.js';
import { Db } from '../common/db.service.js';
import type { StoredMedia } from './entities/upload.entity.js';
import { fileName } from './media-files.service.js';
import { MediaSweep } from './media.sweep.js';

/** Where a file lies in a data archive. Exports name their media by it. */
export const archivePath = (media: StoredMedia) => `media/${fileName(media)}`;

@Injectable()
export class MediaData extends PersonalData {
  readonly tables = ['uploads'];

  constructor(
    private readonly db: Db,
    private readonly sweep: MediaSweep,
  ) {
    super();
  }

  ownedBy(userId: string): Promise<StoredMedia[]> {
    return this.db.rows(sql`
      SELECT id, kind, width, height, duration_sec AS "durationSec", created_at AS "createdAt"
      FROM uploads WHERE owner_id = ${userId} AND hidden_at IS NULL ORDER BY created_at`);
  }

  async export(userId: string) {
    return { media: (await this.ownedBy(userId)).map((media) => ({ ...media, file: archivePath(media) })) };
  }

  erase(userId: string, limit: number): Promise<number> {
    return this.sweep.erase(sql`owner_id = ${userId}`, limit);
  }
}
