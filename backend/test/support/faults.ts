import pg from 'pg';
import { onTestFinished, vi } from 'vitest';
import { runSql } from '../../../dev/database.js';
import { readSettings } from '../../dist/config/settings.js';
import { MailService } from '../../dist/mail/mail.service.js';
import { startServer } from '../../dist/start-server.js';
import { backdateDeletion } from './own-data.js';
import { newAddress, type TestServer } from './test-server.js';

/** Starts another server instance in this process, which closes when the current test ends. */
export async function startInstance(env: Record<string, string>) {
  const app = await startServer(readSettings({ ...env, PORT: '0', DATABASE_POOL_SIZE: '3' }));
  onTestFinished(() => app.close());
  return { app, url: await app.getUrl() };
}

const waitUntil = (condition: () => Promise<boolean>) => vi.waitUntil(condition, { timeout: 30_000 });

async function countRows(databaseUrl: string, fromClause: string): Promise<number> {
  return (await runSql(databaseUrl, `SELECT FROM ${fromClause}`)).length;
}

const countConnections = (databaseUrl: string, condition: string) =>
  countRows(databaseUrl, `pg_stat_activity WHERE datname = current_database() AND ${condition}`);

/** Waits until `instanceCount` instances are subscribed to each other's socket events. */
export async function waitForEventListeners(databaseUrl: string, instanceCount: number): Promise<void> {
  const isListening = `state = 'idle' AND query LIKE 'LISTEN "socket.io%'`;
  await waitUntil(async () => (await countConnections(databaseUrl, isListening)) === instanceCount);
}

export async function waitForEmptyMailQueue(databaseUrl: string): Promise<void> {
  await waitUntil(async () => (await countRows(databaseUrl, 'graphile_worker.jobs')) === 0);
}

/** Adds a mail to the queue, and returns its recipient. */
export async function queueMail(server: TestServer): Promise<string> {
  const to = newAddress();
  await server.app.get(MailService).queue({ to, subject: 'Event cancelled', paragraphs: ['It is off.'] });
  return to;
}

/** Blocks writes to `table`, which holds a transaction of the server at a known statement. */
export async function lockTable(databaseUrl: string, table: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`BEGIN; LOCK TABLE ${table} IN SHARE MODE`);
  return {
    release: () => client.end(),
    async waitForBlockedWrite() {
      await waitUntil(async () => (await countConnections(databaseUrl, `wait_event = 'relation'`)) > 0);
    },
  };
}

/** Requests the deletion of an account, and backdates the request so that the next sweep purges it. */
export async function schedulePurge(server: TestServer, player): Promise<void> {
  await player.delete('/users/me');
  await backdateDeletion(server, player);
}

export async function hasAccount(server: TestServer, player): Promise<boolean> {
  return (await server.sql('SELECT FROM accounts WHERE id = $1', [player.id])).length > 0;
}
