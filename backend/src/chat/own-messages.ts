import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { OwnContent } from '../common/contributions/own-content.js';
import { MessagesService } from './messages.service.js';

@Injectable()
export class OwnMessages extends OwnContent {
  readonly kind = 'message';

  constructor(private readonly messages: MessagesService) {
    super();
  }

  rows(userId: string): Sql {
    return sql`
      SELECT id, created_at AS "createdAt", text, photos -> 0 AS photo, conversation_id AS "opensId"
      FROM messages WHERE sender_id = ${userId} AND NOT deleted`;
  }

  remove(_: string, ids: string[]): Promise<void> {
    return this.messages.blank(ids);
  }
}
