import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, newTown, test } from './support/index.js';
import { dropResponses, UNREACHABLE } from './support/lost-response.js';
import { photoFile, videoFile } from './support/picked-files.js';

async function openComposer(server, openApp) {
  const player = await server.player({ homePoint: newTown() });
  const phone = await openApp(player);
  const uploads = [];
  phone.page.on('request', (request) => request.url().endsWith('/media') && uploads.push(request));
  await phone.tap('Write a post');
  return { player, phone, uploads };
}

test('failing uploads are retried three times, the draft outlives a restart, and it posts once', async ({
  server,
  openApp,
}) => {
  const { player, phone, uploads } = await openComposer(server, openApp);
  await phone.fill({ 'Your post': 'New cue day' });
  await phone.tap('Show to players nearby', 'Add photos or a video');
  await phone.pick('Choose from library', await photoFile(2400, 600), await photoFile());
  await phone.page.route('**/media', (route) => route.abort());
  await phone.tap('Post');
  await phone.sees('0% uploaded', UNREACHABLE, 'Your draft is kept on this phone.');
  expect(uploads).toHaveLength(4);

  await phone.page.unrouteAll();
  await dropResponses(phone, '/posts');
  await phone.restart();
  await phone.tap('Continue draft', 'Post');
  await phone.sees(UNREACHABLE);

  await phone.page.unrouteAll();
  await phone.restart();
  await phone.tap('Continue draft', 'Post');
  await phone.sees('Posted', 'New cue day');
  await phone.lacks('Continue draft');
  expect(await player.all('/posts')).toMatchObject([
    { text: 'New cue day', showNearby: false, media: [{ width: 2048 }, { width: 640 }] },
  ]);
});

test('a draft still posts after its uploads expire, and a change after a lost reply is not dropped', async ({
  server,
  openApp,
}) => {
  const { player, phone, uploads } = await openComposer(server, openApp);
  await phone.tap('Add photos or a video');
  await phone.pick('Choose from library', await photoFile());
  await phone.page.route('**/posts', (route) => route.abort());
  await phone.tap('Post');
  await phone.sees(UNREACHABLE);
  await server.sql(`UPDATE uploads SET created_at = now() - interval '2 days' WHERE owner_id = $1`, [
    player.id,
  ]);
  await server.sweep();

  await phone.page.unrouteAll();
  await dropResponses(phone, '/posts');
  await phone.tap('Post');
  await expect.poll(() => player.all('/posts')).toMatchObject([{ media: [{ kind: 'photo' }] }]);
  await phone.sees(UNREACHABLE);

  await phone.page.unrouteAll();
  await phone.fill({ 'Your post': 'An afterthought' });
  await phone.tap('Post');
  await phone.sees(/^Your earlier try did get through/);
  await expect(phone.field('Your post')).toHaveValue('An afterthought');
  await phone.tap('Discard draft', 'Discard');
  await expect.poll(phone.stored).not.toContain('An afterthought');
  expect([uploads.length, (await player.all('/posts')).length]).toEqual([2, 1]);
});

test('an unreadable photo and a video of 61 s or 51 MB are never uploaded; one of 60 s posts, plays and seeks', async ({
  server,
  openApp,
}) => {
  const { phone, uploads } = await openComposer(server, openApp);
  const heavy = test.info().outputPath('heavy.webm');
  await writeFile(heavy, Buffer.concat([(await videoFile(5)).buffer], 50 * 2 ** 20 + 1));
  await phone.tap('Post');
  await phone.sees('Write something, or add a photo or a video');
  await phone.fill({ 'Your post': 'Trick shot' });
  for (const [source, file, reason] of [
    [
      'Choose from library',
      { ...(await photoFile()), buffer: Buffer.from('broken') },
      /could not be prepared/,
    ],
    ['Choose a video', await videoFile(61), /runs 1:01, and the limit is 60 seconds/],
    ['Choose a video', heavy, /is 51 MB, and the limit is 50 MB/],
    ['Choose a video', await videoFile(60), '1:00'],
  ]) {
    await phone.tap('Add photos or a video');
    await phone.pick(source, file);
    await phone.sees(reason);
  }
  expect(uploads).toEqual([]);

  await phone.tap('Post');
  await phone.sees('Posted', 'Trick shot');
  const video = phone.page.locator('video');
  await expect(video).toHaveCount(0);
  await phone.tap('Play video, 1:00');
  const played = () => video.evaluate(({ currentTime }) => currentTime);
  await expect.poll(played).toBeGreaterThan(0);
  await video.evaluate((element) => (element.currentTime = 45));
  await expect.poll(played).toBeGreaterThan(45);
  await phone.checkScreen('video');
});

test('a transparent photo is posted on a light background', async ({ server, openApp }) => {
  const { player, phone } = await openComposer(server, openApp);
  const buffer = await sharp({ create: { width: 8, height: 8, channels: 4, background: 'transparent' } })
    .png()
    .toBuffer();
  await phone.tap('Add photos or a video');
  await phone.pick('Choose from library', { name: 'logo.png', mimeType: 'image/png', buffer });
  await expect(phone.control('Remove photo 1')).toBeVisible();
  await phone.tap('Post');
  await phone.sees('Posted');

  const [{ media }] = await player.all('/posts');
  const { dominant } = await sharp(await player.get(media[0].url)).stats();
  expect(dominant.r).toBeGreaterThan(200);
});

test("signing out clears a draft's text and files", async ({ server, openApp }) => {
  const { phone } = await openComposer(server, openApp);
  const countDraftFiles = () =>
    phone.page.evaluate(async () => {
      const getResult = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await getResult(indexedDB.open('cuetown'));
      const drafts = await getResult(database.transaction('kept').objectStore('kept').getAll());
      return drafts.flat().length;
    });
  await phone.fill({ 'Your post': 'Half a thought' });
  await phone.tap('Add photos or a video');
  await phone.pick('Choose from library', await photoFile());
  await expect.poll(countDraftFiles).toBe(1);
  await phone.tap('Back', 'Profile', 'Settings', 'Sign out');
  await phone.confirm('Sign out');
  await expect.poll(countDraftFiles).toBe(0);
  await expect.poll(phone.stored).not.toContain('Half a thought');
});
