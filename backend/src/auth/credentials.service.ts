import type { ChangeEmailDto, ChangePasswordDto, ConfirmEmailDto, IdentityProofDto } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service.js';
import type { Caller } from '../accounts/caller.js';
import { Account } from '../accounts/entities/account.entity.js';
import { SessionsService } from '../accounts/sessions.service.js';
import { Db } from '../common/db.service.js';
import { ifTaken, refuseField } from '../common/refusal.js';
import { MailService } from '../mail/mail.service.js';
import { EmailCodes } from './email-codes.service.js';
import { letters } from './letters.js';
import { hashPassword, passwordMatches } from './passwords.js';

const addressTaken = () => refuseField(409, 'email_taken', 'email', 'This address already has an account');

@Injectable()
export class CredentialsService {
  constructor(
    private readonly db: Db,
    private readonly accounts: AccountsService,
    private readonly sessions: SessionsService,
    private readonly codes: EmailCodes,
    private readonly mail: MailService,
  ) {}

  async sendIdentityCode(accountId: string): Promise<void> {
    const { email } = await this.db.orm.findOneByOrFail(Account, { id: accountId });
    await this.sendCode('confirmIdentity', email, accountId);
  }

  async changePassword(caller: Caller, dto: ChangePasswordDto): Promise<void> {
    await this.checkIdentity(caller.id, dto);
    await this.change(caller, { passwordHash: await hashPassword(dto.newPassword) }, 'passwordChanged');
  }

  async requestEmailChange(caller: Caller, dto: ChangeEmailDto): Promise<void> {
    if (await this.db.orm.existsBy(Account, { email: dto.email })) throw addressTaken();
    await this.checkIdentity(caller.id, dto);
    await this.sendCode('changeEmail', dto.email, caller.id);
  }

  async confirmEmailChange(caller: Caller, { email, code }: ConfirmEmailDto): Promise<void> {
    await this.codes.spendCode('changeEmail', email, code, caller.id);
    await this.change(caller, { email, emailProvenAt: new Date() }, 'emailChanged').catch(
      ifTaken(addressTaken),
    );
  }

  private change(
    caller: Caller,
    change: Partial<Account>,
    notice: 'passwordChanged' | 'emailChanged',
  ): Promise<void> {
    return this.db.transaction(async () => {
      const before = await this.accounts.lock({ id: caller.id });
      // This sign-in may have been ended while the proof was being checked.
      await this.sessions.callerOf(caller.sessionId);
      await this.db.orm.update(Account, caller.id, change);
      await this.codes.voidAll(before);
      if (change.passwordHash) await this.sessions.endAll(caller.id, caller.sessionId);
      await this.mail.queue({ ...letters[notice], to: before.email });
    });
  }

  private async checkIdentity(accountId: string, { currentPassword, code }: IdentityProofDto): Promise<void> {
    const { email, passwordHash } = await this.db.orm.findOneByOrFail(Account, { id: accountId });
    if (code) return this.codes.spendCode('confirmIdentity', email, code, accountId);
    if (!currentPassword)
      throw refuseField(400, 'proof_needed', 'currentPassword', 'Enter your current password, or a code');
    if (!(await passwordMatches(currentPassword, passwordHash))) {
      throw refuseField(400, 'wrong_password', 'currentPassword', 'This is not your current password');
    }
  }

  private async sendCode(
    purpose: 'confirmIdentity' | 'changeEmail',
    to: string,
    accountId: string,
  ): Promise<void> {
    const { code } = await this.codes.issue(purpose, to, accountId);
    await this.mail.send({ ...letters[purpose], to, code });
  }
}
