import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { BusinessContent } from '../businesses/business-content.js';
import { OwnContent } from '../common/contributions/own-content.js';
import { forbidden } from '../common/refusal.js';
import { Bin } from './bin.service.js';
import { PostsService } from './posts.service.js';
import { FIRST_PHOTO, HAS_VIDEO } from './posts.sql.js';

@Injectable()
export class OwnPosts extends OwnContent {
  readonly kind = 'post';

  constructor(
    private readonly posts: PostsService,
    private readonly bin: Bin,
  ) {
    super();
  }

  async delete(viewerId: string, id: string): Promise<void> {
    if (await this.bin.discardOwn('posts', viewerId, [id])) return;
    await this.posts.assertShown(viewerId, id);
    throw forbidden('Only its author can delete a post');
  }

  rows(userId: string): Sql {
    return sql`
      SELECT id, created_at AS "createdAt", text, ${FIRST_PHOTO} AS photo, ${HAS_VIDEO} AS "hasVideo",
        id AS "opensId"
      FROM posts p WHERE author_id = ${userId} AND deleted_at IS NULL`;
  }

  async remove(userId: string, ids: string[]): Promise<void> {
    await this.bin.discardOwn('posts', userId, ids);
  }

  override restore(userId: string, ids: string[]): Promise<void> {
    return this.bin.restore('posts', userId, ids);
  }
}

@Injectable()
export class BusinessUpdates extends BusinessContent {
  constructor(private readonly bin: Bin) {
    super();
  }

  onBusinessDeleted(businessId: string): Promise<void> {
    return this.bin.discardForGood('posts', sql`business_id = ${businessId}`);
  }
}
