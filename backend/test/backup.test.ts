import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runSql } from '../../dev/database.js';
import { createDatabase, dropDatabase } from './support/database.js';
import { startInstance } from './support/faults.js';
import { serverForFile } from './support/index.js';
import { createPopulatedScenario, READ_ROUTE_NAMES, ROUTES } from './support/routes/index.js';
import { buildRequest } from './support/routes/route.js';
import type { Scenario } from './support/routes/scenario.js';
import { sendRequest } from './support/routes/send-request.js';

const runCommand = promisify(execFile);

const server = serverForFile();
let scenario: Scenario;
let backupDirectory: string;
let restoredEnv;

// The same commands as in docs/deployment.md.
beforeAll(async () => {
  scenario = await createPopulatedScenario(server);
  await scenario.get('stranger');
  backupDirectory = await mkdtemp(join(tmpdir(), 'cuetown-backup-'));
  restoredEnv = {
    ...server.env,
    DATABASE_URL: await createDatabase(),
    MEDIA_DIR: join(backupDirectory, 'media'),
  };

  const dumpPath = join(backupDirectory, 'cuetown.dump');
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, server.env.DATABASE_URL]);
  await cp(server.env.MEDIA_DIR, restoredEnv.MEDIA_DIR, { recursive: true });
  await runCommand('pg_restore', [
    '--no-owner',
    '--exit-on-error',
    `--dbname=${restoredEnv.DATABASE_URL}`,
    dumpPath,
  ]);
});

afterAll(async () => {
  await dropDatabase(restoredEnv.DATABASE_URL);
  await rm(backupDirectory, { recursive: true });
});

const readAllTables = (databaseUrl: string) =>
  runSql(
    databaseUrl,
    `SELECT tablename, query_to_xml(format('SELECT t::text FROM %I t ORDER BY 1', tablename), true, true, '') AS rows
     FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename`,
  );

test('the restored database has the same rows in every table', async () => {
  const expectedTables = await readAllTables(server.env.DATABASE_URL);

  expect(JSON.stringify(expectedTables)).toContain(scenario.owner.email);
  expect(await readAllTables(restoredEnv.DATABASE_URL)).toEqual(expectedTables);
});

test('a signed-in player can use every read route, media included', async () => {
  const restored = await startInstance(restoredEnv);
  const { owner } = scenario;

  for (const routeName of READ_ROUTE_NAMES.filter((name) => ROUTES[name].access.anonymous !== 'ok')) {
    const request = await buildRequest(ROUTES[routeName], scenario, owner);
    const { outcome } = await sendRequest(restored.url, owner, routeName, request);
    expect(outcome, routeName).toBe(ROUTES[routeName].access.owner);
  }
});

test('the restored server accepts writes and delivers queued mail', async () => {
  const restored = await startInstance(restoredEnv);
  const participant = (await scenario.get('stranger')).withUrl(restored.url);
  const eventPath = `/events/${await scenario.get('eventId')}`;

  expect(await participant.post(`${eventPath}/join`)).toMatchObject({ participantCount: 3 });
  await scenario.owner.withUrl(restored.url).post(`${eventPath}/cancel`, {});

  expect((await server.mailbox.take(participant.email)).subject).toMatch(/cancelled/i);
});
