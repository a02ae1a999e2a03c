import { randomBytes, randomInt } from 'node:crypto';
import { AUTH_LIMITS } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import type { Account } from '../accounts/entities/account.entity.js';
import { Sweep } from '../common/contributions/sweep.js';
import { Db } from '../common/db.service.js';
import { Refusal, refuseField } from '../common/refusal.js';
import { Secrets } from '../common/secrets.service.js';
import { EmailCode, type CodePurpose } from './entities/email-code.entity.js';

const { codeDigits, codeMinutes, wrongCodesADay } = AUTH_LIMITS;

@Injectable()
export class EmailCodes extends Sweep {
  constructor(
    private readonly db: Db,
    private readonly secrets: Secrets,
  ) {
    super();
  }

  async issue(purpose: CodePurpose, email: string, accountId: string | null = null) {
    const token = randomBytes(32).toString('base64url');
    const code = String(randomInt(10 ** codeDigits)).padStart(codeDigits, '0');
    const expiresAt = new Date(Date.now() + codeMinutes * 60_000);
    const row = {
      email,
      purpose,
      accountId,
      tokenHash: this.hash(token),
      codeHash: this.hash(code),
      expiresAt,
    };
    await this.db.orm.upsert(EmailCode, row, ['email', 'purpose']);
    return { token, code };
  }

  /** Returns the address that the link was sent to. Wrong codes never close a link, which cannot be guessed. */
  spendToken(purpose: CodePurpose, token: string): Promise<string> {
    return this.addressFrom(
      sql`DELETE FROM email_codes WHERE ${this.openLink(purpose, token)} RETURNING email`,
    );
  }

  /** The address that an open link was sent to. It spends nothing. */
  addressOf(purpose: CodePurpose, token: string): Promise<string> {
    return this.addressFrom(sql`SELECT email FROM email_codes WHERE ${this.openLink(purpose, token)}`);
  }

  /** Call it outside a transaction: a wrong try must count although the request is refused. */
  async spendCode(
    purpose: CodePurpose,
    email: string,
    code: string,
    accountId: string | null = null,
  ): Promise<void> {
    const open = sql`purpose = ${purpose} AND email = ${email} AND account_id IS NOT DISTINCT FROM ${accountId} AND expires_at > now()`;
    // The try is counted before it is judged, so parallel guesses gain nothing.
    const counted = await this.db.row(sql`
      UPDATE email_codes SET wrong_tries = wrong_tries + 1, last_wrong_at = now()
      WHERE ${open} AND wrong_tries < ${wrongCodesADay} RETURNING 1`);
    if (
      counted &&
      (await this.db.row(
        sql`DELETE FROM email_codes WHERE ${open} AND code_hash = ${this.hash(code)} RETURNING 1`,
      ))
    )
      return;
    if (!counted && (await this.db.row(sql`SELECT FROM email_codes WHERE ${open}`))) {
      const way = purpose === 'signIn' ? 'Open the link in the e-mail instead.' : 'Try again tomorrow.';
      throw refuseField(
        429,
        'too_many_codes',
        'code',
        `The limit is ${wrongCodesADay} wrong codes a day. ${way}`,
      );
    }
    throw refuseField(400, 'wrong_code', 'code', 'This code is wrong or has expired');
  }

  async voidAll({ id, email }: Pick<Account, 'id' | 'email'>): Promise<void> {
    await this.db.rows(
      sql`UPDATE email_codes SET expires_at = 'epoch' WHERE email = ${email} OR account_id = ${id}`,
    );
  }

  async run(): Promise<void> {
    await this.db.rows(
      sql`UPDATE email_codes SET wrong_tries = 0, last_wrong_at = NULL WHERE last_wrong_at < now() - interval '1 day'`,
    );
    await this.db.rows(sql`DELETE FROM email_codes WHERE expires_at < now() AND wrong_tries = 0`);
  }

  private openLink(purpose: CodePurpose, token: string): Sql {
    return sql`purpose = ${purpose} AND token_hash = ${this.hash(token)} AND expires_at > now()`;
  }

  private async addressFrom(query: Sql): Promise<string> {
    const link = await this.db.row<{ email: string }>(query);
    if (!link)
      throw new Refusal(400, 'link_expired', 'This link has expired or was already used. Ask for a new one.');
    return link.email;
  }

  private hash(secret: string): string {
    return this.secrets.digest('email-code', secret);
  }
}
