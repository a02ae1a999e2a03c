import { once } from 'node:events';
import { readdir, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import { talk } from './support/chat.js';
import { hostedEvent } from './support/events.js';
import { hasAccount, lockTable, schedulePurge } from './support/faults.js';
import { idsOf, plainPhoto, serverForFile } from './support/index.js';
import { spawnServer, type ServerProcess } from './support/server-process.js';

// This instance outlives each child process, and serves the requests that follow its end.
const server = serverForFile();

async function spawnForTest(): Promise<ServerProcess> {
  const serverProcess = await spawnServer(server.env);
  onTestFinished(async () => void (await serverProcess.kill()));
  return serverProcess;
}

/**
 * Repeats each operation with a rising index, all of them concurrently, and sends SIGKILL once `successCount` calls have
 * succeeded. Returns each operation's successful results; the call after them was interrupted.
 */
async function killDuring(
  serverProcess: ServerProcess,
  successCount: number,
  operations: ((index: number) => Promise<unknown>)[],
) {
  const results = operations.map(() => []);
  await Promise.allSettled(
    operations.map(async (runOperation, operationIndex) => {
      const ownResults = results[operationIndex];
      for (;;) {
        ownResults.push(await runOperation(ownResults.length));
        if (results.flat().length === successCount) void serverProcess.kill('SIGKILL');
      }
    }),
  );
  expect(results.flat().length).toBeGreaterThanOrEqual(successCount);
  return results;
}

describe('SIGKILL', () => {
  test('during sends: acknowledged messages are kept, and resending stores each message once', async () => {
    const serverProcess = await spawnForTest();
    const [recipient, ...senders] = await server.players(5);
    const threads = await Promise.all(
      senders.map((sender) => talk(sender.withUrl(serverProcess.url), recipient)),
    );
    const sendMessage = async (thread, index: number) =>
      (await thread.say(`Message ${index}`, { clientId: `client-${index}` })).message;

    const acknowledged = await killDuring(
      serverProcess,
      30,
      threads.map((thread) => (index) => sendMessage(thread, index)),
    );

    for (const [senderIndex, messages] of acknowledged.entries()) {
      const thread = await talk(senders[senderIndex], recipient);
      const resentMessage = await sendMessage(thread, messages.length);
      expect(await thread.messages()).toEqual([...messages, resentMessage]);
      expect((await recipient.get(`/conversations/${thread.id}`)).unreadCount).toBe(messages.length + 1);
    }
  });

  test('during joins: acknowledged seats are kept, and each count equals its roster', async () => {
    const serverProcess = await spawnForTest();
    const { host, players } = await hostedEvent(server, 5, { capacity: 3, repeatWeeks: 20 });
    const eventIds = idsOf(await host.all('/events/hosting'));
    const joinOrWait = (player, index: number) => player.post(`/events/${eventIds[index]}/wait`);

    const acknowledged = await killDuring(
      serverProcess,
      16,
      players.map((player) => (index) => joinOrWait(player.withUrl(serverProcess.url), index)),
    );

    for (const [playerIndex, events] of acknowledged.entries()) {
      const player = players[playerIndex];
      await joinOrWait(player, events.length);
      for (const { id, attendance } of events)
        expect(await player.get(`/events/${id}`)).toMatchObject({ attendance });
    }
    for (const { id, participantCount } of await host.all('/events/hosting')) {
      expect(await players[0].all(`/events/${id}/participants`)).toHaveLength(participantCount);
      expect(participantCount).toBeLessThanOrEqual(3);
    }
  });

  test('during uploads: acknowledged files are complete, and the sweep leaves no file behind', async () => {
    const serverProcess = await spawnForTest();
    const player = (await server.player()).withUrl(serverProcess.url);
    const photo = await plainPhoto(320, 240);

    const acknowledged = await killDuring(
      serverProcess,
      8,
      Array(4).fill(() => player.upload(photo)),
    );

    for (const url of acknowledged.flat().flatMap((media) => [media.url, media.thumbnailUrl])) {
      const pixels = await sharp(await player.get(url))
        .raw()
        .toBuffer();
      expect(pixels.length).toBe(320 * 240 * 3);
    }
    const incomingDirectory = join(server.env.MEDIA_DIR, 'incoming');
    for (const name of await readdir(incomingDirectory)) await utimes(join(incomingDirectory, name), 0, 0);
    await server.sql(`UPDATE uploads SET created_at = now() - interval '2 days'`);
    await server.sweep();
    expect(await server.storedFiles()).toEqual([]);
  });

  test('during a purge: the restarted server completes it', async () => {
    const [author, deletedPlayer] = await server.players(2);
    const post = await author.post('/posts', { text: 'Century break' });
    await deletedPlayer.put(`/posts/${post.id}/like`);
    await deletedPlayer.post(`/posts/${post.id}/comments`, { text: 'Well played' });
    await deletedPlayer.post('/posts', { mediaUrls: [(await deletedPlayer.upload()).url] });
    await deletedPlayer.post('/practice-sessions', { date: '2024-05-06', gameType: 'snooker', minutes: 30 });
    const lock = await lockTable(server.env.DATABASE_URL, 'practice_sessions');
    await schedulePurge(server, deletedPlayer);
    const serverProcess = await spawnForTest();
    await lock.waitForBlockedWrite();

    await serverProcess.kill('SIGKILL');
    await lock.release();
    await spawnForTest();

    await expect.poll(() => hasAccount(server, deletedPlayer)).toBe(false);
    expect(await author.get(`/posts/${post.id}`)).toMatchObject({ likeCount: 0, commentCount: 0 });
    expect(await server.storedFiles()).toEqual([]);
  });
});

test('SIGTERM closes sockets, answers the request in progress and exits with code 0', async () => {
  const serverProcess = await spawnForTest();
  const player = (await server.player()).withUrl(serverProcess.url);
  const disconnection = once(await player.connect(), 'disconnect');
  const lock = await lockTable(server.env.DATABASE_URL, 'businesses');
  const pendingReply = player.post('/businesses', { name: 'Cue School', category: 'instructor' });
  await lock.waitForBlockedWrite();

  const exitCode = serverProcess.kill('SIGTERM');
  await disconnection;
  await lock.release();

  expect(await pendingReply).toMatchObject({ name: 'Cue School' });
  expect(await exitCode).toBe(0);
});
