import { once } from 'node:events';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { Sweeps } from '../dist/common/sweeps.service.js';
import { talk } from './support/chat.js';
import { createDatabase, dropDatabase } from './support/database.js';
import {
  hasAccount,
  lockTable,
  queueMail,
  schedulePurge,
  startInstance,
  waitForEmptyMailQueue,
  waitForEventListeners,
} from './support/faults.js';
import { serverForFile } from './support/index.js';

const server = serverForFile();
let secondInstance;

beforeEach(async () => {
  secondInstance = await startInstance(server.env);
  await waitForEventListeners(server.env.DATABASE_URL, 2);
});

test.each([
  ['a short message', 'Race to seven?'],
  ["a message larger than PostgreSQL's NOTIFY payload", '🎱'.repeat(4000)],
])('%s reaches a socket on the other instance', async (_, text) => {
  const [sender, recipient] = await server.players(2);
  const senderThread = await talk(sender, recipient);
  const recipientThread = await talk(recipient.withUrl(secondInstance.url), sender);

  const { message } = await senderThread.say(text);

  await expect.poll(() => recipientThread.heard('message:new')).toEqual([message]);
});

test('a sign-out on one instance closes the socket on the other', async () => {
  const player = await server.player();
  const disconnection = once(await player.connect(secondInstance.url), 'disconnect');

  await player.post('/auth/signout');

  expect((await disconnection)[0]).toBe('io server disconnect');
});

test('an upload to one instance is served by the other', async () => {
  const { url } = await (await server.player()).upload();

  const bytes = await server.anonymous.withUrl(secondInstance.url).get(new URL(url).pathname);

  expect(bytes).toEqual(await server.anonymous.get(url));
});

test('each queued mail is sent once', async () => {
  const recipients = await Promise.all(Array.from({ length: 12 }, () => queueMail(server)));

  await waitForEmptyMailQueue(server.env.DATABASE_URL);

  expect(recipients.map((recipient) => server.mailbox.unread(recipient).length)).toEqual(Array(12).fill(1));
});

test('an instance skips the sweeps while the other runs them', async () => {
  const player = await server.player();
  await schedulePurge(server, player);
  const lock = await lockTable(server.env.DATABASE_URL, 'practice_sessions');
  const firstRun = server.app.get(Sweeps).run();
  await lock.waitForBlockedWrite();

  // This would block on the same lock if it ran the purge too.
  await secondInstance.app.get(Sweeps).run();

  await lock.release();
  await firstRun;
  expect(await hasAccount(server, player)).toBe(false);
});

test('two instances that start together on an empty database both serve requests', async () => {
  const env = { ...server.env, DATABASE_URL: await createDatabase() };
  onTestFinished(async () => void (await dropDatabase(env.DATABASE_URL)));

  const instances = await Promise.all([startInstance(env), startInstance(env)]);

  for (const { url } of instances)
    expect(await server.anonymous.get(`${url}/health`)).toMatchObject({ status: 'ok' });
});
