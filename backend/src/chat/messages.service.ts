import type { Message, Page, PageQuery, SendMessageDto } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Db } from '../common/db.service.js';
import { Paging } from '../common/paging.service.js';
import { forbidden, notFound, refuseField } from '../common/refusal.js';
import { Secrets } from '../common/secrets.service.js';
import { Attachments } from '../media/attachments.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { Visibility } from '../users/visibility.service.js';
import { ChatMapper, type MessageRow } from './chat.mapper.js';
import { MESSAGE_COLUMNS } from './chat.sql.js';
import { cannotMessage, ConversationsService } from './conversations.service.js';
import { MessageEntity } from './entities/message.entity.js';

@Injectable()
export class MessagesService {
  constructor(
    private readonly db: Db,
    private readonly paging: Paging,
    private readonly secrets: Secrets,
    private readonly attachments: Attachments,
    private readonly visibility: Visibility,
    private readonly realtime: RealtimeGateway,
    private readonly conversations: ConversationsService,
    private readonly mapper: ChatMapper,
  ) {}

  async list(viewerId: string, conversationId: string, query: PageQuery): Promise<Page<Message>> {
    await this.conversations.otherMember(viewerId, conversationId);
    return this.paging.orderedBy<MessageRow, Message>(['createdAt'], 'DESC', {
      list: 'messages',
      query,
      rows: sql`SELECT ${MESSAGE_COLUMNS} FROM messages m WHERE m.conversation_id = ${conversationId}`,
      toItem: (row) => this.mapper.toMessage(row),
    });
  }

  /** A message in one of this member's conversations. */
  find(memberId: string, id: string): Promise<MessageRow | undefined> {
    return this.db.row<MessageRow>(sql`
      SELECT ${MESSAGE_COLUMNS} FROM messages m JOIN conversations c ON c.id = m.conversation_id
      WHERE m.id = ${id} AND ${memberId} IN (c.first_id, c.second_id)`);
  }

  async send(senderId: string, dto: SendMessageDto): Promise<Message> {
    const { conversationId, clientId, text, photoUrls } = dto;
    if (!text && !photoUrls?.length)
      throw refuseField(400, 'invalid_input', 'text', 'Write a message or add a photo');
    const otherId = await this.conversations.otherMember(senderId, conversationId);
    if (!otherId) throw cannotMessage();

    const id = this.secrets.creationId(senderId, `${conversationId}:${clientId}`);
    const sent = await this.db.transaction(
      async () =>
        (await this.visibility.hold(senderId, otherId)) && this.deliver(id, [senderId, otherId], dto),
    );
    if (sent) return sent;
    // A resend is acknowledged like the first send, even if a block has come between the two.
    const earlier = await this.find(senderId, id);
    if (!earlier) throw cannotMessage();
    return this.mapper.toMessage(earlier);
  }

  async delete(viewerId: string, id: string): Promise<void> {
    const message = await this.find(viewerId, id);
    if (!message) throw notFound('message');
    if (message.senderId !== viewerId) throw forbidden('Only its sender can delete a message');
    await this.blank([id]);
  }

  /** Turns messages, whoever's they are, into "Message deleted". */
  blank(ids: string[]): Promise<void> {
    return this.db.transaction(async () => {
      const blanked = await this.db.rows<Pick<MessageRow, 'conversationId'>>(sql`
        UPDATE messages SET deleted = TRUE, text = '', photos = '[]', unread_by = NULL
        WHERE id = ANY(${ids}) AND NOT deleted RETURNING conversation_id AS "conversationId"`);
      await this.attachments.hide(ids);
      await this.conversations.announceDeletions(blanked.map(({ conversationId }) => conversationId));
    });
  }

  /** Stores a message and tells both members, unless it is stored already. Times rise in the order of the commits. */
  private async deliver(
    id: string,
    members: [senderId: string, otherId: string],
    { conversationId, clientId, text = '', photoUrls: urls = [] }: SendMessageDto,
  ): Promise<Message | undefined> {
    const [ownerId, otherId] = members;
    const row = await this.db.row<MessageRow>(sql`
      WITH c AS (
        UPDATE conversations SET last_message_at = greatest(clock_timestamp(), last_message_at + interval '1 millisecond')
        WHERE id = ${conversationId} AND NOT EXISTS (SELECT FROM messages WHERE id = ${id}) RETURNING id, last_message_at
      )
      INSERT INTO messages AS m (id, conversation_id, created_at, sender_id, unread_by, client_id, text)
      SELECT ${id}, c.id, c.last_message_at, ${ownerId}, ${otherId}, ${clientId}, ${text} FROM c
      RETURNING ${MESSAGE_COLUMNS}`);
    if (!row) return undefined;
    if (urls.length > 0) {
      row.photos = await this.attachments.set({
        ownerId,
        to: id,
        urls,
        field: 'photoUrls',
        readerIds: members,
      });
      await this.db.orm.update(MessageEntity, id, { photos: row.photos });
    }
    const message = this.mapper.toMessage(row);
    this.realtime.emit(members, 'message:new', message);
    this.realtime.emit(members, 'conversation:update', { id: conversationId });
    return message;
  }
}
