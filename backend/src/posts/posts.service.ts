import { POST_MEDIA_RULE, type CreatePostDto, type GeoPoint, type Post } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { Viewer } from '../accounts/caller.js';
import { BusinessesService } from '../businesses/businesses.service.js';
import { Db } from '../common/db.service.js';
import { notFound, refuseField } from '../common/refusal.js';
import { Secrets } from '../common/secrets.service.js';
import { Attachments } from '../media/attachments.service.js';
import { ProfileService } from '../users/profile.service.js';
import { Visibility } from '../users/visibility.service.js';
import { PostEntity } from './entities/post.entity.js';
import { FeedService } from './feed.service.js';
import { shownNear } from './post-places.js';
import { postShownTo } from './posts.sql.js';

@Injectable()
export class PostsService {
  constructor(
    private readonly db: Db,
    private readonly secrets: Secrets,
    private readonly visibility: Visibility,
    private readonly profiles: ProfileService,
    private readonly businesses: BusinessesService,
    private readonly attachments: Attachments,
    private readonly feed: FeedService,
  ) {}

  create(author: Viewer, dto: CreatePostDto): Promise<Post> {
    const { text, businessId, mediaUrls = [] } = dto;
    const id = this.secrets.creationId(`${author.id}:post`, dto.clientId);
    return this.db.transaction(async () => {
      if (!(await this.visibility.hold(author.id))) throw notFound('player');
      const place = await this.holdPlace(author.id, dto);
      const isNew = await this.db.insertOnce(PostEntity, {
        id,
        authorId: author.id,
        businessId,
        text,
        ...place,
      });
      if (isNew && mediaUrls.length > 0) await this.attach(author.id, id, mediaUrls);
      return this.feed.read(author, id);
    });
  }

  async assertShown(viewerId: string, id: string): Promise<void> {
    if (!(await this.db.row(sql`SELECT FROM posts p WHERE p.id = ${id} AND ${postShownTo(viewerId)}`)))
      throw notFound('post');
  }

  /** Holds off a post's deletion, and a block with its author, until the transaction ends. Answers the author's id. */
  async hold(viewerId: string, id: string): Promise<string> {
    const standing = sql`SELECT author_id AS "authorId" FROM posts WHERE id = ${id} AND deleted_at IS NULL`;
    const post = await this.db.row<Pick<PostEntity, 'authorId'>>(standing);
    if (!post || !(await this.visibility.hold(viewerId, post.authorId))) throw notFound('post');
    if (!(await this.db.row(sql`${standing} FOR SHARE`))) throw notFound('post');
    return post.authorId;
  }

  private async holdPlace(authorId: string, { businessId, showNearby }: CreatePostDto) {
    const { centre, discoverable } = await this.profiles.holdArea(authorId);
    const venue = businessId ? await this.holdVenueOf(authorId, businessId) : undefined;
    if (!(showNearby ?? (!!businessId || discoverable))) return {};
    return { venueId: venue?.id, ...shownNear(venue ?? { ...centre, id: authorId }) };
  }

  private async holdVenueOf(ownerId: string, businessId: string) {
    const { venueId } = await this.businesses.holdOwn(ownerId, businessId);
    return this.db.row<GeoPoint & { id: string }>(
      sql`SELECT id, lat, lon FROM venues WHERE id = ${venueId} FOR SHARE`,
    );
  }

  private async attach(ownerId: string, id: string, urls: string[]): Promise<void> {
    const field = 'mediaUrls';
    const media = await this.attachments.set({ ownerId, to: id, urls, field, allowVideo: true });
    if (media.length > 1 && media.some(({ kind }) => kind === 'video'))
      throw refuseField(400, 'invalid_input', field, POST_MEDIA_RULE);
    await this.db.orm.update(PostEntity, id, { media });
  }
}
