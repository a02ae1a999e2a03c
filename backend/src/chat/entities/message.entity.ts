import { Column, Entity, Index } from 'typeorm';
import { Created, Reference } from '../../common/columns.js';
import type { StoredMedia } from '../../media/entities/upload.entity.js';
import { User } from '../../users/entities/user.entity.js';
import { ConversationEntity } from './conversation.entity.js';

@Entity('messages')
@Index(['conversationId', 'createdAt'], { unique: true })
@Index(['senderId', 'createdAt'])
@Index('messages_unread', ['unreadBy', 'conversationId'], { where: 'unread_by IS NOT NULL' })
export class MessageEntity extends Created {
  @Reference(() => ConversationEntity) conversationId!: string;
  @Reference(() => User, { nullable: true }) senderId!: string | null;
  @Column('text') clientId!: string;
  @Column('text') text!: string;
  @Column('jsonb', { default: [] }) photos!: StoredMedia[];
  /** Its recipient, until they read it or it is deleted. */
  @Reference(() => User, { nullable: true }) unreadBy!: string | null;
  /** Its text and photos are gone, and the row stays as "Message deleted". */
  @Column('boolean', { default: false }) deleted!: boolean;
}
