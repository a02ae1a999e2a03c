import { Entity, Index, Unique } from 'typeorm';
import { Created, Reference } from '../../common/columns.js';
import { User } from '../../users/entities/user.entity.js';
import { PostEntity } from './post.entity.js';

@Entity('likes')
@Unique(['postId', 'userId'])
@Index(['userId', 'createdAt', 'id'])
export class LikeEntity extends Created {
  @Reference(() => PostEntity) postId!: string;
  @Reference(() => User) userId!: string;
}
