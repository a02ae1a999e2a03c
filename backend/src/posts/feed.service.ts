import type { OriginQuery, Page, Post, PostsQuery } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { originOf, type Viewer } from '../accounts/caller.js';
import { Db } from '../common/db.service.js';
import { toRadiusMetres } from '../common/nearest.service.js';
import { Paging } from '../common/paging.service.js';
import { notFound } from '../common/refusal.js';
import { allOf } from '../common/sql.js';
import { CELL_SLACK_M } from '../users/home-area.js';
import { feedIds, type FeedPosition } from './feed.sql.js';
import { PostMapper, postRows, type PostRow } from './post.mapper.js';
import { postShownTo } from './posts.sql.js';

/** Every way of reading posts. */
@Injectable()
export class FeedService {
  constructor(
    private readonly db: Db,
    private readonly paging: Paging,
    private readonly mapper: PostMapper,
  ) {}

  async feed(viewer: Viewer, query: PostsQuery): Promise<Page<Post>> {
    const paged = this.paged('feed', viewer, query);
    const ids = feedIds({
      viewerId: viewer.id,
      origin: originOf(viewer, query),
      metres: toRadiusMetres(query.radiusKm, CELL_SLACK_M),
      size: this.paging.rowsToFetch(query),
      after: this.paging.open<FeedPosition>(paged),
    });
    const found = await this.db.rows<PostRow>(
      sql`${postRows(viewer.id, sql`p.id = ANY(ARRAY(${ids}))`)} ORDER BY p.created_at DESC, p.id DESC`,
    );
    return this.paging.pageOf(paged, found, (row): FeedPosition => [row.createdAt, row.id]);
  }

  /** A player's posts never include their businesses' updates, which would name the owner. */
  writtenBy(viewer: Viewer, query: PostsQuery): Promise<Page<Post>> {
    const { authorId, businessId } = query;
    const which = allOf(
      postShownTo(viewer.id),
      authorId && sql`p.author_id = ${authorId} AND p.business_id IS NULL`,
      businessId && sql`p.business_id = ${businessId}`,
    );
    return this.paging.newestFirst({
      ...this.paged('posts', viewer, query),
      rows: postRows(viewer.id, which),
    });
  }

  async read(viewer: Viewer, id: string, query: OriginQuery = {}): Promise<Post> {
    const row = await this.db.row<PostRow>(
      postRows(viewer.id, sql`p.id = ${id} AND ${postShownTo(viewer.id)}`),
    );
    if (!row) throw notFound('post');
    return this.mapper.toPost(row, originOf(viewer, query));
  }

  private paged(list: string, viewer: Viewer, query: PostsQuery) {
    return { list, query, toItem: (row: PostRow) => this.mapper.toPost(row, originOf(viewer, query)) };
  }
}
