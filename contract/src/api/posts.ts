import { Flag, Id, ListOf, Prose, textRule } from '../rules/fields.js';
import type { BusinessSummary } from './businesses.js';
import { CreationDto, RadiusQuery } from './common.js';
import { MEDIA_LIMITS, type Media } from './media.js';
import type { PlayerSummary } from './users.js';

export const POST_LIMITS = { text: { max: 2000 }, photos: 4, comment: { min: 1, max: 500 } } as const;

export const POST_MEDIA_RULE = `A post takes up to ${POST_LIMITS.photos} photos, or one video`;

export class CreatePostDto extends CreationDto {
  @Prose(POST_LIMITS.text, {
    optional: true,
    also: (text, { mediaUrls }) =>
      !text &&
      !(Array.isArray(mediaUrls) && mediaUrls.length > 0) &&
      'Write something, or add a photo or a video',
  })
  text: string = '';
  /** The `url` of each upload, in the order shown. */
  @ListOf(textRule(MEDIA_LIMITS.url), { max: POST_LIMITS.photos }, { optional: true }) mediaUrls?: string[];
  /** If left out, it follows the author's `discoverable`, and is on for a business. */
  @Flag({ optional: true }) showNearby?: boolean;
  @Id({ nullable: true }) businessId?: string | null;
}

/** The feed, unless it names an author or a business. */
export class PostsQuery extends RadiusQuery {
  @Id({ optional: true }) authorId?: string;
  @Id({ optional: true }) businessId?: string;
}

export class CreateCommentDto extends CreationDto {
  @Prose(POST_LIMITS.comment, { missing: 'Write a comment' }) text!: string;
}

export interface Post {
  id: string;
  /** A business's update names its author to nobody else. */
  authorId: string | null;
  author: PlayerSummary | null;
  businessId: string | null;
  business: BusinessSummary | null;
  isMine: boolean;
  text: string;
  media: Media[];
  showNearby: boolean;
  /** Whole kilometres; `null` unless it is shown nearby, from a venue or by a discoverable author. */
  distanceKm: number | null;
  /** Both counts cover what the viewer can see. */
  likeCount: number;
  commentCount: number;
  liked: boolean;
  createdAt: string;
}

export interface PostComment {
  id: string;
  postId: string;
  authorId: string;
  author: PlayerSummary;
  text: string;
  createdAt: string;
}
