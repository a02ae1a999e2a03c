import { Id, Instant, Line, ListOf, Prose, textRule } from '../rules/fields.js';
import type { ListingSummary } from './listings.js';
import { MEDIA_LIMITS, type Media } from './media.js';
import { OtherPlayerDto, type PlayerSummary } from './users.js';

export const MESSAGE_LIMITS = {
  text: { max: 4000 },
  photos: { max: 4 },
  clientId: { min: 1, max: 100 },
  perMinute: 1200,
} as const;

export class OpenConversationDto extends OtherPlayerDto {
  @Id({ nullable: true }) listingId?: string | null;
}

/** The payload of `message:send`. It needs text, photos or both. */
export class SendMessageDto {
  @Id() conversationId!: string;
  /** Sending it again in this conversation returns the first message and stores nothing. */
  @Line(MESSAGE_LIMITS.clientId) clientId!: string;
  @Prose(MESSAGE_LIMITS.text, { optional: true }) text?: string;
  @ListOf(textRule(MEDIA_LIMITS.url), MESSAGE_LIMITS.photos, { optional: true }) photoUrls?: string[];
}

export class MarkReadDto {
  /** The `createdAt` of the newest message that was shown. Without it, all count as read. */
  @Instant({ optional: true }) until?: string;
}

export class ChatDeletionsQuery {
  /** The `checkedAt` of the last reply. */
  @Instant({ optional: true }) since?: string;
}

/** Tells a phone that was away which of the threads that it keeps have had messages deleted. */
export interface ChatDeletions {
  conversationIds: string[];
  checkedAt: string;
}

export interface Message {
  id: string;
  conversationId: string;
  /** `null` for a deleted user. */
  senderId: string | null;
  clientId: string;
  text: string;
  photos: Media[];
  deleted: boolean;
  /** Later than that of every message before it in its conversation. */
  createdAt: string;
}

export interface Conversation {
  id: string;
  memberIds: string[];
  /** The other member; `null` for a deleted user. */
  player: PlayerSummary | null;
  blockedByMe: boolean;
  listingId: string | null;
  /** It outlives the listing, though not its seller's account. */
  listingTitle: string | null;
  /** The listing, for as long as the viewer can open it. */
  listing: ListingSummary | null;
  lastMessage: Message | null;
  lastMessageAt: string | null;
  unreadCount: number;
}

export interface ChatServerEvents {
  /** Goes to every device of both members. */
  'message:new': Message;
  /** Its last message, unread count or listing changed, or a message or the other member's account was deleted. */
  'conversation:update': { id: string; hasDeletions?: boolean };
}
