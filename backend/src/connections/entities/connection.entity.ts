import type { ConnectionStatus } from '@cuetown/contract';
import { Check, Column, Entity, Index } from 'typeorm';
import { Created, Reference } from '../../common/columns.js';
import { User } from '../../users/entities/user.entity.js';

@Entity('connections')
@Index('connections_one_per_pair', { synchronize: false })
@Index('connections_from', ['fromUserId', 'status', 'toUserId'])
@Index('connections_to', ['toUserId', 'status', 'fromUserId'])
@Check('from_user_id <> to_user_id')
export class ConnectionEntity extends Created {
  @Reference(() => User) fromUserId!: string;
  @Reference(() => User) toUserId!: string;
  @Column('text') status!: ConnectionStatus;
}
