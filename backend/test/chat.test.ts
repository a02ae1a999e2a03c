import { randomUUID } from 'node:crypto';
import { MESSAGE_LIMITS } from '@cuetown/contract';
import { describe, expect, test } from 'vitest';
import { ChatData } from '../dist/chat/chat.data.js';
import { ReportableMessages } from '../dist/chat/reportable-messages.js';
import { A_CUE, sell, talk } from './support/chat.js';
import { idsOf, serverForFile } from './support/index.js';

const server = serverForFile();

const REFUSED = { statusCode: 403, message: "You can't message this user" };
const textsOf = (messages) => messages.map(({ text }) => text);

async function chatting() {
  const ann = await server.player({ displayName: 'Ann' });
  const ben = await server.player({ displayName: 'Ben' });
  return { ann, ben, anns: await talk(ann, ben), bens: await talk(ben, ann) };
}

async function purge({ id }) {
  await server.sql(`UPDATE accounts SET deletion_requested_at = now() - interval '15 days' WHERE id = $1`, [
    id,
  ]);
  await server.sweep();
  expect(await server.sql('SELECT FROM accounts WHERE id = $1', [id])).toEqual([]);
}

describe('conversations', () => {
  test('a pair has one per listing and one without, even when both open it at once', async () => {
    const [ann, ben] = await server.players(2);
    const opened = [];
    for (const listingId of [undefined, (await sell(ben)).id, (await sell(ann)).id]) {
      const open = (one, other) => one.post('/conversations', { userId: other.id, listingId });
      opened.push(...new Set(idsOf(await Promise.all([open(ann, ben), open(ben, ann), open(ann, ben)]))));
    }
    expect([opened.length, new Set(opened).size]).toEqual([3, 3]);
    expect(await ben.all('/conversations')).toEqual([]);
  });

  test("none opens with oneself, with nobody, or about a third player's listing", async () => {
    const [ann, ben, third] = await server.players(3);
    const bodies = [
      { userId: ann.id },
      { userId: randomUUID() },
      { userId: ben.id, listingId: (await sell(third)).id },
    ];
    expect(await Promise.all(bodies.map((body) => ann.status('POST', '/conversations', body)))).toEqual([
      400, 404, 404,
    ]);
  });

  test('are listed latest first, with unread counts that reading and deleting lower', async () => {
    const { ann, ben, anns } = await chatting();
    const cleos = await talk(await server.player(), ben);
    const { message: first } = await anns.say('One');
    await cleos.say('Hello');
    const { message: second } = await anns.say('Two');
    await anns.say('Three');
    expect(await ben.all('/conversations', { limit: 1 })).toMatchObject([
      { id: anns.id, player: { displayName: 'Ann' }, lastMessage: { text: 'Three' }, unreadCount: 3 },
      { id: cleos.id, unreadCount: 1 },
    ]);

    await ben.post(`/conversations/${anns.id}/read`, { until: first.createdAt });
    await ann.delete(`/messages/${second.id}`);
    await ben.post(`/conversations/${cleos.id}/read`);
    expect([await ben.get('/conversations/unread'), await ann.get('/conversations/unread')]).toEqual([
      { count: 1 },
      { count: 0 },
    ]);
  });

  test("a blocked player's messages do not count as unread for the blocker", async () => {
    const { ann, ben, anns, bens } = await chatting();
    await bens.say('Answer me');

    await ann.post('/blocks', { userId: ben.id });

    expect(await ann.get('/conversations/unread')).toEqual({ count: 0 });
    expect(await anns.conversation()).toMatchObject({ unreadCount: 0 });
  });

  test("a block does not change the blocked player's unread count", async () => {
    const { ann, ben, anns } = await chatting();
    await anns.say('Stop writing');

    await ann.post('/blocks', { userId: ben.id });

    expect(await ben.get('/conversations/unread')).toEqual({ count: 1 });
  });

  test('a stranger can neither read nor write in one, nor open its photos', async () => {
    const { ann, ben, anns } = await chatting();
    const stranger = await server.player();
    const photo = await ann.upload();
    const { message } = await anns.say(undefined, { photoUrls: [photo.url] });
    expect(message.photos).toEqual([photo]);
    for (const path of [
      photo.url,
      photo.thumbnailUrl,
      `/conversations/${anns.id}`,
      `/conversations/${anns.id}/messages`,
    ])
      expect([await ben.status('GET', path), await stranger.status('GET', path)]).toEqual([200, 404]);
    expect(await server.anonymous.status('GET', photo.url)).toBe(404);
    const intrusion = await (await talk(stranger, ann)).say('Hi', { conversationId: anns.id });
    expect(intrusion).toMatchObject({ ok: false, error: { statusCode: 404 } });
  });
});

describe('sending', () => {
  test('messages sent without waiting are stored and delivered in order, once', async () => {
    const { ann, anns, bens } = await chatting();
    const texts = Array.from({ length: 25 }, (_, number) => `Rack ${number}`);
    await Promise.all(texts.flatMap((text) => [anns.say(text), bens.say('Yes')]));
    const fromAnn = (messages) => messages.filter(({ senderId }) => senderId === ann.id);
    const stored = await bens.messages();
    expect([stored.length, textsOf(fromAnn(stored))]).toEqual([50, texts]);
    await expect.poll(() => fromAnn(bens.heard('message:new'))).toEqual(fromAnn(stored));
    expect(bens.heard('conversation:update')).toContainEqual({ id: anns.id });
  });

  test('a resend gives one row, from two sockets at once and after a block too', async () => {
    const { ann, ben, anns, bens } = await chatting();
    const again = await talk(ann, ben);
    const fields = { clientId: 'c1', photoUrls: [(await ann.upload()).url] };
    const [first, second] = await Promise.all([anns.say('Hi', fields), again.say('Hi', fields)]);
    await ben.post('/blocks', { userId: ann.id });
    expect([second, await again.say('Hi', fields)]).toEqual([first, first]);
    expect([await bens.messages(), bens.heard('message:new')]).toEqual([[first.message], [first.message]]);

    const elsewhere = await talk(ann, await server.player());
    expect(await elsewhere.say('Other', { clientId: 'c1' })).toMatchObject({ message: { text: 'Other' } });
  });

  test('a block refuses sending and starting either way round, and hides a later name', async () => {
    const { ann, ben, anns, bens } = await chatting();
    await bens.say('Before');
    await ann.post('/blocks', { userId: ben.id });
    await ann.patch('/users/me', { displayName: 'Someone Else', photoUrl: (await ann.upload()).url });
    for (const end of [anns, bens])
      expect(await end.say('During')).toMatchObject({ ok: false, error: REFUSED });
    await expect(talk(ann, ben)).rejects.toMatchObject(REFUSED);
    await expect(talk(ben, ann)).rejects.toMatchObject(REFUSED);
    expect(await ben.all('/conversations')).toMatchObject([
      { player: { displayName: 'Ann', photoUrl: null }, blockedByMe: false },
    ]);
    expect(await anns.conversation()).toMatchObject({ player: { displayName: 'Ben' }, blockedByMe: true });

    await ann.delete(`/blocks/${ben.id}`);
    await bens.say('After');
    await expect.poll(() => textsOf(anns.heard('message:new'))).toEqual(['Before', 'After']);
  });

  test('bad input and a suspended sender are acknowledged with the reason, and store nothing', async () => {
    const { ann, ben, anns } = await chatting();
    const bad = [
      { text: ' \n\0' },
      { text: 'a'.repeat(MESSAGE_LIMITS.text.max + 1) },
      { clientId: null },
      { conversationId: 'x' },
      { photoUrls: [(await ben.upload()).url] },
    ];
    for (const fields of bad)
      expect(Object.keys((await anns.say('Hi', fields)).error.fields)).toEqual(Object.keys(fields));
    for (const payload of [[], [null], ['Hi'], [[1]], [{}, {}]])
      expect(await anns.socket.emitWithAck('message:send', ...payload)).toMatchObject({
        error: { statusCode: 400 },
      });
    await server.setStatus(ann, 'suspended');
    expect(await anns.say('Hi')).toMatchObject({ ok: false, error: { code: 'account_suspended' } });
    expect([await anns.messages(), await ben.all('/conversations')]).toEqual([[], []]);
  });

  test('the rate counts by account, and its refusal names it', async () => {
    const { ann, ben, anns, bens } = await chatting();
    await Promise.all(Array.from({ length: MESSAGE_LIMITS.perMinute }, () => anns.say('')));
    expect((await (await talk(ann, ben)).say('Hi')).error.message).toContain('1200 in a minute');
    expect((await bens.say('Hi')).ok).toBe(true);
  });
});

describe('deleting', () => {
  test('a message is deleted by its sender alone, for both, and a phone that was away finds out', async () => {
    const { ann, ben, anns, bens } = await chatting();
    const { url } = await ann.upload();
    const path = `/messages/${(await anns.say('secret123', { photoUrls: [url] })).message.id}`;
    const before = await ben.get('/conversations/deletions');
    expect([await ben.status('DELETE', path), await (await server.player()).status('DELETE', path)]).toEqual([
      403, 404,
    ]);

    await ann.delete(path);
    for (const end of [anns, bens])
      expect(await end.messages()).toMatchObject([{ deleted: true, text: '', photos: [] }]);
    await expect
      .poll(() => bens.heard('conversation:update'))
      .toContainEqual({ id: anns.id, hasDeletions: true });
    expect(await ben.status('GET', url)).toBe(404);
    expect(await server.sql(`SELECT FROM messages WHERE text = 'secret123'`)).toEqual([]);

    const after = await ben.get('/conversations/deletions', { since: before.checkedAt });
    const later = await ben.get('/conversations/deletions', { since: after.checkedAt });
    expect([before, after, later].map(({ conversationIds }) => conversationIds)).toEqual([[], [anns.id], []]);
  });

  test.each([
    [false, { text: 'Good game', deleted: false }],
    [true, { text: '', deleted: true }],
  ])(
    'a deleted user, with eraseMessages %s, reads the same before and after the purge',
    async (eraseMessages, left) => {
      const { ann, ben, anns, bens } = await chatting();
      await anns.say('Good game', { photoUrls: [(await ann.upload()).url] });
      await bens.say('Thanks');
      for (const step of [() => ann.delete('/users/me', { eraseMessages }), () => purge(ann)]) {
        await step();
        expect(await bens.messages()).toMatchObject([
          { ...left, senderId: null, photos: [] },
          { text: 'Thanks' },
        ]);
        expect(await ben.all('/conversations')).toMatchObject([{ player: null, memberIds: [ben.id] }]);
        expect(await bens.say('Hello?')).toMatchObject({ error: REFUSED });
      }
      await ben.delete('/users/me');
      await purge(ben);
      expect(await server.sql('SELECT FROM conversations WHERE id = $1', [anns.id])).toEqual([]);
    },
  );

  test("a listing's title outlives the listing, but not its seller's account", async () => {
    const [buyer, seller] = await server.players(2);
    const { id } = await sell(seller);
    const buyers = await talk(buyer, seller, id);
    await buyers.say('Still for sale?');
    expect(await buyers.conversation()).toMatchObject({
      listingId: id,
      listing: { priceMinor: A_CUE.priceMinor },
    });
    await seller.delete(`/listings/${id}`);
    expect(await buyers.conversation()).toMatchObject({ listingTitle: A_CUE.title, listing: null });
    for (const step of [() => seller.delete('/users/me'), () => purge(seller)]) {
      await step();
      expect(await buyers.conversation()).toMatchObject({ listingId: id, listingTitle: null });
    }
  });
});

test("a member's report copies the five messages before, and an archive holds only what its owner sent", async () => {
  const { ann, ben, anns, bens } = await chatting();
  for (const text of '123456') await bens.say(text);
  const { id } = (await anns.say('Rude')).message;
  await bens.say('Later');
  const reportable = server.app.get(ReportableMessages);
  const context = [...'23456'].map((text) => ({ authorId: ben.id, text }));
  expect(await reportable.evidence(id, ben.id)).toEqual({
    authorId: ann.id,
    text: 'Rude',
    mediaIds: [],
    context,
  });
  expect(await reportable.evidence(id, (await server.player()).id)).toBeUndefined();
  expect(await server.app.get(ChatData).export(ann.id)).toMatchObject({
    messages: [{ to: 'Ben', text: 'Rude' }],
  });
});
