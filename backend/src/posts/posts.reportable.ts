import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Reportable, type Evidence } from '../common/contributions/reportable.js';
import { Db } from '../common/db.service.js';
import { notLeaving } from '../users/visibility.js';
import { Bin } from './bin.service.js';

const STANDING = sql`p.deleted_at IS NULL AND ${notLeaving('p.author_id')}`;

@Injectable()
abstract class ReportedWriting extends Reportable {
  abstract override readonly kind: 'post' | 'comment';

  constructor(
    protected readonly db: Db,
    private readonly bin: Bin,
  ) {
    super();
  }

  takeDown(id: string): Promise<void> {
    return this.bin.discardForGood(`${this.kind}s`, sql`id = ${id}`);
  }
}

@Injectable()
export class ReportedPosts extends ReportedWriting {
  readonly kind = 'post';

  evidence(id: string): Promise<Evidence | undefined> {
    return this.db.row(sql`
      SELECT p.author_id AS "authorId", p.text, jsonb_path_query_array(p.media, '$[*].id') AS "mediaIds", '[]'::json AS context
      FROM posts p WHERE p.id = ${id} AND ${STANDING}`);
  }
}

@Injectable()
export class ReportedComments extends ReportedWriting {
  readonly kind = 'comment';

  evidence(id: string): Promise<Evidence | undefined> {
    return this.db.row(sql`
      SELECT c.author_id AS "authorId", c.text, '[]'::json AS "mediaIds",
        json_build_array(json_build_object('authorId', p.author_id, 'text', p.text)) AS context
      FROM comments c JOIN posts p ON p.id = c.post_id AND ${STANDING}
      WHERE c.id = ${id} AND c.deleted_at IS NULL AND ${notLeaving('c.author_id')}`);
  }
}
