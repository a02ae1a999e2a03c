import { Injectable } from '@nestjs/common';
import sql, { raw, type Sql } from 'sql-template-tag';
import { Sweep } from '../common/contributions/sweep.js';
import { Db } from '../common/db.service.js';
import { dueForErasure, inBatches, tooLateToUndo, undoable } from '../common/deletion.js';
import { Attachments } from '../media/attachments.service.js';
import type { StoredMedia } from '../media/entities/upload.entity.js';
import { NoticesService } from '../notifications/notices.service.js';

const TABLES = ['comments', 'posts'] as const;
type Table = (typeof TABLES)[number];

/** Where deleted posts and comments wait, hidden, until they are brought back or erased. */
@Injectable()
export class Bin extends Sweep {
  constructor(
    private readonly db: Db,
    private readonly attachments: Attachments,
    private readonly notices: NoticesService,
  ) {
    super();
  }

  /** An author's own deletion, which they can undo. Says whether anything went. */
  discardOwn(table: Table, authorId: string, ids: string[]): Promise<boolean> {
    return this.hide(table, sql`id = ANY(${ids}) AND author_id = ${authorId} AND deleted_at IS NULL`, true);
  }

  /** Any other deletion. It also ends the chance to undo, so deleting first is no way to dodge it. */
  async discardForGood(table: Table, which: Sql): Promise<void> {
    await this.hide(table, which, false);
  }

  restore(table: Table, authorId: string, ids: string[]): Promise<void> {
    return this.db.transaction(async () => {
      const restored = await this.db.rows<{ media?: StoredMedia[] }>(sql`
        UPDATE ${raw(table)} SET deleted_at = NULL, deleted_by_author = FALSE
        WHERE id = ANY(${ids}) AND author_id = ${authorId} AND deleted_by_author AND ${undoable('deleted_at')}
        RETURNING ${raw(table === 'posts' ? 'media' : 'id')}`);
      if (restored.length === 0) throw tooLateToUndo();
      await this.attachments.restore(restored.flatMap(({ media }) => media ?? []));
    });
  }

  /** A post's comments and likes go with its row. */
  async run(): Promise<void> {
    for (const table of TABLES)
      await inBatches((limit) => this.db.deleteSome(table, dueForErasure('deleted_at'), limit));
  }

  private hide(table: Table, which: Sql, byAuthor: boolean): Promise<boolean> {
    return this.db.transaction(async () => {
      const hidden = await this.db.rows<{ id: string }>(sql`
        UPDATE ${raw(table)} SET deleted_at = coalesce(deleted_at, now()), deleted_by_author = ${byAuthor}
        WHERE ${which} RETURNING id`);
      const ids = hidden.map(({ id }) => id);
      if (table === 'posts') await this.attachments.hide(ids);
      await this.notices.withdraw(ids);
      return ids.length > 0;
    });
  }
}
