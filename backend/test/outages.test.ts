import { randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { BackgroundPool } from '../dist/common/background-pool.service.js';
import { readSettings } from '../dist/config/settings.js';
import { startServer } from '../dist/start-server.js';
import { talk } from './support/chat.js';
import { lockTable, queueMail, waitForEventListeners } from './support/faults.js';
import { newAddress, serverForFile } from './support/index.js';
import { startTcpProxy, type TcpProxy } from './support/tcp-proxy.js';

let databaseProxy: TcpProxy;
let smtpProxy: TcpProxy;
// Registered before the server's own hook, so that it runs after the server has stopped.
afterAll(() => Promise.all([databaseProxy.close(), smtpProxy.close()]));

const server = serverForFile();
beforeAll(async () => {
  databaseProxy = await startTcpProxy(server.env.DATABASE_URL, 5432);
  smtpProxy = await startTcpProxy(server.env.SMTP_URL);
  await server.app.close();
  server.app = await startServer(
    readSettings({
      ...server.env,
      DATABASE_URL: databaseProxy.url,
      SMTP_URL: smtpProxy.url,
      LOG_LEVEL: 'silent',
    }),
  );
  await waitForEventListeners(server.env.DATABASE_URL, 1);
});

const getHealth = () => server.anonymous.call('GET', '/health');
const HEALTHY = { status: 200, body: { status: 'ok' } };

// The tests share one outage, because the server waits up to three seconds before it listens for events again.
describe('database connections cut', () => {
  const UNAVAILABLE = { statusCode: 503, code: 'database_unavailable' };
  const team = { name: 'Break Builders', clientId: randomUUID() };
  let player, recipient, thread, interruptedReply, mailRecipient;

  // At the cut, a socket is open, a transaction is half done and a mail is being sent.
  beforeAll(async () => {
    [player, recipient] = await server.players(2);
    thread = await talk(player, recipient);
    await thread.say('Hello');
    const lock = await lockTable(server.env.DATABASE_URL, 'team_members');
    interruptedReply = player.call('POST', '/teams', team);
    await lock.waitForBlockedWrite();
    smtpProxy.pause();
    [mailRecipient] = await Promise.all([queueMail(server), smtpProxy.waitForConnection()]);

    databaseProxy.cut();

    smtpProxy.resume();
    await lock.release();
    await waitForEventListeners(server.env.DATABASE_URL, 0);
    await server.mailbox.take(mailRecipient);
    await databaseProxy.waitForConnection();
  });

  test('the request in progress gives 503', async () => {
    expect((await interruptedReply).body).toMatchObject(UNAVAILABLE);
  });

  test('a new request gives 503, not a sign-out', async () => {
    await expect(player.get('/users/me')).rejects.toMatchObject(UNAVAILABLE);
  });

  test('a socket handshake gives 503', async () => {
    await expect(player.connect()).rejects.toMatchObject({ data: UNAVAILABLE });
  });

  test('a send is acknowledged with 503', async () => {
    expect(await thread.say('Still there?')).toMatchObject({ ok: false, error: UNAVAILABLE });
  });

  test('/health gives 503 and names the database', async () => {
    expect(await getHealth()).toMatchObject({ status: 503, body: { database: 'down', mail: 'up' } });
  });

  test('no broken connection stays checked out of the background pool', async () => {
    await expect.poll(() => server.app.get(BackgroundPool).totalCount).toBe(0);
  });

  describe('and restored', () => {
    beforeAll(async () => {
      databaseProxy.resume();
      await waitForEventListeners(server.env.DATABASE_URL, 1);
    });

    test('/health is ok', async () => {
      expect(await getHealth()).toMatchObject(HEALTHY);
    });

    test('a retry of the interrupted request creates one complete team', async () => {
      await player.post('/teams', team);

      expect(await player.all('/teams/mine')).toMatchObject([{ name: team.name, memberCount: 1 }]);
    });

    test('a socket that may have missed events is closed', async () => {
      await expect.poll(() => thread.socket.connected).toBe(false);
    });

    test('a new socket receives messages', async () => {
      const recipientThread = await talk(recipient, player);

      const { message } = await (await talk(player, recipient)).say('Back again');

      await expect.poll(() => recipientThread.heard('message:new')).toEqual([message]);
    });

    test('newly queued mail is delivered', async () => {
      expect(await server.mailbox.take(await queueMail(server))).toMatchObject({
        subject: 'Event cancelled',
      });
    });

    test('the job whose result was not recorded is run again after five minutes', async () => {
      await server.sql(
        `UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '5 minutes'`,
      );

      await server.sweep();

      expect(await server.mailbox.take(mailRecipient)).toMatchObject({ subject: 'Event cancelled' });
    });
  });
});

test('/health reports a database that accepts connections and never answers', async () => {
  databaseProxy.pause();
  onTestFinished(databaseProxy.resume);

  expect(await getHealth()).toMatchObject({ status: 503, body: { database: 'down' } });
});

describe('SMTP down', () => {
  test('/health is degraded until it is back', async () => {
    smtpProxy.cut();
    expect(await getHealth()).toMatchObject({ status: 200, body: { status: 'degraded', mail: 'down' } });

    smtpProxy.resume();
    expect(await getHealth()).toMatchObject(HEALTHY);
  });

  test('a sign-in link gives 503 until it is back', async () => {
    const email = newAddress();
    const requestLink = () => server.anonymous.post('/auth/email-link', { email });

    smtpProxy.cut();
    await expect(requestLink()).rejects.toMatchObject({ statusCode: 503, code: 'mail_unavailable' });

    smtpProxy.resume();
    await requestLink();
    expect(server.mailbox.unread(email)).toHaveLength(1);
  });

  test('password sign-up succeeds', async () => {
    smtpProxy.cut();

    const credentials = { email: newAddress(), password: 'chalk every shot', mode: 'signUp' };

    expect(await server.anonymous.status('POST', '/auth/password', credentials)).toBe(200);
  });

  test('a queued mail is delivered once it is back', async () => {
    smtpProxy.cut();
    const [recipient] = await Promise.all([queueMail(server), smtpProxy.waitForConnection()]);

    smtpProxy.resume();

    expect(await server.mailbox.take(recipient)).toMatchObject({ subject: 'Event cancelled' });
  });
});

describe('media directory unwritable', () => {
  /** Puts a regular file at the directory's path: unlike permission bits, that stops root too. */
  async function breakMediaDirectory() {
    const { MEDIA_DIR } = server.env;
    await rename(MEDIA_DIR, `${MEDIA_DIR}.moved`);
    await writeFile(MEDIA_DIR, '');
  }

  async function restoreMediaDirectory() {
    const { MEDIA_DIR } = server.env;
    await rm(MEDIA_DIR);
    await rename(`${MEDIA_DIR}.moved`, MEDIA_DIR);
  }

  test('/health is degraded until it is writable', async () => {
    await breakMediaDirectory();
    expect(await getHealth()).toMatchObject({ status: 200, body: { status: 'degraded', media: 'down' } });

    await restoreMediaDirectory();
    expect(await getHealth()).toMatchObject(HEALTHY);
  });

  test('an upload gives 503 until it is writable', async () => {
    const player = await server.player();

    await breakMediaDirectory();
    await expect(player.upload()).rejects.toMatchObject({ statusCode: 503, code: 'storage_unavailable' });

    await restoreMediaDirectory();
    expect(await player.status('GET', (await player.upload()).url)).toBe(200);
  });
});
