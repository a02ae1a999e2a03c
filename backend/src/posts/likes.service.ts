import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { OwnContent } from '../common/contributions/own-content.js';
import { Db } from '../common/db.service.js';
import { LikeEntity } from './entities/like.entity.js';
import { PostsService } from './posts.service.js';
import { FIRST_PHOTO, HAS_VIDEO, postShownTo } from './posts.sql.js';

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

  /** A like is known by its post, which it shows for as long as the user may see that. */
  rows(userId: string): Sql {
    return sql`
      SELECT l.id, l.created_at AS "createdAt", coalesce(shown.text, '') AS text, shown.photo,
        shown.has_video IS TRUE AS "hasVideo", l.post_id AS "opensId"
      FROM likes l JOIN posts p ON p.id = l.post_id AND p.deleted_at IS NULL
      LEFT JOIN LATERAL (SELECT p.text, ${FIRST_PHOTO} AS photo, ${HAS_VIDEO} AS has_video) shown
        ON ${postShownTo(userId)}
      WHERE l.user_id = ${userId}`;
  }

  async remove(userId: string, ids: string[]): Promise<void> {
    await this.db.rows(sql`DELETE FROM likes WHERE id = ANY(${ids}) AND user_id = ${userId}`);
  }
}
