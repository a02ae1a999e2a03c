import type { INestApplication } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { SessionsService } from '../../backend/dist/accounts/sessions.service.js';
import { hashPassword } from '../../backend/dist/auth/passwords.js';
import { readSettings } from '../../backend/dist/config/settings.js';
import { startServer } from '../../backend/dist/start-server.js';
import { ApiClient, Refused } from '../api-client.js';
import { seedChats } from './chats.js';
import { renewEvents } from './events.js';
import { DEMO_PASSWORD, emailOf } from './logins.js';
import { seedMarket } from './market.js';
import { PLAYER_NAMES, renewOffers, seedConnections, seedPlayers } from './players.js';
import { renewPosts, seedPosts } from './posts.js';
import { renewPractice } from './practice.js';
import { renewTeamEvents, seedTeams } from './teams.js';
import type { Town } from './town.js';
import { seedBusinesses, seedVenues } from './venues.js';

const SEEDS = [
  seedPlayers,
  seedVenues,
  seedBusinesses,
  seedTeams,
  seedMarket,
  seedPosts,
  seedConnections,
  seedChats,
];
const RENEWALS = [renewOffers, renewEvents, renewTeamEvents, renewPosts, renewPractice];

const DEVICE = 'Demo seeder';
const MODERATOR = emailOf('Moderator');

async function signEveryoneIn(server: INestApplication): Promise<Town> {
  const [db, url] = [server.get(DataSource), await server.getUrl()];
  const players = new Map<string, ReturnType<Town['as']>>();
  const accounts = await db.query<{ id: string; email: string }[]>(
    `SELECT id, email FROM accounts WHERE email = ANY($1) AND status = 'active'`,
    [PLAYER_NAMES.map(emailOf)],
  );
  for (const { id, email } of accounts) {
    const { accessToken } = await server.get(SessionsService).start(id, DEVICE);
    players.set(email, Object.assign(new ApiClient(url, accessToken), { id }));
  }
  return {
    as: (name) => players.get(emailOf(name)) ?? Object.assign(new ApiClient(url), { id: '' }),
    sql: (text, values) => db.query(text, values),
    idOf: async (table, name) =>
      (
        await db.query<{ id: string }[]>(`SELECT id FROM ${table} WHERE name = $1 ORDER BY created_at`, [
          name,
        ])
      )[0]?.id,
  };
}

async function seed(server: INestApplication): Promise<void> {
  const db = server.get(DataSource);
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const register = (emails: string[], isModerator: boolean) =>
    db.query(
      'INSERT INTO accounts (email, email_proven_at, password_hash, is_moderator) SELECT unnest($1::text[]), now(), $2, $3 ON CONFLICT DO NOTHING',
      [emails, passwordHash, isModerator],
    );
  await register(PLAYER_NAMES.map(emailOf), false);
  const town = await signEveryoneIn(server);
  for (const part of [...SEEDS, ...RENEWALS]) await part(town).catch(skipIfRefused);
  await db.query(`UPDATE accounts SET status = 'suspended' WHERE email = $1`, [emailOf('Hugo')]);
  // The moderator comes last, and so marks the town as seeded.
  await register([MODERATOR], true);
}

/** Whoever tries the app may have deleted, blocked or cancelled what a part builds on. */
function skipIfRefused(error: unknown): void {
  if (!(error instanceof Refused)) throw error;
  console.warn(`A part of the demo was left as it is: ${error.message}`);
}

/** Migrates the database, seeds the town once, and brings its dates up to today. */
export async function refreshDemo(environment: Record<string, string>): Promise<void> {
  const server = await startServer(readSettings({ ...environment, HOST: '127.0.0.1', PORT: '0' }));
  const db = server.get(DataSource);
  try {
    const [isSeeded] = await db.query<object[]>('SELECT FROM accounts WHERE email = $1', [MODERATOR]);
    if (!isSeeded) return await seed(server);
    const town = await signEveryoneIn(server);
    for (const part of RENEWALS) await part(town).catch(skipIfRefused);
  } finally {
    await db.query('DELETE FROM sessions WHERE device_name = $1', [DEVICE]);
    await server.close();
  }
}
