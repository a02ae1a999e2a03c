import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { Account } from '../../accounts/entities/account.entity.js';
import { InstantColumn, Reference } from '../../common/columns.js';

export type CodePurpose = 'signIn' | 'confirmIdentity' | 'changeEmail' | 'deleteAccount';

/** The one open link and code for an address and a purpose. A resend replaces both, and keeps the wrong tries. */
@Entity('email_codes')
export class EmailCode {
  @PrimaryColumn('text') email!: string;
  @PrimaryColumn('text') purpose!: CodePurpose;
  /** Set when only this account may spend it. */
  @Index() @Reference(() => Account, { nullable: true }) accountId!: string | null;
  @Index() @Column('text') tokenHash!: string;
  @Column('text') codeHash!: string;
  @InstantColumn() expiresAt!: Date;
  @Column('int', { default: 0 }) wrongTries!: number;
  @InstantColumn({ nullable: true }) lastWrongAt!: Date | null;
}
