import type { CreateCommentDto, Page, PageQuery, PostComment } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { OwnContent } from '../common/contributions/own-content.js';
import { Db } from '../common/db.service.js';
import { Paging } from '../common/paging.service.js';
import { forbidden, notFound } from '../common/refusal.js';
import { Secrets } from '../common/secrets.service.js';
import { NoticesService } from '../notifications/notices.service.js';
import { PlayerMapper, playerOf, type PlayerRow } from '../users/player.mapper.js';
import { Bin } from './bin.service.js';
import { CommentEntity } from './entities/comment.entity.js';
import { PostsService } from './posts.service.js';
import { commentShownTo, postShownTo } from './posts.sql.js';

type CommentRow = Pick<CommentEntity, 'id' | 'postId' | 'text' | 'createdAt'> & {
  author: PlayerRow;
  postAuthorId: string;
};

const commentRows = (viewerId: string, which: Sql): Sql => sql`
  SELECT c.id, c.post_id AS "postId", c.text, c.created_at AS "createdAt", ${playerOf('c.author_id')} AS author,
    p.author_id AS "postAuthorId"
  FROM posts p, comments c WHERE ${which} AND ${postShownTo(viewerId)} AND ${commentShownTo(viewerId)}`;

@Injectable()
export class CommentsService extends OwnContent {
  readonly kind = 'comment';

  constructor(
    private readonly db: Db,
    private readonly paging: Paging,
    private readonly secrets: Secrets,
    private readonly players: PlayerMapper,
    private readonly notices: NoticesService,
    private readonly posts: PostsService,
    private readonly bin: Bin,
  ) {
    super();
  }

  async list(viewerId: string, postId: string, query: PageQuery): Promise<Page<PostComment>> {
    const page = await this.paging.newestFirst({
      list: 'comments',
      query,
      rows: commentRows(viewerId, sql`p.id = ${postId}`),
      toItem: (row: CommentRow) => this.toComment(row),
    });
    if (page.items.length === 0) await this.posts.assertShown(viewerId, postId);
    return page;
  }

  create(authorId: string, postId: string, { clientId, text }: CreateCommentDto): Promise<PostComment> {
    const id = this.secrets.creationId(`${authorId}:${postId}`, clientId);
    return this.db.transaction(async () => {
      const postAuthorId = await this.posts.hold(authorId, postId);
      if (await this.db.insertOnce(CommentEntity, { id, postId, authorId, text })) {
        await this.notices.send([postAuthorId], {
          kind: 'postCommented',
          subjectId: postId,
          actorId: authorId,
          causeId: id,
        });
      }
      return this.toComment(await this.find(authorId, id));
    });
  }

  /** Deletes the viewer's own comment, even one that a block hides, or removes another's from the viewer's post. */
  async delete(viewerId: string, id: string): Promise<void> {
    if (await this.bin.discardOwn('comments', viewerId, [id])) return;
    if ((await this.find(viewerId, id)).postAuthorId !== viewerId)
      throw forbidden("Only its author or the post's author can delete a comment");
    await this.bin.discardForGood('comments', sql`id = ${id}`);
  }

  rows(userId: string): Sql {
    return sql`
      SELECT c.id, c.created_at AS "createdAt", c.text, NULL::jsonb AS photo, c.post_id AS "opensId"
      FROM comments c JOIN posts p ON p.id = c.post_id AND p.deleted_at IS NULL
      WHERE c.author_id = ${userId} AND c.deleted_at IS NULL`;
  }

  async remove(userId: string, ids: string[]): Promise<void> {
    await this.bin.discardOwn('comments', userId, ids);
  }

  override restore(userId: string, ids: string[]): Promise<void> {
    return this.bin.restore('comments', userId, ids);
  }

  private async find(viewerId: string, id: string): Promise<CommentRow> {
    const row = await this.db.row<CommentRow>(commentRows(viewerId, sql`c.id = ${id}`));
    if (!row) throw notFound('comment');
    return row;
  }

  private toComment({ id, postId, author, text, createdAt }: CommentRow): PostComment {
    return {
      id,
      postId,
      authorId: author.id,
      author: this.players.toSummary(author),
      text,
      createdAt: createdAt.toISOString(),
    };
  }
}
