import type { Conversation, Message } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import { ListingMapper, type ListingSummaryRow } from '../listings/listing.mapper.js';
import { MediaLinks } from '../media/media-links.service.js';
import { PlayerMapper, type PlayerRow } from '../users/player.mapper.js';
import type { MessageEntity } from './entities/message.entity.js';

/** Its time is text when the row comes nested in another as JSON. */
export type MessageRow = Omit<MessageEntity, 'unreadBy' | 'createdAt'> & { createdAt: Date | string };

export interface ConversationRow extends Pick<
  Conversation,
  'id' | 'blockedByMe' | 'listingId' | 'listingTitle' | 'unreadCount'
> {
  player: PlayerRow | null;
  listing: ListingSummaryRow | null;
  lastMessage: MessageRow | null;
  lastMessageAt: Date | null;
}

@Injectable()
export class ChatMapper {
  constructor(
    private readonly links: MediaLinks,
    private readonly players: PlayerMapper,
    private readonly listings: ListingMapper,
  ) {}

  /** A deleted user's text stays, but their photos go with their other files. */
  toMessage({
    id,
    conversationId,
    senderId,
    clientId,
    text,
    photos,
    deleted,
    createdAt,
  }: MessageRow): Message {
    return {
      id,
      conversationId,
      senderId,
      clientId,
      text: deleted ? '' : text,
      photos: senderId ? photos.map((photo) => this.links.toMedia(photo)) : [],
      deleted,
      createdAt: new Date(createdAt).toISOString(),
    };
  }

  toConversation(viewerId: string, row: ConversationRow): Conversation {
    const { id, player, blockedByMe, listingId, listing, lastMessage, unreadCount } = row;
    return {
      id,
      memberIds: player ? [viewerId, player.id].sort() : [viewerId],
      player: player && this.players.toSummary(player),
      blockedByMe,
      listingId,
      listingTitle: listing?.title ?? row.listingTitle,
      listing: listing && this.listings.toSummary(listing),
      lastMessage: lastMessage && this.toMessage(lastMessage),
      lastMessageAt: row.lastMessageAt?.toISOString() ?? null,
      unreadCount,
    };
  }
}
