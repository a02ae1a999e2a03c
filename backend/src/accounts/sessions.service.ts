import { randomBytes, randomUUID } from 'node:crypto';
import { isId, type SignInReply } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import sql, { type Sql } from 'sql-template-tag';
import { Contributions } from '../common/contributions/contributions.service.js';
import { Sweep } from '../common/contributions/sweep.js';
import { Db } from '../common/db.service.js';
import { Refusal } from '../common/refusal.js';
import { Secrets } from '../common/secrets.service.js';
import type { Caller } from './caller.js';
import { Session } from './entities/session.entity.js';

/** How long the token before the current one still works, for a phone that never got the reply. */
const RETRY_GRACE_MS = 60_000;
const IDLE_DAYS = 180;
const audience = 'api';

/** Told when sign-ins end. */
export abstract class SignOutListener {
  abstract onSignedOut(sessionIds: string[]): void;
}

const signedOut = () => new Refusal(401, 'unauthorized', 'Sign in to continue');

@Injectable()
export class SessionsService extends Sweep {
  constructor(
    private readonly db: Db,
    private readonly jwt: JwtService,
    private readonly secrets: Secrets,
    private readonly contributions: Contributions,
  ) {
    super();
  }

  /** With the id of a sign-in that the device already has, renews that one. */
  async start(accountId: string, deviceName = '', id: string = randomUUID()): Promise<SignInReply> {
    const refreshToken = `${id}.${randomBytes(32).toString('hex')}`;
    await this.db.orm.upsert(Session, { id, accountId, deviceName, refreshHash: this.hash(refreshToken) }, [
      'id',
    ]);
    return this.replyFor(id, refreshToken);
  }

  /** Each token's successor follows from it, so a retry gets the very reply that was lost. Any other reuse ends the sign-in. */
  async refresh(token: string): Promise<SignInReply> {
    const [id = ''] = token.split('.');
    if (!isId(id)) throw signedOut();
    const next = `${id}.${this.secrets.digest('next-refresh', token)}`;
    const refreshHash = this.hash(next);
    await this.db.orm.update(
      Session,
      { id, refreshHash: this.hash(token) },
      { refreshHash, refreshedAt: new Date() },
    );
    const session = await this.db.orm.findOneBy(Session, { id, refreshHash });
    if (session && Date.now() - session.refreshedAt.getTime() < RETRY_GRACE_MS)
      return this.replyFor(id, next);
    await this.endWhere(sql`id = ${id}`);
    throw signedOut();
  }

  async identify(accessToken: unknown): Promise<Caller> {
    let sessionId: string;
    try {
      sessionId = this.jwt.verify<{ sid: string }>(String(accessToken), { audience }).sid;
    } catch {
      throw signedOut();
    }
    return this.callerOf(sessionId);
  }

  /** Read on every request, so that sign-out, suspension and deletion take effect at once. */
  async callerOf(sessionId: string): Promise<Caller> {
    const caller = await this.db.row<Caller>(sql`
      SELECT a.id, s.id AS "sessionId", a.status = 'suspended' AS "readOnly",
        (SELECT json_build_object('lat', home_lat, 'lon', home_lon) FROM users WHERE id = a.id) AS home
      FROM sessions s JOIN accounts a ON a.id = s.account_id
      WHERE s.id = ${sessionId} AND a.status <> 'deleting'`);
    if (!caller) throw signedOut();
    return caller;
  }

  /** Says whether the account had such a sign-in. */
  async end(accountId: string, sessionId: string): Promise<boolean> {
    return (await this.endWhere(sql`account_id = ${accountId} AND id = ${sessionId}`)) > 0;
  }

  async endAll(accountId: string, keptSessionId: string | null = null): Promise<void> {
    await this.endWhere(sql`account_id = ${accountId} AND id IS DISTINCT FROM ${keptSessionId}`);
  }

  async run(): Promise<void> {
    await this.endWhere(sql`refreshed_at < now() - make_interval(days => ${IDLE_DAYS})`);
  }

  private async endWhere(condition: Sql): Promise<number> {
    const ended = await this.db.rows<{ id: string }>(
      sql`DELETE FROM sessions WHERE ${condition} RETURNING id`,
    );
    for (const listener of this.contributions.of(SignOutListener))
      listener.onSignedOut(ended.map(({ id }) => id));
    return ended.length;
  }

  private hash(refreshToken: string): string {
    return this.secrets.digest('refresh', refreshToken);
  }

  private async replyFor(sessionId: string, refreshToken: string): Promise<SignInReply> {
    const { id, readOnly, home } = await this.callerOf(sessionId);
    const accessToken = this.jwt.sign({ sid: sessionId }, { subject: id, audience, expiresIn: '15m' });
    return { accessToken, refreshToken, userId: id, readOnly, hasProfile: home !== null };
  }
}
