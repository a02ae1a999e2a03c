import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { OwnContent } from '../common/contributions/own-content.js';
import { Db } from '../common/db.service.js';
import { LikeEntity } from './entities/like.entity.js';
import { PostsService } from './posts.service.js';

@Injectable()
export class LikesService extends OwnContent {
  readonly kind = 'like';

  constructor(
    private readonly db: Db,
    private readonly posts: PostsService,
  ) {
    super();
  }

  like(userId: string, postId: string): Promise<void> {
    return this.db.transaction(async () => {
      await this.posts.hold(userId, postId);
      await this.db.insertOnce(LikeEntity, { postId, userId });
    });
  }

  /** A like can be taken back even where a block now hides its post. */
  async unlike(userId: string, postId: string): Promise<void> {
    const { affected } = await this.db.orm.delete(LikeEntity, { postId, userId });
    if (!affected) await this.posts.assertShown(userId, postId);
  }

  rows(userId: string): Sql {
    return sql`
      SELECT l.id, l.created_at AS "createdAt", '' AS text, NULL::jsonb AS photo, l.post_id AS "opensId"
      FROM likes l JOIN posts p ON p.id = l.post_id AND p.deleted_at IS NULL WHERE l.user_id = ${userId}`;
  }

  async remove(userId: string, ids: string[]): Promise<void> {
    await this.db.rows(sql`DELETE FROM likes WHERE id = ANY(${ids}) AND user_id = ${userId}`);
  }
}
