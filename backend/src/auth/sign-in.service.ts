import {
  appLink,
  type EmailLinkDto,
  type KeepAccountDto,
  type PasswordSignInDto,
  type SignInReply,
  type VerifyEmailDto,
} from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { AccountsService } from '../accounts/accounts.service.js';
import type { Caller } from '../accounts/caller.js';
import { Account } from '../accounts/entities/account.entity.js';
import { getPurgeTime } from '../accounts/purge-time.js';
import { SessionsService } from '../accounts/sessions.service.js';
import { Db } from '../common/db.service.js';
import { invalid, Refusal, refuseField } from '../common/refusal.js';
import { Secrets } from '../common/secrets.service.js';
import { Settings } from '../config/settings.js';
import { MailService, type Letter } from '../mail/mail.service.js';
import { EmailCodes } from './email-codes.service.js';
import { letters } from './letters.js';
import { hashPassword, passwordMatches } from './passwords.js';

const audience = 'keep-account';

const wrongPassword = () =>
  refuseField(401, 'wrong_credentials', 'password', 'The e-mail address or password is wrong');
const cannotKeep = () =>
  new Refusal(403, 'cannot_keep', 'This offer to keep the account has run out. Sign in again.');

@Injectable()
export class SignInService {
  constructor(
    private readonly db: Db,
    private readonly jwt: JwtService,
    private readonly settings: Settings,
    private readonly secrets: Secrets,
    private readonly accounts: AccountsService,
    private readonly sessions: SessionsService,
    private readonly codes: EmailCodes,
    private readonly mail: MailService,
  ) {}

  async signUp({ email, password, deviceName }: PasswordSignInDto): Promise<SignInReply> {
    const passwordHash = await hashPassword(password);
    const reply = await this.admit(deviceName, async () => {
      if (await this.db.insertOnce(Account, { email, passwordHash })) return this.accounts.lock({ email });
      throw refuseField(409, 'email_taken', 'email', 'This address already has an account. Sign in instead.');
    });
    // Signing up does not wait for the mail server: the profile offers to send the proof again.
    this.mail.send(await this.writeLetter(email, 'proveAddress')).catch(() => undefined);
    return reply;
  }

  async signIn({ email, password, deviceName }: PasswordSignInDto): Promise<SignInReply> {
    const passwordHash = (await this.db.orm.findOneBy(Account, { email }))?.passwordHash;
    if (!(await passwordMatches(password, passwordHash)) || !passwordHash) throw wrongPassword();
    // The password may have been changed or dropped while it was being checked.
    return this.admit(deviceName, () => this.accounts.lock({ email, passwordHash }, wrongPassword));
  }

  async sendLink({ email, resetPassword }: EmailLinkDto): Promise<void> {
    await this.mail.send(await this.writeLetter(email, resetPassword ? 'resetPassword' : 'signIn'));
  }

  async verify(dto: VerifyEmailDto, caller?: Caller): Promise<SignInReply> {
    const email = await this.spend(dto);
    const newHash = dto.newPassword && (await hashPassword(dto.newPassword));
    const prove = async () => {
      await this.db.insertOnce(Account, { email });
      const account = await this.accounts.lock({ email });
      const signedInHere = caller?.id === account.id;
      // Whoever registered the address before its owner proved it must not keep a way in.
      if (newHash || (!account.emailProvenAt && !signedInHere)) {
        account.passwordHash = newHash ?? null;
        await this.sessions.endAll(account.id, caller?.sessionId);
        await this.codes.voidAll(account);
      }
      account.emailProvenAt ??= new Date();
      return this.db.orm.save(account);
    };
    return this.admit(dto.deviceName, prove, caller);
  }

  async keepAccount({ keepToken, deviceName }: KeepAccountDto): Promise<SignInReply> {
    const offer = await this.jwt
      .verifyAsync<{ sub: string; stamp: string }>(keepToken, { audience })
      .catch(() => undefined);
    if (!offer) throw cannotKeep();
    return this.admit(deviceName, async () => {
      const account = await this.accounts.lock({ id: offer.sub }, cannotKeep);
      if (!account.statusIfKept || this.getKeepStamp(account) !== offer.stamp) throw cannotKeep();
      const kept = {
        status: account.statusIfKept,
        statusIfKept: null,
        deletionRequestedAt: null,
        eraseMessages: false,
      };
      return this.db.orm.save(Object.assign(account, kept));
    });
  }

  /** Signs in to the account that `find` locks. One that is being deleted is refused, though what `find` wrote stays. */
  private async admit(
    deviceName: string | undefined,
    find: () => Promise<Account>,
    caller?: Caller,
  ): Promise<SignInReply> {
    const outcome = await this.db.transaction(async () => {
      const account = await find();
      if (account.deletionRequestedAt) return this.offerToKeep(account, account.deletionRequestedAt);
      return this.sessions.start(
        account.id,
        deviceName,
        caller?.id === account.id ? caller.sessionId : undefined,
      );
    });
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  }

  private offerToKeep(account: Account, requestedAt: Date): Refusal {
    return new Refusal(403, 'account_deleting', 'This account is being deleted', {
      purgeAt: getPurgeTime(requestedAt),
      keepToken:
        account.statusIfKept &&
        this.jwt.sign(
          { stamp: this.getKeepStamp(account) },
          { subject: account.id, audience, expiresIn: '15m' },
        ),
    });
  }

  /** Binds a `keepToken` to one deletion request, and invalidates it when the address is proven or the password changes. */
  private getKeepStamp({ deletionRequestedAt, emailProvenAt, passwordHash }: Account): string {
    return this.secrets.digest(audience, JSON.stringify([deletionRequestedAt, emailProvenAt, passwordHash]));
  }

  private async spend({ token, email, code }: VerifyEmailDto): Promise<string> {
    if (token) return this.codes.spendToken('signIn', token);
    if (!email || !code)
      throw invalid({ code: "Send the link's token, or the e-mail address with its code" });
    await this.codes.spendCode('signIn', email, code);
    return email;
  }

  private async writeLetter(to: string, kind: 'signIn' | 'resetPassword' | 'proveAddress'): Promise<Letter> {
    const { token, code } = await this.codes.issue('signIn', to);
    const url = appLink(this.settings.PUBLIC_URL, kind === 'resetPassword' ? kind : 'signIn', token);
    return { ...letters[kind], to, code, action: { label: 'Open Cuetown', url } };
  }
}
