import { Entity, Index } from 'typeorm';
import { Reference } from '../../common/columns.js';
import { PostEntity } from './post.entity.js';
import { Written } from './written.js';

@Entity('comments')
@Index('comments_by_post', ['postId', 'createdAt', 'id', 'authorId', 'deletedAt'])
@Index('comments_by_author', ['authorId', 'createdAt', 'id'])
export class CommentEntity extends Written {
  @Reference(() => PostEntity) postId!: string;
}
