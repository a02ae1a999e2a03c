import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { businessOf } from '../businesses/business-summary.sql.js';
import { PersonalData } from '../common/contributions/personal-data.js';
import { Db } from '../common/db.service.js';
import { archivePath } from '../media/media.data.js';
import type { PostEntity } from './entities/post.entity.js';

@Injectable()
export class PostsData extends PersonalData {
  readonly tables = ['posts', 'comments', 'likes'];

  constructor(private readonly db: Db) {
    super();
  }

  async export(userId: string) {
    const posts = await this.db.rows<Pick<PostEntity, 'media'>>(sql`
      SELECT p.id, p.text, p.media, ${businessOf('p.business_id')} AS business, p.cell IS NOT NULL AS "showNearby",
        p.created_at AS "createdAt"
      FROM posts p WHERE p.author_id = ${userId} AND p.deleted_at IS NULL ORDER BY p.created_at`);
    return {
      posts: posts.map((post) => ({ ...post, media: post.media.map(archivePath) })),
      comments: await this.db.rows(sql`
        SELECT post_id AS "postId", text, created_at AS "createdAt"
        FROM comments WHERE author_id = ${userId} AND deleted_at IS NULL ORDER BY created_at`),
      likes: await this.db.rows(sql`
        SELECT post_id AS "postId", created_at AS "createdAt" FROM likes WHERE user_id = ${userId} ORDER BY created_at`),
    };
  }

  /** Other people's comments and likes go with the post that they were under. */
  async erase(userId: string, limit: number): Promise<number> {
    return (
      (await this.db.deleteSome('likes', sql`user_id = ${userId}`, limit)) ||
      (await this.db.deleteSome('comments', sql`author_id = ${userId}`, limit)) ||
      (await this.db.deleteSome('posts', sql`author_id = ${userId}`, limit))
    );
  }
}
