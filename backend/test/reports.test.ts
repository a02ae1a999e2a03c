import { randomUUID } from 'node:crypto';
import { REPORT_TARGET_KINDS } from '@cuetown/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { fillerVideo } from '../../dev/filler-video.js';
import { ConsoleTab, openConsole, report } from './support/console.js';
import { newTown, serverForFile } from './support/index.js';

const server = serverForFile();
let moderator;
beforeAll(async () => void (moderator = await openConsole(server)));

const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000);
const newWords = () => `words-${randomUUID().slice(0, 8)}`;
const nameOf = (url: string) => url.split('/').at(-1);
const pageOf = async ({ id }) => (await moderator.open(`/reports/${id}`)).text;
const stored = async ({ id }) => (await server.sql('SELECT * FROM reports WHERE id = $1', [id]))[0];

async function send(sender, conversationId: string, text: string) {
  const socket = await sender.connect();
  const { message } = await socket.emitWithAck('message:send', {
    conversationId,
    clientId: randomUUID(),
    text,
  });
  socket.close();
  return message;
}

async function create(author, path: string, fields: object) {
  const { id } = await author.post(path, fields);
  return { id, shownAt: `${path}/${id}` };
}

/** Makes a thing that holds these words, and says where the reader sees it. */
const make = {
  async user(author, bio) {
    await author.patch('/users/me', { bio });
    return { id: author.id, shownAt: `/users/${author.id}` };
  },
  post: (author, text) => create(author, '/posts', { text }),
  async comment(author, text, reader) {
    const shownAt = `${(await make.post(reader, 'What came before')).shownAt}/comments`;
    return { ...(await create(author, shownAt, { text })), shownAt };
  },
  listing: (author, title) =>
    create(author, '/listings', {
      title,
      category: 'cue',
      condition: 'used',
      priceMinor: 100,
      currency: 'USD',
    }),
  async event(author, title) {
    const { id: venueId } = await make.venue(author, 'Corner Pocket');
    return create(author, '/events', {
      title,
      venueId,
      gameType: 'snooker',
      startsAt: inHours(24),
      endsAt: inHours(26),
    });
  },
  async message(author, text, reader) {
    const { id } = await reader.post('/conversations', { userId: author.id });
    await send(reader, id, 'What came before');
    return { id: (await send(author, id, text)).id, shownAt: `/conversations/${id}/messages` };
  },
  venue: (author, name) => create(author, '/venues', { name, type: 'hall', point: newTown() }),
  team: (author, name) => create(author, '/teams', { name }),
  business: (author, name) => create(author, '/businesses', { name, category: 'shop' }),
};

async function passDays({ id }, days: number) {
  await server.sql(
    `UPDATE reports SET compared_at = compared_at - $2::interval, matched_at = matched_at - $2::interval WHERE id = $1`,
    [id, `${days * 24} hours`],
  );
  await server.sweep();
}

async function purge(player) {
  await player.delete('/users/me');
  await server.sql(`UPDATE accounts SET deletion_requested_at = now() - interval '15 days' WHERE id = $1`, [
    player.id,
  ]);
  await server.sweep();
  expect(await server.sql('SELECT FROM accounts WHERE id = $1', [player.id])).toEqual([]);
}

describe('reporting', () => {
  test.each(REPORT_TARGET_KINDS)('%s: it is reported after a block either way, and removed', async (kind) => {
    const [author, reader] = await server.players(2);
    const words = newWords();
    const thing = await make[kind](author, words, reader);
    const seen = async () => JSON.stringify((await reader.call('GET', thing.shownAt)).body);

    await author.post('/blocks', { userId: reader.id });
    await reader.post('/blocks', { userId: author.id });
    const filed = await report(reader, kind, thing, { note: ' Please look ' });
    expect(filed).toEqual({
      id: expect.any(String),
      reporterId: reader.id,
      targetKind: kind,
      targetId: thing.id,
      reason: 'abuse',
      note: 'Please look',
      status: 'open',
      createdAt: expect.any(String),
    });
    expect((await moderator.open()).text).toContain(words);
    expect((await pageOf(filed)).includes('What came before')).toBe(kind === 'comment' || kind === 'message');

    await author.delete(`/blocks/${reader.id}`);
    await reader.delete(`/blocks/${author.id}`);
    expect(await seen()).toContain(words);
    expect((await moderator.decide(filed, 'remove')).status).toBe(303);
    expect(await seen()).not.toContain(words);
    expect(await stored(filed)).toMatchObject({ status: 'actioned', copy: null });
    expect(await pageOf(filed)).toMatch(/Removed an? \w+ by (Sam )?Player Mo Derator/);
    await expect(report(reader, kind, { id: randomUUID() })).rejects.toMatchObject({ statusCode: 404 });
  });

  test('only the two people in a chat can report its messages', async () => {
    const [author, reader, stranger] = await server.players(3);
    const message = await make.message(author, 'Between us', reader);
    await expect(report(stranger, 'message', message)).rejects.toMatchObject({ statusCode: 404 });
  });

  test('reporting twice, even at once, makes one report, which keeps its first copy', async () => {
    const [author, reader] = await server.players(2);
    await make.user(author, 'First bio');
    const filed = await Promise.all([1, 2, 3, 4].map(() => report(reader, 'user', author, { note: 'Rude' })));
    await make.user(author, 'Second bio');
    filed.push(await report(reader, 'user', author, { reason: 'scam' }));

    expect(new Set(filed.map(({ id }) => id)).size).toBe(1);
    expect(await pageOf(filed[0])).toMatch(/Scam .*Rude .*First bio .*Edited since .*Second bio/);
    await moderator.decide(filed[0], 'dismiss');
    expect((await report(reader, 'user', author)).id).not.toBe(filed[0].id);
  });

  test('bad input is refused beside its field, and only a venue can be wrong or closed down', async () => {
    const [author, reader] = await server.players(2);
    const faults = (fields) =>
      report(reader, 'user', author, fields).catch((refusal) => Object.keys(refusal.fields));
    expect(await faults({ reason: 'closedDown' })).toEqual(['reason']);
    expect(await faults({ note: 'x'.repeat(1001) })).toEqual(['note']);
    expect(await faults({ targetKind: 'cue', targetId: 7 })).toEqual(['targetKind', 'targetId']);
    expect(await faults({ targetId: reader.id })).toEqual(['targetId']);

    const venue = await make.venue(author, 'The Rail');
    expect(await report(reader, 'venue', venue, { reason: 'closedDown' })).toMatchObject({ status: 'open' });
    expect(await report(author, 'venue', venue, { reason: 'wrongDetails' })).toMatchObject({
      status: 'open',
    });
  });

  test('a removal closes every report on the thing, and its author cannot undo it', async () => {
    const [author, ...readers] = await server.players(3);
    const post = await make.post(author, 'Buy followers');
    const [first, second] = await Promise.all(readers.map((reader) => report(reader, 'post', post)));
    await author.delete(post.shownAt);
    await moderator.decide(first, 'remove');
    expect(await stored(second)).toMatchObject({ status: 'actioned', copy: null });
    expect(await author.status('POST', `${post.shownAt}/restore`)).toBe(404);
  });
});

describe("a report's copy", () => {
  async function reportedPost(bytes?: Buffer) {
    const [author, reader] = await server.players(2);
    const [words, { url }] = [newWords(), await author.upload(bytes)];
    const post = await create(author, '/posts', { text: words, mediaUrls: [url] });
    const filed = await report(reader, 'post', post);
    return { author, words, url, post, filed, keptAt: `/reports/${filed.id}/files/${nameOf(url)}` };
  }

  async function deleteAndErase(author, post) {
    await author.delete(post.shownAt);
    await server.sql(`UPDATE uploads SET hidden_at = hidden_at - interval '1 hour'`);
    await server.sweep();
  }

  test.each(['photo', 'video'])(
    'keeps a deleted %s for moderators alone, until the report is closed',
    async (kind) => {
      const { author, words, url, post, filed, keptAt } = await reportedPost(
        kind === 'video' ? await fillerVideo(2) : undefined,
      );
      const original = await author.get(url);
      await deleteAndErase(author, post);

      expect(await author.status('GET', url)).toBe(404);
      expect(await pageOf(filed)).toMatch(new RegExp(`${words} .*has since been deleted`));
      expect((await moderator.open()).html).toContain(keptAt);
      expect((await moderator.open(keptAt)).bytes).toEqual(original);
      expect((await new ConsoleTab(server.url).open(keptAt)).status).toBe(303);
      expect(
        (await moderator.open(`/reports/${filed.id}/files/..%2F${filed.id}%2F${nameOf(url)}`)).status,
      ).toBe(404);

      await moderator.decide(filed, 'dismiss');
      expect(await pageOf(filed)).not.toContain(words);
      expect((await moderator.open(keptAt)).status).toBe(404);
      await server.sweep();
      expect(await server.storedFiles()).not.toContain(nameOf(url));
    },
  );

  test('stays while the content does, and at most 30 days longer', async () => {
    const { author, words, url, post, filed } = await reportedPost();
    await passDays(filed, 45);
    await deleteAndErase(author, post);
    await passDays(filed, 29);
    expect(await pageOf(filed)).toContain(words);
    expect(await server.storedFiles()).toContain(nameOf(url));

    await passDays(filed, 1);
    expect(await stored(filed)).toMatchObject({ status: 'dismissed', copy: null });
    expect(await server.storedFiles()).not.toContain(nameOf(url));
  });

  test('loses what was edited away 30 days ago, and the report stays open', async () => {
    const [author, reader] = await server.players(2);
    const [oldPhoto, newPhoto] = [await author.upload(), await author.upload()];
    await author.patch('/users/me', { bio: 'Old bio', photoUrl: oldPhoto.url });
    const filed = await report(reader, 'user', author);
    await author.patch('/users/me', { bio: 'New bio', photoUrl: newPhoto.url });
    await server.sql(`UPDATE uploads SET hidden_at = hidden_at - interval '1 hour'`);
    await passDays(filed, 30);

    expect(await stored(filed)).toMatchObject({ status: 'open', copy: { text: 'Sam Player\nNew bio' } });
    expect(await server.storedFiles()).not.toContain(nameOf(oldPhoto.url));
    expect((await moderator.open(`/reports/${filed.id}/files/${nameOf(newPhoto.url)}`)).status).toBe(200);
  });
});

test('a purge leaves nothing of an author, reporter, quoted player or moderator in reports or the log', async () => {
  const leaver = await openConsole(server, 'Zelda Leaver');
  const [other, reader] = await server.players(2);
  const { url } = await leaver.app.upload();
  const post = await create(leaver.app, '/posts', { text: 'Zelda wrote this', mediaUrls: [url] });
  await report(reader, 'post', post);
  await moderator.decide(await report(reader, 'user', leaver.app, { note: 'Zelda cheats' }), 'dismiss');
  await leaver.decide(await report(leaver.app, 'user', other, { note: 'Says Zelda' }), 'dismiss');
  const onComment = await report(
    reader,
    'comment',
    await other.post(`${post.shownAt}/comments`, { text: 'Get lost' }),
  );
  const onVenue = await report(reader, 'venue', await make.venue(leaver.app, 'Gone Billiards'));
  await purge(leaver.app);

  const left = JSON.stringify([await server.sql('TABLE reports'), await server.sql('TABLE moderation_log')]);
  for (const trace of ['Zelda', leaver.app.id, leaver.app.email]) expect(left).not.toContain(trace);
  expect(await server.storedFiles()).not.toContain(nameOf(url));
  expect(await pageOf(onComment)).toContain('Get lost');
  expect(await pageOf(onVenue)).toContain('Gone Billiards');
  expect((await moderator.open('/log')).text).toContain(
    'Dismissed a report on a profile by Sam Player Deleted user',
  );
});
