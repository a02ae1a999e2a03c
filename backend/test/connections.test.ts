import { describe, expect, test } from 'vitest';
import { serverForFile } from './support/index.js';

const server = serverForFile();

const ask = (from, to) => from.status('POST', '/connections', { userId: to.id });
const states = (one, other) =>
  Promise.all(
    [
      [one, other],
      [other, one],
    ].map(async ([viewer, { id }]) => (await viewer.get(`/users/${id}`)).connection),
  );
const kindsOfNotices = async (player) => (await player.all('/notices')).map(({ kind }) => kind);

describe('connections', () => {
  test('request, accept, list and remove', async () => {
    const [ann, ben] = await server.players(2);
    await ask(ann, ben);
    expect(await states(ann, ben)).toEqual(['sent', 'received']);
    expect(await ben.all('/connections', { state: 'received' })).toMatchObject([{ player: { id: ann.id } }]);
    expect(await ann.status('POST', `/connections/${ben.id}/accept`)).toBe(404);

    await ben.post(`/connections/${ann.id}/accept`);
    expect(await states(ann, ben)).toEqual(['connected', 'connected']);
    expect(await ann.get('/connections/counts')).toEqual({ connected: 1, received: 0, sent: 0 });
    expect([await kindsOfNotices(ann), await kindsOfNotices(ben)]).toEqual([['connectionAccepted'], []]);

    await ben.delete(`/connections/${ann.id}`);
    expect(await states(ann, ben)).toEqual(['none', 'none']);
  });

  test('of simultaneous requests in both directions, one stands', async () => {
    const [ann, ben] = await server.players(2);
    expect((await Promise.all([ask(ann, ben), ask(ben, ann), ask(ann, ben), ask(ben, ann)])).sort()).toEqual([
      201, 409, 409, 409,
    ]);
  });

  test('a withdrawn request takes its notice along', async () => {
    const [ann, ben] = await server.players(2);
    await ask(ann, ben);
    await ann.delete(`/connections/${ben.id}`);
    expect(await kindsOfNotices(ben)).toEqual([]);
    expect(await ask(ann, ben)).toBe(201);
  });

  test('after a decline either can ask again', async () => {
    const [ann, ben] = await server.players(2);
    await ask(ann, ben);
    await ben.post(`/connections/${ann.id}/decline`);
    expect(await states(ann, ben)).toEqual(['none', 'none']);
    expect(await kindsOfNotices(ann)).toEqual([]);
    expect(await ask(ann, ben)).toBe(201);
  });
});

describe('blocks', () => {
  test('a block hides both from each other and ends the connection; unblocking restores only the sight', async () => {
    const [ann, ben] = await server.players(2, { displayName: 'Old Name' });
    await ask(ann, ben);
    await ben.post(`/connections/${ann.id}/accept`);
    await ann.post('/blocks', { userId: ben.id });
    await ben.patch('/users/me', { displayName: 'New Name' });

    expect([await ask(ann, ben), await ask(ben, ann)]).toEqual([404, 404]);
    expect((await ben.call('GET', `/users/${ann.id}`)).body).toEqual(
      (await ben.call('GET', `/users/${crypto.randomUUID()}`)).body,
    );
    expect(await ann.all('/blocks')).toMatchObject([{ blockedId: ben.id, displayName: 'Old Name' }]);
    await ben.delete(`/blocks/${ann.id}`);
    expect(await ben.status('GET', `/users/${ann.id}`)).toBe(404);

    await ann.delete(`/blocks/${ben.id}`);
    expect(await states(ann, ben)).toEqual(['none', 'none']);
  });

  test('a request that crosses a block does not outlive it', async () => {
    for (let round = 0; round < 8; round++) {
      const [ann, ben] = await server.players(2);
      await Promise.all([ask(ben, ann), ann.post('/blocks', { userId: ben.id })]);
      expect(await server.sql('SELECT FROM connections WHERE from_user_id = $1', [ben.id])).toEqual([]);
    }
  });
});

describe('notices', () => {
  test('a notice reaches its owner alone, live and stored, and is unread until marked', async () => {
    const [ann, ben] = await server.players(2);
    const [annSocket, benSocket] = [await ann.connect(), await ben.connect()];
    await ask(ann, ben);
    await expect
      .poll(() => benSocket.heard)
      .toMatchObject([{ name: 'notice:new', payload: { actor: { id: ann.id } } }]);
    expect(annSocket.heard).toEqual([]);
    expect(await ben.get('/notices/unread')).toEqual({ count: 1 });
    await ben.post('/notices/read');
    expect(await ben.get('/notices/unread')).toEqual({ count: 0 });
  });

  test('a silenced kind is not stored', async () => {
    const [ann, ben] = await server.players(2, { mutedNotices: ['connections'] });
    await ask(ann, ben);
    expect(await kindsOfNotices(ben)).toEqual([]);
  });
});

test('blocking back does not reveal a name chosen after the first block', async () => {
  const blocker = await server.player({ displayName: 'Old Name' });
  const blocked = await server.player();
  await blocker.post('/blocks', { userId: blocked.id });
  await blocker.patch('/users/me', { displayName: 'New Name' });
  expect(await blocked.post('/blocks', { userId: blocker.id })).toMatchObject({ displayName: 'Old Name' });
});
