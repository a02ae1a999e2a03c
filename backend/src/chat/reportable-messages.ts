import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Reportable, type Evidence } from '../common/contributions/reportable.js';
import { Db } from '../common/db.service.js';
import { erasesMessages } from './chat.sql.js';
import { MessagesService } from './messages.service.js';

const CONTEXT_MESSAGES = 5;

@Injectable()
export class ReportableMessages extends Reportable {
  readonly kind = 'message';

  constructor(
    private readonly db: Db,
    private readonly messages: MessagesService,
  ) {
    super();
  }

  async evidence(id: string, reporterId: string): Promise<Evidence | undefined> {
    const message = await this.messages.find(reporterId, id);
    if (!message || message.deleted) return undefined;
    // Read from the table, which still names a sender whose account is being deleted: they may yet keep it.
    const [reported, ...before] = await this.db.rows<Evidence['context'][number]>(sql`
      SELECT sender_id AS "authorId", coalesce(nullif(text, ''), '(photo)') AS text FROM messages
      WHERE conversation_id = ${message.conversationId} AND created_at <= ${message.createdAt}
        AND NOT deleted AND NOT ${erasesMessages('sender_id')}
      ORDER BY created_at DESC LIMIT ${CONTEXT_MESSAGES + 1}`);
    return (
      reported && {
        ...reported,
        mediaIds: message.photos.map((photo) => photo.id),
        context: before.reverse(),
      }
    );
  }

  takeDown(id: string): Promise<void> {
    return this.messages.blank([id]);
  }
}
