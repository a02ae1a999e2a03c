import { Column, Entity, Index } from 'typeorm';
import { Created, InstantColumn, Reference } from '../../common/columns.js';
import { Account } from './account.entity.js';

/** One signed-in device. */
@Entity('sessions')
export class Session extends Created {
  @Index() @Reference(() => Account) accountId!: string;
  @Column('text') refreshHash!: string;
  @Index() @InstantColumn({ default: () => 'now()' }) refreshedAt!: Date;
  @Column('text') deviceName!: string;
}
