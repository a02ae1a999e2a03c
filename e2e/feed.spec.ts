import { away, expect, newTown, test } from './support/index.js';
import { photoFile } from './support/picked-files.js';

const BREAK_AND_RUN = 'First break and run of the season. How would you have played the 9?';

async function neighbours(server) {
  const town = newTown();
  return [
    await server.player({ displayName: 'Dana Okafor', homePoint: town }),
    await server.player({ displayName: 'Li Wen', homePoint: away(town, 2000) }),
  ];
}

/** Holds calls of one method until the returned function is called, and then refuses them. */
async function refuseLater(phone, method: string, message: string) {
  let refuse;
  const due = new Promise((resolve) => (refuse = resolve));
  await phone.page.route('**/posts/**', async (route) => {
    if (route.request().method() !== method) return route.fallback();
    await due;
    await route.fulfill({ status: 503, json: { statusCode: 503, code: 'database_unavailable', message } });
  });
  return refuse;
}

test("acceptance check 4: a deleted post with two photos is gone from its author's and another's feed", async ({
  server,
  openApp,
}) => {
  const [dana, li] = await neighbours(server);
  const a = await openApp(dana);
  await a.sees('No posts here yet');
  await a.tap('Write a post');
  await a.fill({ 'Your post': BREAK_AND_RUN });
  await a.tap('Add photos or a video');
  await a.pick('Choose from library', await photoFile(), await photoFile(480, 640));
  await expect(a.control('Remove photo 2')).toBeVisible();
  await a.checkScreen('composer');
  await a.tap('Post');
  await a.sees('Posted', BREAK_AND_RUN);

  const b = await openApp(li);
  await b.sees(BREAK_AND_RUN, /· 2\skm$/);
  await b.checkScreen('feed');
  await b.tap('Open photo 2 of 2');
  await b.sees('Photo 2 of 2');
  await b.tap('Back', 'Post options');
  await b.sees('Report');
  await b.lacks('Delete post');
  await b.tap('Close');
  for (const phone of [a, b]) await expect.poll(phone.stored).toContain(BREAK_AND_RUN);

  await a.tap('Post options', 'Delete post', 'Delete');
  await a.sees('Post deleted');
  await b.tap('Refresh');
  for (const phone of [a, b]) {
    await phone.sees('No posts here yet');
    await expect.poll(phone.stored).not.toContain(BREAK_AND_RUN);
  }
});

test('a like and a deletion show at once and come back with the reason if they fail; Undo restores a post', async ({
  server,
  openApp,
}) => {
  const [dana] = await neighbours(server);
  const { id } = await dana.post('/posts', { text: BREAK_AND_RUN });
  const phone = await openApp(dana);

  const refuseLike = await refuseLater(phone, 'PUT', 'No likes just now');
  await phone.tap('Like · 0 likes');
  await expect(phone.control('Unlike · 1 like')).toBeVisible();
  refuseLike();
  await phone.sees('No likes just now');

  const refuseDeletion = await refuseLater(phone, 'DELETE', 'No deleting just now');
  await phone.tap('Post options', 'Delete post', 'Delete');
  await phone.lacks(BREAK_AND_RUN);
  refuseDeletion();
  await phone.sees('No deleting just now', BREAK_AND_RUN);
  await phone.page.unrouteAll();

  await phone.tap(BREAK_AND_RUN, 'Like · 0 likes', 'Unlike · 1 like', 'Like · 0 likes', 'Back');
  await expect(phone.control('Unlike · 1 like')).toBeVisible();
  await expect.poll(() => dana.get(`/posts/${id}`)).toMatchObject({ likeCount: 1 });

  await phone.tap(BREAK_AND_RUN, 'Post options', 'Delete post', 'Delete');
  await phone.sees('No posts here yet');
  await phone.tap('Undo');
  await expect(phone.control('Unlike · 1 like')).toBeVisible();
  await phone.tap(BREAK_AND_RUN);
  await phone.sees('No comments yet');
  await phone.tap('Back');
  await phone.sees(BREAK_AND_RUN);
});

test('"secret123" is in no reply, notice or stored cache after its comment is deleted', async ({
  server,
  openApp,
}) => {
  const [dana, li] = await neighbours(server);
  const { id } = await dana.post('/posts', { text: BREAK_AND_RUN });
  const [author, fan] = [await openApp(dana), await openApp(li)];
  await fan.tap('0 comments');
  for (const text of ['Pure luck', 'secret123']) {
    await fan.fill({ 'Add a comment': text });
    await fan.tap('Send comment');
    await expect(fan.field('Add a comment')).toHaveValue('');
  }
  await author.tap(BREAK_AND_RUN);
  await author.sees('secret123', 'Pure luck');
  await author.checkScreen('post');

  const options = 'Options for the comment by Li Wen';
  await author.tap(options, 'Remove comment', 'Remove');
  await author.sees('Comment removed');
  await author.lacks('Pure luck', 'Undo');
  await fan.tap('Refresh');
  await fan.lacks('Pure luck');
  await fan.tap(options, 'Delete comment', 'Delete', 'Undo', options, 'Delete comment', 'Delete');
  await fan.sees('Comment deleted');
  await fan.lacks('secret123');
  await expect(fan.control('0 comments')).toBeVisible();

  const replies = ['/posts', `/posts/${id}/comments`, '/notices'].flatMap((path) => [
    dana.get(path),
    li.get(path),
  ]);
  expect(JSON.stringify(await Promise.all([...replies, fan.stored(), author.stored()]))).not.toContain(
    'secret123',
  );

  await dana.delete(`/posts/${id}`);
  await fan.tap('Refresh');
  await fan.sees('This post is not available');
  await fan.tap('Back');
  await fan.sees('No posts here yet');
});
