import { metresBetween, type GeoPoint, type Post } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { businessOf } from '../businesses/business-summary.sql.js';
import { MediaLinks } from '../media/media-links.service.js';
import { toDistanceKm } from '../users/home-area.js';
import { PlayerMapper, playerOf, type PlayerRow } from '../users/player.mapper.js';
import { visibleTo } from '../users/visibility.js';
import type { PostEntity } from './entities/post.entity.js';
import { commentShownTo } from './posts.sql.js';

export type PostRow = Pick<PostEntity, 'id' | 'text' | 'media' | 'lat' | 'lon' | 'createdAt'> &
  Pick<Post, 'business' | 'isMine' | 'likeCount' | 'commentCount' | 'liked'> & {
    author: PlayerRow;
    showsDistance: boolean;
  };

/**
 * Selects a `PostRow` for each row of `posts p` that matches. Likes and comments are counted as they are read, since
 * blocks make the counts differ from viewer to viewer; so no deletion, undo or race can leave one wrong.
 */
export const postRows = (viewerId: string, which: Sql): Sql => sql`
  SELECT p.id, p.text, p.media, p.lat, p.lon, p.created_at AS "createdAt", p.author_id = ${viewerId} AS "isMine",
    ${playerOf('p.author_id')} AS author, ${businessOf('p.business_id')} AS business,
    p.venue_id IS NOT NULL OR (SELECT discoverable FROM users WHERE id = p.author_id) AS "showsDistance",
    (SELECT count(*)::int FROM comments c WHERE ${commentShownTo(viewerId)}) AS "commentCount", liking.*
  FROM posts p, LATERAL (
    SELECT count(*)::int AS "likeCount", bool_or(l.user_id = ${viewerId}) IS TRUE AS liked
    FROM likes l WHERE l.post_id = p.id AND ${visibleTo(viewerId, 'l.user_id')}
  ) liking
  WHERE ${which}`;

@Injectable()
export class PostMapper {
  constructor(
    private readonly players: PlayerMapper,
    private readonly links: MediaLinks,
  ) {}

  toPost(row: PostRow, origin: GeoPoint): Post {
    const { id, business, isMine, text, lat, lon, likeCount, commentCount, liked } = row;
    const author = business && !isMine ? null : this.players.toSummary(row.author);
    const point = lat === null || lon === null ? null : { lat, lon };
    return {
      id,
      authorId: author?.id ?? null,
      author,
      businessId: business?.id ?? null,
      business,
      isMine,
      text,
      media: row.media.map((stored) => this.links.toMedia(stored)),
      showNearby: point !== null,
      distanceKm: point && row.showsDistance ? toDistanceKm(metresBetween(origin, point)) : null,
      likeCount,
      commentCount,
      liked,
      createdAt: row.createdAt.toISOString(),
    };
  }
}
