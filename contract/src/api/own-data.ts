import { Email, Flag, idRule, Instant, ListOf } from '../rules/fields.js';
import type { TeamHandover } from './teams.js';

/** The kinds that My content lists. */
export const CONTENT_KINDS = [
  'post',
  'comment',
  'like',
  'listing',
  'message',
  'event',
  'venue',
  'regular',
  'team',
  'business',
  'practice',
] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

/** The kinds whose deletion can be undone, for `UNDO_SECONDS`. */
export const UNDOABLE_KINDS: readonly ContentKind[] = ['post', 'comment', 'listing'];

/** How many items can be named in one request, and so how large a deletion can be undone. */
export const CHOSEN_ITEMS = { max: 2000 } as const;

export const offersUndo = (kind: ContentKind, count: number): boolean =>
  UNDOABLE_KINDS.includes(kind) && count <= CHOSEN_ITEMS.max;

export type ContentCounts = Record<ContentKind, number>;

export interface OwnItem {
  id: string;
  createdAt: string;
  /** The item's title or text, or ''. */
  text: string;
  /** The calendar date of an event or a practice entry. */
  date?: string;
  thumbnailUrl: string | null;
  /** For a post or a like: whether the post has a video, which has no thumbnail. */
  hasVideo?: boolean;
  /** The post, conversation or other thing that a tap opens. */
  opensId: string | null;
}

export class OlderThanQuery {
  @Instant({ optional: true }) before?: string;
}

export interface CountedContent {
  count: number;
  /** Deleting with this takes the items counted, and none made since. */
  before: string;
}

/** Either the chosen `ids`, or everything made `before` a moment. */
export class DeleteContentDto extends OlderThanQuery {
  @ListOf(idRule, CHOSEN_ITEMS, {
    optional: true,
    also: (_, dto) => dto.before !== undefined && 'Send ids or before, not both',
  })
  ids?: string[];
}

export interface DeletedContent {
  count: number;
  /** What to restore for Undo. Empty where there is no Undo. */
  undoIds: string[];
}

export class RestoreContentDto {
  @ListOf(idRule, CHOSEN_ITEMS) ids!: string[];
}

export interface HostedEvent {
  id: string;
  title: string;
  /** The calendar date at its venue. */
  date: string;
  /** The number of other users who joined it or are on its waiting list. */
  playerCount: number;
}

/** What deleting the account now would do to its events and teams. */
export interface DeletionPreview {
  purgeAt: string;
  /** The soonest of the `cancelledEventCount` events that would be cancelled. */
  cancelledEvents: HostedEvent[];
  cancelledEventCount: number;
  /** Seats held at other users' upcoming events. */
  freedSeatCount: number;
  captainedTeams: TeamHandover[];
  otherTeamCount: number;
}

export class DeleteAccountDto {
  /** "Also erase my messages". Otherwise the other person keeps their text, under "Deleted user". */
  @Flag({ optional: true }) eraseMessages?: boolean;
}

export class DeletionLinkDto {
  @Email() email!: string;
}

export interface AccountDeletionReply {
  purgeAt: string;
  /** Whether signing in until then offers "Keep my account". */
  canBeKept: boolean;
}

export const archiveName = (date: string): string => `cuetown-data-${date}.zip`;
