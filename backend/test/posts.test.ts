import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { fillerVideo } from '../../dev/filler-video.js';
import { idsOf, newTown, serverForFile } from './support/index.js';

const server = serverForFile();

const neighbours = (count: number) => server.players(count, { homePoint: newTown() });
const urlsOf = (uploads) => uploads.map(({ url }) => url);
const photos = (owner, count: number) => Promise.all(Array.from({ length: count }, () => owner.upload()));

async function letTimePass(interval: string) {
  await server.sql('UPDATE posts SET deleted_at = deleted_at - $1::interval', [interval]);
  await server.sql('UPDATE uploads SET hidden_at = hidden_at - $1::interval', [interval]);
  await server.sweep();
}

test('a post takes 2,000 characters, four photos in their order, or one video', async () => {
  const [author] = await neighbours(1);
  const four = await photos(author, 4);
  const text = '🎱'.repeat(2000);
  expect(await author.post('/posts', { text: ` ${text}\n`, mediaUrls: urlsOf(four) })).toMatchObject({
    text,
    media: four,
    authorId: author.id,
    isMine: true,
    likeCount: 0,
    commentCount: 0,
  });
  const video = await author.upload(await fillerVideo(2));
  expect(await author.post('/posts', { mediaUrls: [video.url] })).toMatchObject({ text: '', media: [video] });
});

test('anything else is refused beside its field, and neither saves a post nor uses up an upload', async () => {
  const [author, other] = await neighbours(2);
  const five = urlsOf(await photos(author, 5));
  const video = await author.upload(await fillerVideo(2));
  for (const [input, field, reason] of [
    [{}, 'text', 'Write something'],
    [{ text: ' \n\u200b', mediaUrls: [] }, 'text', 'Write something'],
    [{ text: '🎱'.repeat(2001) }, 'text', '2,000'],
    [{ mediaUrls: five }, 'mediaUrls', 'at most 4'],
    [{ mediaUrls: [five[0], video.url] }, 'mediaUrls', 'or one video'],
    [{ mediaUrls: urlsOf(await photos(other, 1)) }, 'mediaUrls', 'not yours'],
    [{ mediaUrls: ['cat.jpg'] }, 'mediaUrls', 'not yours'],
  ]) {
    await expect(author.post('/posts', input)).rejects.toMatchObject({
      statusCode: 400,
      fields: { [field]: expect.stringContaining(reason) },
    });
  }
  expect(await author.all('/posts')).toEqual([]);
  expect(await author.status('POST', '/posts', { mediaUrls: [video.url] })).toBe(201);
});

test('retries, even at the same moment, post once, and do not revive a deleted post', async () => {
  const [author] = await neighbours(1);
  const input = { clientId: randomUUID(), text: 'Once', mediaUrls: urlsOf(await photos(author, 1)) };
  const [first, ...retries] = await Promise.all([1, 2, 3, 4].map(() => author.post('/posts', input)));
  expect(retries).toEqual([first, first, first]);
  expect(await author.all('/posts')).toEqual([first]);
  await author.delete(`/posts/${first.id}`);
  expect(await author.status('POST', '/posts', input)).toBe(404);
});

test('a deleted post is gone at once with its files and notices, and Undo brings back its likes and comments', async () => {
  const [author, fan] = await neighbours(2);
  const [photo] = await photos(author, 1);
  const path = `/posts/${(await author.post('/posts', { mediaUrls: [photo.url] })).id}`;
  await fan.put(`${path}/like`);
  await fan.post(`${path}/comments`, { text: 'Nice' });
  const before = await fan.get(path);
  expect(await fan.status('DELETE', path)).toBe(403);

  await author.delete(path);
  for (const viewer of [author, fan]) {
    expect([await viewer.all('/posts'), await viewer.all('/posts', { authorId: author.id })]).toEqual([
      [],
      [],
    ]);
    for (const gone of [path, `${path}/comments`, photo.url, photo.thumbnailUrl])
      expect(await viewer.status('GET', gone)).toBe(404);
    expect(await viewer.status('PUT', `${path}/like`)).toBe(404);
    expect(await viewer.status('POST', `${path}/comments`, { text: 'Late' })).toBe(404);
  }
  expect(await author.all('/notices')).toEqual([]);

  expect(await fan.status('POST', `${path}/restore`)).toBe(404);
  await author.post(`${path}/restore`);
  expect(await fan.all('/posts')).toEqual([before]);
  expect(await fan.status('GET', photo.url)).toBe(200);
});

test('Undo ends after 30 seconds, and text, comments and files are erased within the hour', async () => {
  const [author, fan] = await neighbours(2);
  const [photo] = await photos(author, 1);
  const kept = await author.post('/posts', { text: 'Kept' });
  const { id } = await author.post('/posts', { text: 'Regretted', mediaUrls: [photo.url] });
  await fan.post(`/posts/${id}/comments`, { text: 'Nice' });
  await author.delete(`/posts/${id}`);
  await letTimePass('31 seconds');
  await expect(author.post(`/posts/${id}/restore`)).rejects.toMatchObject({ code: 'undo_expired' });

  await letTimePass('58 minutes');
  expect(idsOf(await server.sql('SELECT id FROM posts WHERE author_id = $1', [author.id]))).toEqual([
    kept.id,
  ]);
  expect(await server.sql('SELECT FROM comments WHERE author_id = $1', [fan.id])).toEqual([]);
  expect((await server.storedFiles()).filter((name) => photo.url.includes(name.slice(0, 36)))).toEqual([]);
});

test('a block hides posts both ways, as if they were missing, until it is lifted', async () => {
  const [one, other] = await neighbours(2);
  const [mine, theirs] = [
    await one.post('/posts', { text: 'Mine' }),
    await other.post('/posts', { text: 'Theirs' }),
  ];
  await one.post('/blocks', { userId: other.id });
  for (const [viewer, own, hidden] of [
    [one, mine, theirs],
    [other, theirs, mine],
  ]) {
    expect(idsOf(await viewer.all('/posts'))).toEqual([own.id]);
    expect(await viewer.all('/posts', { authorId: hidden.authorId })).toEqual([]);
    for (const [method, tail, body] of [
      ['GET', ''],
      ['DELETE', ''],
      ['PUT', '/like'],
      ['DELETE', '/like'],
      ['GET', '/comments'],
      ['POST', '/comments', { text: 'Hi' }],
    ]) {
      const replyFor = async (id: string) => (await viewer.call(method, `/posts/${id}${tail}`, body)).body;
      expect(await replyFor(hidden.id)).toEqual({ ...(await replyFor(randomUUID())), statusCode: 404 });
    }
  }
  await one.delete(`/blocks/${other.id}`);
  expect(await other.all('/posts')).toHaveLength(2);
});
