import { fork } from 'node:child_process';
import { once } from 'node:events';
import { DataSource } from 'typeorm';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { freePort } from '../../dev/ports.js';
import { Contributions } from '../dist/common/contributions/contributions.service.js';
import { PersonalData } from '../dist/common/contributions/personal-data.js';
import { readSettings } from '../dist/config/settings.js';
import { ConnectionsData } from '../dist/connections/connections.data.js';
import { AccountPurge } from '../dist/own-data/account-purge.sweep.js';
import { startServer } from '../dist/start-server.js';
import {
  deleteAndBackdate,
  endGracePeriod,
  getAccountRow,
  getUploadIds,
  keepAccount,
  listUploadFiles,
  runPurge,
  signInByLink,
} from './support/account-deletion.js';
import { serverForFile } from './support/index.js';
import { backdateDeletion, createFullAccount, findTablesContaining } from './support/own-data.js';

const server = serverForFile({ LOG_LEVEL: 'silent' });
afterEach(() => {
  vi.restoreAllMocks();
});

describe('PersonalData declarations', () => {
  const getDeclaredTables = () =>
    server.app
      .get(Contributions)
      .of(PersonalData)
      .flatMap(({ tables }) => tables);

  test('cover every table that references a user or an account', async () => {
    const personalTables = await server.sql(`
      SELECT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid IN ('users'::regclass, 'accounts'::regclass)
      UNION SELECT table_name::text FROM information_schema.columns WHERE table_schema = 'public'
        AND column_name ~ '(user|account|author|owner|player|member|sender)_ids?$|(created|edited)_by$|email'`);
    expect(personalTables).toContainEqual({ name: 'posts' });
    expect(personalTables.filter(({ name }) => !getDeclaredTables().includes(name))).toEqual([]);
  });

  test('name only tables that exist', async () => {
    const missingTables = await server.sql(
      'SELECT name FROM unnest($1::text[]) name WHERE to_regclass(name) IS NULL',
      [getDeclaredTables()],
    );
    expect(missingTables).toEqual([]);
  });
});

describe('the purge', () => {
  test('skips an account one hour before its grace period ends', async () => {
    const user = await server.player();
    await user.delete('/users/me');
    await backdateDeletion(server, user, 14 * 24 - 1);
    await runPurge(server);
    expect(await getAccountRow(server, user)).toMatchObject({ status_if_kept: 'active' });
  });

  test('erases the files of the avatar and of an unattached upload', async () => {
    const user = await server.player();
    const [avatar, unattached] = [await user.upload(), await user.upload()];
    const urls = [avatar, unattached].flatMap(({ url, thumbnailUrl }) => [url, thumbnailUrl]);
    const listFiles = async () =>
      (await server.storedFiles()).filter((name) => urls.some((url) => url.endsWith(name)));
    await user.patch('/users/me', { photoUrl: avatar.url });
    await deleteAndBackdate(server, user);
    expect(await listFiles()).toHaveLength(4);

    await runPurge(server);

    expect(await listFiles()).toEqual([]);
    for (const url of urls) expect(await server.anonymous.status('GET', url)).toBe(404);
  });

  test('frees the address for a new account', async () => {
    const user = await server.account();
    await deleteAndBackdate(server, user);
    await runPurge(server);
    const { userId, accessToken } = await signInByLink(server, user);
    expect(accessToken).toBeTruthy();
    expect(userId).not.toBe(user.id);
  });

  describe('that fails for one account', () => {
    const failPurgeOf = (user) =>
      vi.spyOn(server.app.get(ConnectionsData), 'erase').mockImplementation(async (userId) => {
        if (userId === user.id) throw new Error(`Injected failure for userId ${userId}`);
        return 0;
      });

    test('still erases the other accounts', async () => {
      const [failingUser, ...otherUsers] = await server.players(4);
      for (const user of [failingUser, ...otherUsers]) await deleteAndBackdate(server, user);
      failPurgeOf(failingUser);
      await runPurge(server);
      expect(await getAccountRow(server, failingUser)).toMatchObject({ status: 'deleting' });
      for (const user of otherUsers) expect(await getAccountRow(server, user)).toBeUndefined();
    });

    test('does not let the partly erased account be kept', async () => {
      const user = await server.player();
      await deleteAndBackdate(server, user);
      const signInReply = await signInByLink(server, user);
      failPurgeOf(user);
      await runPurge(server);
      expect((await keepAccount(server, signInReply)).body.code).toBe('cannot_keep');
    });
  });
});

describe('with a second server', () => {
  const getSecondServerEnv = async () => ({ ...server.env, PORT: String(await freePort()) });

  async function createDueAccount() {
    const fixture = await createFullAccount(server);
    await fixture.owner.delete('/users/me');
    await endGracePeriod(server, fixture.owner);
    return { ...fixture, uploadIds: await getUploadIds(server, fixture.owner) };
  }

  async function expectPurged({ owner, friend, friendContent, markers, uploadIds }) {
    expect(await findTablesContaining(server, markers.owner)).toEqual([]);
    expect(await findTablesContaining(server, owner.email)).toEqual([]);
    expect(await listUploadFiles(server, uploadIds)).toEqual([]);
    expect(await friend.get(`/events/${friendContent.pastEvent.id}`)).toMatchObject({ participantCount: 1 });
  }

  /** Starts a purge in a child process, and kills that process once it blocks on the user's locked posts. */
  const killServerDuringPurge = (user) =>
    server.app.get(DataSource).transaction(async (manager) => {
      const [{ pid }] = await manager.query(
        'SELECT pg_backend_pid() AS pid FROM posts WHERE author_id = $1 FOR UPDATE',
        [user.id],
      );
      const child = fork(new URL('./support/purge-process.js', import.meta.url), {
        env: await getSecondServerEnv(),
        execArgv: [],
      });
      const exited = once(child, 'exit');
      const isBlocked = async () =>
        (await server.sql('SELECT FROM pg_stat_activity WHERE $1 = ANY(pg_blocking_pids(pid))', [pid]))
          .length > 0;
      await vi.waitUntil(isBlocked, { timeout: 45_000 }).finally(() => child.kill('SIGKILL'));
      await exited;
    });

  test('a purge whose process is killed is finished by the other server', async () => {
    const fixture = await createDueAccount();
    await killServerDuringPurge(fixture.owner);
    expect(await findTablesContaining(server, fixture.markers.owner)).toContain('posts');

    await runPurge(server);

    await expectPurged(fixture);
  });

  test('both servers can purge the same account concurrently', async () => {
    const secondApp = await startServer(readSettings(await getSecondServerEnv()));
    onTestFinished(() => secondApp.close());
    const fixture = await createDueAccount();

    await Promise.all([server.app, secondApp].map((app) => app.get(AccountPurge).run()));

    await expectPurged(fixture);
  });
});
