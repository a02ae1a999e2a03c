import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newTown, serverForFile } from './support/index.js';

const server = serverForFile();

/** A post, its author, and this many other players. */
async function postAmong(count: number) {
  const [author, ...others] = await server.players(count + 1, { homePoint: newTown() });
  const { id } = await author.post('/posts', { text: 'Break and run' });
  const path = `/posts/${id}`;
  return {
    id,
    path,
    author,
    others,
    comment: (player, text: string, clientId?: string) => player.post(`${path}/comments`, { text, clientId }),
    /** The likes and comment texts that a viewer gets, having checked that the count agrees with the list. */
    async seenBy(viewer) {
      const { likeCount, commentCount } = await viewer.get(path);
      const comments = await viewer.all(`${path}/comments`, { limit: 2 });
      expect(comments).toHaveLength(commentCount);
      return [likeCount, ...comments.map(({ text }) => text).sort()];
    },
  };
}

test('a comment has 1 to 500 characters', async () => {
  const { author, comment } = await postAmong(0);
  expect(await comment(author, '🎱'.repeat(500))).toMatchObject({ authorId: author.id });
  await expect(comment(author, '🎱'.repeat(501))).rejects.toMatchObject({
    fields: { text: 'Use at most 500 characters' },
  });
  await expect(comment(author, ' \n')).rejects.toMatchObject({ fields: { text: 'Write a comment' } });
  expect(await author.all('/notices')).toEqual([]);
});

test('likes and comments sent twice at once count once each, and tell the author once', async () => {
  const { path, author, others, comment, seenBy } = await postAmong(4);
  const clientId = randomUUID();
  const twice = [...others, ...others];
  await Promise.all(twice.flatMap((fan) => [fan.put(`${path}/like`), comment(fan, 'Nice', clientId)]));
  expect(await seenBy(author)).toEqual([4, 'Nice', 'Nice', 'Nice', 'Nice']);
  expect(await author.all('/notices')).toHaveLength(4);

  await Promise.all([1, 2, 3].map(() => others[0].delete(`${path}/like`)));
  expect(await others[0].get(path)).toMatchObject({ likeCount: 3, liked: false });
  expect(await others[1].get(path)).toMatchObject({ likeCount: 3, liked: true });
});

test('comments that race the deletion of their post leave no notice behind', async () => {
  const { path, author, others } = await postAmong(5);
  const replies = others.map((fan) => fan.status('POST', `${path}/comments`, { text: 'Quick' }));
  await author.delete(path);
  for (const status of await Promise.all(replies)) expect([201, 404]).toContain(status);
  expect(await author.all('/notices')).toEqual([]);
});

test('"secret123" is in no reply or notice once its comment is deleted, and is erased within the hour', async () => {
  const {
    id,
    path,
    author,
    others: [fan],
    comment,
    seenBy,
  } = await postAmong(1);
  const socket = await author.connect();
  const clientId = randomUUID();
  const secret = await comment(fan, 'secret123', clientId);
  await expect
    .poll(() => socket.heard)
    .toMatchObject([{ name: 'notice:new', payload: { kind: 'postCommented', subjectId: id } }]);
  socket.close();
  expect(JSON.stringify([socket.heard, await author.all('/notices')])).not.toContain('secret123');

  await fan.delete(`/comments/${secret.id}`);
  expect([await seenBy(author), await seenBy(fan), await author.all('/notices')]).toEqual([[0], [0], []]);
  expect(await fan.status('POST', `${path}/comments`, { clientId, text: 'A retry' })).toBe(404);
  await server.sql(`UPDATE comments SET deleted_at = deleted_at - interval '59 minutes'`);
  await server.sweep();
  expect(await server.sql(`SELECT FROM comments WHERE text = 'secret123'`)).toEqual([]);
});

test("a comment's author can undo their own deletion, but nobody can undo its removal by the post's author", async () => {
  const {
    author,
    others: [fan, stranger],
    comment,
    seenBy,
  } = await postAmong(2);
  const path = `/comments/${(await comment(fan, 'Lucky')).id}`;
  expect(await stranger.status('DELETE', path)).toBe(403);
  await fan.delete(path);
  expect(await author.status('POST', `${path}/restore`)).toBe(404);
  await fan.post(`${path}/restore`);
  expect(await seenBy(stranger)).toEqual([0, 'Lucky']);

  await author.delete(path);
  for (const player of [fan, author]) expect(await player.status('POST', `${path}/restore`)).toBe(404);
  expect(await seenBy(fan)).toEqual([0]);
});

test('counts follow blocks, and an account that leaves and is kept', async () => {
  const { path, author, others, comment, seenBy } = await postAmong(3);
  const [ann, bob, cat] = others;
  const [byAnn] = await Promise.all(others.map((fan, index) => comment(fan, 'abc'[index])));
  for (const fan of others) await fan.put(`${path}/like`);

  await ann.post('/blocks', { userId: bob.id });
  expect([await seenBy(ann), await seenBy(bob), await seenBy(cat)]).toEqual([
    [2, 'a', 'c'],
    [2, 'b', 'c'],
    [3, 'a', 'b', 'c'],
  ]);

  await server.setStatus(bob, 'deleting');
  expect(await seenBy(author)).toEqual([2, 'a', 'c']);
  await server.setStatus(bob, 'active');

  await author.post('/blocks', { userId: ann.id });
  expect([await seenBy(author), await seenBy(cat)]).toEqual([
    [2, 'b', 'c'],
    [3, 'b', 'c'],
  ]);

  await ann.delete(`/comments/${byAnn.id}`);
  await ann.delete(`${path}/like`);
  await author.delete(`/blocks/${ann.id}`);
  expect(await seenBy(author)).toEqual([2, 'b', 'c']);
});
