import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Db } from '../common/db.service.js';
import { refuseField } from '../common/refusal.js';
import type { StoredMedia } from './entities/upload.entity.js';
import { uploadIdIn } from './media-links.service.js';

interface Attachment {
  ownerId: string;
  /** The id of the profile, post, listing or message. */
  to: string;
  urls: string[];
  /** The input field that a refusal names. */
  field: string;
  allowVideo?: boolean;
  /** Keeps the files to these accounts. */
  readerIds?: string[];
}

/** Ties uploads to what shows them. Call it inside the transaction that writes that thing. */
@Injectable()
export class Attachments {
  constructor(private readonly db: Db) {}

  /** Makes these uploads, in this order, all that the thing shows. Those it showed before are hidden, then erased. */
  async set({ ownerId, to, urls, field, allowVideo, readerIds }: Attachment): Promise<StoredMedia[]> {
    const ids = [...new Set(urls.map((url) => uploadIdIn(url) ?? null))];
    const rows = await this.db.rows<StoredMedia>(sql`
      WITH replaced AS (
        UPDATE uploads SET hidden_at = now() WHERE attached_to = ${to} AND hidden_at IS NULL AND id <> ALL(${ids})
      )
      UPDATE uploads SET attached_to = ${to}, reader_ids = ${readerIds ?? null}
      WHERE id = ANY(${ids}) AND owner_id = ${ownerId} AND hidden_at IS NULL AND coalesce(attached_to, ${to}) = ${to}
      RETURNING id, kind, width, height, duration_sec AS "durationSec"`);
    return ids.map((id) => {
      const media = rows.find((row) => row.id === id);
      if (!media)
        throw refuseField(
          400,
          'upload_unavailable',
          field,
          'This upload is not yours, has expired or is in use. Upload it again.',
        );
      if (media.kind === 'video' && !allowVideo)
        throw refuseField(400, 'invalid_input', field, 'Use a photo here, not a video');
      return media;
    });
  }

  /** The files of these things give 404 from now on, and are erased soon after. */
  async hide(thingIds: string[]): Promise<void> {
    await this.db.rows(
      sql`UPDATE uploads SET hidden_at = now() WHERE attached_to = ANY(${thingIds}) AND hidden_at IS NULL`,
    );
  }

  /** For Undo: shows again the media that the restored things hold. */
  async restore(media: StoredMedia[]): Promise<void> {
    await this.db.rows(sql`UPDATE uploads SET hidden_at = NULL WHERE id = ANY(${media.map(({ id }) => id)})`);
  }
}
