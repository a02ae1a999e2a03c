import {
  offersUndo,
  type ContentCounts,
  type CountedContent,
  type DeleteContentDto,
  type DeletedContent,
  type OlderThanQuery,
  type OwnItem,
  type Page,
  type PageQuery,
} from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { join, type Sql } from 'sql-template-tag';
import { Contributions } from '../common/contributions/contributions.service.js';
import { OwnContent } from '../common/contributions/own-content.js';
import { Db } from '../common/db.service.js';
import { inBatches, tooLateToUndo } from '../common/deletion.js';
import { Paging } from '../common/paging.service.js';
import { invalid, notFound, Refusal } from '../common/refusal.js';
import { allOf } from '../common/sql.js';
import type { StoredMedia } from '../media/entities/upload.entity.js';
import { MediaLinks } from '../media/media-links.service.js';

type ItemRow = Pick<OwnItem, 'id' | 'text' | 'date' | 'hasVideo' | 'opensId'> & {
  createdAt: Date;
  photo: StoredMedia | null;
};

const chosen = (content: OwnContent, userId: string, { ids, before }: DeleteContentDto = {}): Sql => sql`
  (${content.rows(userId)}) item
  WHERE ${allOf(ids && sql`id = ANY(${ids})`, before && sql`"createdAt" < ${before}`)}`;

@Injectable()
export class OwnContentService {
  constructor(
    private readonly db: Db,
    private readonly paging: Paging,
    private readonly links: MediaLinks,
    private readonly contributions: Contributions,
  ) {}

  async counts(userId: string): Promise<ContentCounts> {
    const each = this.contributions
      .of(OwnContent)
      .map(
        (content) => sql`SELECT ${content.kind}::text AS kind, count(*)::int FROM ${chosen(content, userId)}`,
      );
    const rows = await this.db.rows<{ kind: string; count: number }>(join(each, ' UNION ALL '));
    return Object.fromEntries(rows.map(({ kind, count }) => [kind, count])) as ContentCounts;
  }

  list(userId: string, kind: string, query: PageQuery): Promise<Page<OwnItem>> {
    return this.paging.newestFirst({
      list: `own-${kind}`,
      query,
      rows: this.contentOf(kind).rows(userId),
      toItem: ({ id, createdAt, text, date, photo, hasVideo, opensId }: ItemRow) => ({
        id,
        createdAt: createdAt.toISOString(),
        text,
        date,
        thumbnailUrl: photo && this.links.toMedia(photo).thumbnailUrl,
        hasVideo,
        opensId,
      }),
    });
  }

  async count(userId: string, kind: string, query: OlderThanQuery): Promise<CountedContent> {
    const [{ count, before }] = (await this.db.rows(sql`
      SELECT count(*)::int, coalesce(max("createdAt") + interval '1 millisecond', 'epoch') AS before
      FROM ${chosen(this.contentOf(kind), userId, query)}`)) as [{ count: number; before: Date }];
    return { count, before: before.toISOString() };
  }

  /** Ids that are gone or are another's count for nothing, so a retry or a stale list does no harm. */
  async remove(userId: string, kind: string, choice: DeleteContentDto): Promise<DeletedContent> {
    const content = this.contentOf(kind);
    if (!choice.ids && !choice.before) throw invalid({ ids: 'Send ids or before' });
    const waiting = await this.idsOf(chosen(content, userId, choice));
    const removed: string[] = [];
    await inBatches(async (limit) => {
      removed.push(...(await this.removeBatch(content, userId, waiting.splice(0, limit))));
      return waiting.length;
    });
    return { count: removed.length, undoIds: offersUndo(content.kind, removed.length) ? removed : [] };
  }

  restore(userId: string, kind: string, ids: string[]): Promise<void> {
    const content = this.contentOf(kind);
    return this.db.transaction(() => {
      if (!content.restore) throw new Refusal(404, 'no_undo', 'This kind of deletion cannot be undone');
      if (ids.length === 0) throw tooLateToUndo();
      return content.restore(userId, ids);
    });
  }

  /** One short transaction, so that a large deletion never keeps other people's likes and joins waiting. */
  private removeBatch(content: OwnContent, userId: string, ids: string[]): Promise<string[]> {
    return this.db.transaction(async () => {
      await this.db.lock(`own-content:${userId}`);
      const stillThere = await this.idsOf(chosen(content, userId, { ids }));
      if (stillThere.length > 0) await content.remove(userId, stillThere);
      return stillThere;
    });
  }

  private async idsOf(items: Sql): Promise<string[]> {
    return (await this.db.rows<{ id: string }>(sql`SELECT id FROM ${items}`)).map(({ id }) => id);
  }

  private contentOf(kind: string): OwnContent {
    const content = this.contributions.of(OwnContent).find((known) => known.kind === kind);
    if (!content) throw notFound('kind of content');
    return content;
  }
}
