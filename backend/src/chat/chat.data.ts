import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { PersonalData } from '../common/contributions/personal-data.js';
import { Db } from '../common/db.service.js';
import { archivePath } from '../media/media.data.js';
import { playerOf } from '../users/player.mapper.js';
import { notLeaving, visibleTo } from '../users/visibility.js';
import { conversationsOf, erasesMessages } from './chat.sql.js';
import { ConversationsService } from './conversations.service.js';
import type { MessageEntity } from './entities/message.entity.js';

@Injectable()
export class ChatData extends PersonalData {
  readonly tables = ['conversations', 'messages'];

  constructor(
    private readonly db: Db,
    private readonly conversations: ConversationsService,
  ) {
    super();
  }

  /** What the other member wrote is theirs, so the archive has the sent messages alone. */
  async export(userId: string) {
    const sent = await this.db.rows<Pick<MessageEntity, 'photos'>>(sql`
      SELECT CASE WHEN ${visibleTo(userId, 'c.other_id')} THEN ${playerOf('c.other_id')} ->> 'displayName' END AS "to",
        CASE WHEN ${notLeaving('c.seller_id')} THEN c.listing_title END AS listing,
        m.conversation_id AS "conversationId", m.text, m.photos, m.created_at AS "createdAt"
      FROM messages m JOIN ${conversationsOf(userId)} c ON c.id = m.conversation_id
      WHERE m.sender_id = ${userId} AND NOT m.deleted ORDER BY c.created_at, c.id, m.created_at`);
    return { messages: sent.map((message) => ({ ...message, photos: message.photos.map(archivePath) })) };
  }

  /** Their photos, and their text if they asked, leave the other members' phones now. */
  override async onLeaving(userId: string): Promise<void> {
    await this.db.rows(sql`
      UPDATE messages SET unread_by = NULL
      WHERE sender_id = ${userId} AND unread_by IS NOT NULL AND ${erasesMessages('sender_id')}`);
    const begun = await this.db.rows<{ id: string }>(
      sql`SELECT id FROM ${conversationsOf(userId)} c WHERE last_message_at IS NOT NULL`,
    );
    await this.conversations.announceDeletions(begun.map(({ id }) => id));
  }

  async erase(userId: string, limit: number): Promise<number> {
    return (await this.disownMessages(userId, limit)) || this.leaveConversations(userId, limit);
  }

  private async disownMessages(userId: string, limit: number): Promise<number> {
    const erases = erasesMessages('sender_id');
    const disowned = await this.db.rows(sql`
      UPDATE messages SET sender_id = NULL, client_id = '', photos = '[]',
        deleted = deleted OR ${erases}, text = CASE WHEN ${erases} THEN '' ELSE text END
      WHERE id = ANY(ARRAY(SELECT id FROM messages WHERE sender_id = ${userId} LIMIT ${limit})) RETURNING 1`);
    return disowned.length;
  }

  /** A conversation goes once it has nobody left to read it, or nothing to read. */
  private async leaveConversations(userId: string, limit: number): Promise<number> {
    const left = await this.db.rows<{ id: string }>(sql`
      UPDATE conversations SET first_id = nullif(first_id, ${userId}), second_id = nullif(second_id, ${userId}),
        seller_id = nullif(seller_id, ${userId}), names_at_block = '{}',
        listing_title = CASE WHEN seller_id <> ${userId} THEN listing_title END
      WHERE id = ANY(ARRAY(SELECT id FROM ${conversationsOf(userId)} c LIMIT ${limit})) RETURNING id`);
    await this.db.rows(sql`
      DELETE FROM conversations
      WHERE id = ANY(${left.map(({ id }) => id)}) AND (coalesce(first_id, second_id) IS NULL OR last_message_at IS NULL)`);
    return left.length;
  }
}
