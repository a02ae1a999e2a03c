import type { ChatDeletions, Conversation, OpenConversationDto, Page, PageQuery } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import type { Viewer } from '../accounts/caller.js';
import { Db } from '../common/db.service.js';
import { Paging } from '../common/paging.service.js';
import { notFound, Refusal, refuseField } from '../common/refusal.js';
import { LISTING_SUMMARY_COLUMNS, listingOpenTo } from '../listings/listing.mapper.js';
import { MarketService } from '../listings/market.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { BlockEffect } from '../users/blocks.service.js';
import { playerOf } from '../users/player.mapper.js';
import { notBlockedWith, notLeaving } from '../users/visibility.js';
import { Visibility } from '../users/visibility.service.js';
import { ChatMapper, type ConversationRow } from './chat.mapper.js';
import { conversationsOf, isUnreadBy, MESSAGE_COLUMNS } from './chat.sql.js';
import { ConversationEntity } from './entities/conversation.entity.js';

export const cannotMessage = () => new Refusal(403, 'cannot_message', "You can't message this user");

const conversationRows = (viewerId: string, where: Sql): Sql => sql`
  SELECT c.id, c.listing_id AS "listingId", c.last_message_at AS "lastMessageAt",
    CASE
      WHEN NOT ${notLeaving('c.other_id')} THEN NULL
      WHEN ${notBlockedWith(viewerId, 'c.other_id')} THEN ${playerOf('c.other_id')}
      ELSE json_build_object('id', c.other_id, 'displayName', c.names_at_block ->> c.other_id::text, 'photo', NULL)
    END AS player,
    EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = c.other_id) AS "blockedByMe",
    CASE WHEN ${notLeaving('c.seller_id')} THEN c.listing_title END AS "listingTitle",
    (SELECT to_json(shown) FROM (
      SELECT ${LISTING_SUMMARY_COLUMNS} FROM listings l WHERE l.id = c.listing_id AND ${listingOpenTo(viewerId)}
    ) shown) AS listing,
    (SELECT to_json(newest) FROM (
      SELECT ${MESSAGE_COLUMNS} FROM messages m WHERE m.conversation_id = c.id AND m.created_at = c.last_message_at
    ) newest) AS "lastMessage",
    (SELECT count(*)::int FROM messages WHERE ${isUnreadBy(viewerId)} AND conversation_id = c.id) AS "unreadCount"
  FROM ${conversationsOf(viewerId)} c WHERE ${where}`;

@Injectable()
export class ConversationsService extends BlockEffect {
  constructor(
    private readonly db: Db,
    private readonly paging: Paging,
    private readonly visibility: Visibility,
    private readonly realtime: RealtimeGateway,
    private readonly market: MarketService,
    private readonly mapper: ChatMapper,
  ) {
    super();
  }

  /** A conversation is listed from its first message on, so nobody learns that someone opened one and left. */
  list(viewerId: string, query: PageQuery): Promise<Page<Conversation>> {
    return this.paging.orderedBy<ConversationRow, Conversation>(['lastMessageAt', 'id'], 'DESC', {
      list: 'conversations',
      query,
      rows: conversationRows(viewerId, sql`c.last_message_at IS NOT NULL`),
      toItem: (row) => this.mapper.toConversation(viewerId, row),
    });
  }

  read(viewerId: string, id: string): Promise<Conversation> {
    return this.find(viewerId, sql`c.id = ${id}`);
  }

  /** The other member's id, or `null` once they are purged. Refuses anyone who is not a member. */
  async otherMember(viewerId: string, id: string): Promise<string | null> {
    const row = await this.db.row<{ otherId: string | null }>(
      sql`SELECT other_id AS "otherId" FROM ${conversationsOf(viewerId)} c WHERE id = ${id}`,
    );
    if (!row) throw notFound('conversation');
    return row.otherId;
  }

  open(viewer: Viewer, { userId, listingId = null }: OpenConversationDto): Promise<Conversation> {
    if (userId === viewer.id)
      throw refuseField(400, 'invalid_input', 'userId', 'You cannot message yourself');
    return this.db.transaction(async () => {
      if (!(await this.visibility.hold(viewer.id, userId))) {
        const exists = await this.db.row(
          sql`SELECT FROM users u WHERE u.id = ${userId} AND ${notLeaving('u.id')}`,
        );
        throw exists ? cannotMessage() : notFound('player');
      }
      const [firstId, secondId] = [viewer.id, userId].sort();
      const { sellerId, title: listingTitle } = listingId ? await this.market.read(viewer, listingId) : {};
      if (listingId && sellerId !== firstId && sellerId !== secondId) throw notFound('listing');
      await this.db.insertOnce(ConversationEntity, { firstId, secondId, listingId, listingTitle, sellerId });
      return this.find(
        viewer.id,
        sql`c.other_id = ${userId} AND c.listing_id IS NOT DISTINCT FROM ${listingId}`,
      );
    });
  }

  countUnread(viewerId: string): Promise<number> {
    return this.db.count(sql`SELECT FROM messages WHERE ${isUnreadBy(viewerId)}`);
  }

  async markRead(viewerId: string, id: string, until = 'infinity'): Promise<void> {
    await this.otherMember(viewerId, id);
    const read = await this.db.rows(sql`
      UPDATE messages SET unread_by = NULL
      WHERE unread_by = ${viewerId} AND conversation_id = ${id} AND created_at <= ${until} RETURNING 1`);
    if (read.length > 0) this.realtime.emit([viewerId], 'conversation:update', { id });
  }

  /** Has the members' phones drop their copies of these threads: at once, or when they next ask for `deletionsSince`. */
  async announceDeletions(ids: string[]): Promise<void> {
    const changed = await this.db.rows<{ id: string; memberIds: string[] }>(sql`
      UPDATE conversations SET last_deletion_at = clock_timestamp() WHERE id = ANY(${ids})
      RETURNING id, array_remove(ARRAY[first_id, second_id], NULL) AS "memberIds"`);
    for (const { id, memberIds } of changed)
      this.realtime.emit(memberIds, 'conversation:update', { id, hasDeletions: true });
  }

  async deletionsSince(viewerId: string, since = '-infinity'): Promise<ChatDeletions> {
    const { ids = [], now = new Date() } =
      (await this.db.row<{ ids: string[]; now: Date }>(sql`
        SELECT ARRAY(SELECT id FROM ${conversationsOf(viewerId)} c WHERE last_deletion_at >= ${since}) AS ids, now()`)) ??
      {};
    return { conversationIds: ids, checkedAt: now.toISOString() };
  }

  async onBlock(userId: string, otherId: string): Promise<void> {
    const [firstId, secondId] = [userId, otherId].sort();
    await this.db.rows(sql`
      UPDATE conversations SET names_at_block = names_at_block || jsonb_build_object(u.id, u.display_name)
      FROM users u WHERE u.id = ${otherId} AND first_id = ${firstId} AND second_id = ${secondId}`);
  }

  private async find(viewerId: string, where: Sql): Promise<Conversation> {
    const row = await this.db.row<ConversationRow>(conversationRows(viewerId, where));
    if (!row) throw notFound('conversation');
    return this.mapper.toConversation(viewerId, row);
  }
}
