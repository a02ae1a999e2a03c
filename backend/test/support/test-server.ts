import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DataSource } from 'typeorm';
import { freePort } from '../../../dev/ports.js';
import { SessionsService } from '../../dist/accounts/sessions.service.js';
import { Contributions } from '../../dist/common/contributions/contributions.service.js';
import { Sweep } from '../../dist/common/contributions/sweep.js';
import { readSettings } from '../../dist/config/settings.js';
import { startServer } from '../../dist/start-server.js';
import { Client } from './client.js';
import { createDatabase, dropDatabase } from './database.js';
import './fast-password-hash.js';
import { startMailbox } from './mailbox.js';
import { NEW_YORK } from './places.js';

export const newAddress = () => `${randomUUID().slice(0, 13)}@example.com`;

/** The built server, on a database, a media folder and an SMTP server of its own. */
export class TestServer {
  app;
  env;
  url: string;
  mailbox: Awaited<ReturnType<typeof startMailbox>>;
  anonymous: Client;

  async start(templateUrl?: string, env = {}) {
    this.mailbox = await startMailbox();
    const DATABASE_URL = await createDatabase(templateUrl);
    const PORT = String(await freePort());
    this.url = `http://127.0.0.1:${PORT}`;
    this.env = {
      DATABASE_URL,
      PORT,
      PUBLIC_URL: this.url,
      SMTP_URL: this.mailbox.url,
      MAIL_FROM: 'Cuetown <hello@cuetown.test>',
      CONTACT_EMAIL: 'help@cuetown.test',
      JWT_SECRET: randomBytes(32).toString('hex'),
      MEDIA_DIR: await mkdtemp(join(tmpdir(), 'cuetown-media-')),
      LOG_LEVEL: 'error',
      DATABASE_POOL_SIZE: '6',
      ...env,
    };
    this.app = await startServer(readSettings(this.env));
    this.anonymous = new Client(this.url);
    return this;
  }

  async stop() {
    await this.app?.close();
    await this.mailbox.close();
    await dropDatabase(this.env.DATABASE_URL);
    await rm(this.env.MEDIA_DIR, { recursive: true, force: true });
  }

  /** For what no route does: moving the clock, and looking at what is stored. */
  sql = (text: string, values?: unknown[]) => this.app.get(DataSource).query(text, values);

  /** The device that got this sign-in reply. */
  signedIn({ accessToken, refreshToken, userId }, email?: string): Client {
    return Object.assign(new Client(this.url, accessToken), { id: userId, refreshToken, email });
  }

  /** A signed-in account with a proven address, no password and no profile. */
  async account(email = newAddress()): Promise<Client> {
    const [{ id }] = await this.sql(
      'INSERT INTO accounts (email, email_proven_at) VALUES ($1, now()) RETURNING id',
      [email],
    );
    return this.secondDevice({ id, email });
  }

  async secondDevice({ id, email }): Promise<Client> {
    return this.signedIn(await this.app.get(SessionsService).start(id), email);
  }

  async player(profile = {}): Promise<Client> {
    const client = await this.account();
    const usual = {
      displayName: 'Sam Player',
      gameTypes: ['eightBall'],
      skill: 'intermediate',
      homePoint: NEW_YORK,
      discoverable: true,
    };
    await client.put('/users/me', { ...usual, ...profile });
    return client;
  }

  players = (count: number, profile = {}) =>
    Promise.all(Array.from({ length: count }, () => this.player(profile)));

  setStatus = (client: Client, status: string) =>
    this.sql('UPDATE accounts SET status = $2 WHERE id = $1', [client.id, status]);

  /** Runs the minute's housekeeping now, and throws what it throws. */
  async sweep() {
    for (const sweep of this.app.get(Contributions).of(Sweep)) await sweep.run();
  }

  async storedFiles(): Promise<string[]> {
    const entries = await readdir(this.env.MEDIA_DIR, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
  }
}
