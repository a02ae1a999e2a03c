import { randomUUID } from 'node:crypto';
import type { PasswordSignInDto } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { DateTime } from 'luxon';
import { IsNull, LessThan, Not } from 'typeorm';
import { AccountsService } from '../../accounts/accounts.service.js';
import type { Caller } from '../../accounts/caller.js';
import { Account } from '../../accounts/entities/account.entity.js';
import { Session } from '../../accounts/entities/session.entity.js';
import { SessionsService } from '../../accounts/sessions.service.js';
import { passwordMatches } from '../../auth/passwords.js';
import { Db } from '../../common/db.service.js';
import { refuseField } from '../../common/refusal.js';

const audience = 'console';
const deviceName = 'Moderator console';
const SIGN_IN_HOURS = 12;

const MODERATOR = { isModerator: true, status: 'active', emailProvenAt: Not(IsNull()) } as const;

const refused = () =>
  refuseField(401, 'wrong_credentials', 'password', "This is not a moderator's address and password");

/** A console sign-in is a device like any other, so it ends with a new password and can be ended from the app. */
@Injectable()
export class ConsoleSignIn {
  constructor(
    private readonly db: Db,
    private readonly jwt: JwtService,
    private readonly accounts: AccountsService,
    private readonly sessions: SessionsService,
  ) {}

  /** The token for the cookie. */
  async start({ email, password }: PasswordSignInDto): Promise<string> {
    const passwordHash = (await this.db.orm.findOneBy(Account, { email, ...MODERATOR }))?.passwordHash;
    if (!(await passwordMatches(password, passwordHash)) || !passwordHash) throw refused();
    const sid = randomUUID();
    await this.db.transaction(async () => {
      const { id: accountId } = await this.accounts.lock({ email, passwordHash, ...MODERATOR }, refused);
      const expired = LessThan(DateTime.utc().minus({ hours: SIGN_IN_HOURS }).toJSDate());
      await this.db.orm.delete(Session, { accountId, deviceName, createdAt: expired });
      await this.sessions.start(accountId, deviceName, sid);
    });
    return this.jwt.sign({ sid }, { audience, expiresIn: `${SIGN_IN_HOURS}h` });
  }

  async moderatorWith(token: string): Promise<Caller | undefined> {
    const claims = await this.jwt.verifyAsync<{ sid: string }>(token, { audience }).catch(() => undefined);
    const session = claims && (await this.db.orm.findOneBy(Session, { id: claims.sid }));
    const isAllowed =
      session && (await this.db.orm.existsBy(Account, { id: session.accountId, ...MODERATOR }));
    return isAllowed ? this.sessions.callerOf(session.id) : undefined;
  }
}
