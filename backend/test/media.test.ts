import sharp from 'sharp';
import { expect, test } from 'vitest';
import { fillerVideo, VIDEO_LOCATION } from '../../dev/filler-video.js';
import { plainPhoto, serverForFile } from './support/index.js';

const server = serverForFile();

const upload = async (bytes) => (await server.account()).upload(await bytes);
const noise = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, noise: { type: 'gaussian' } } });

test('4032 × 3024 with orientation 6 and GPS comes back upright, at 1536 × 2048, with no metadata', async () => {
  const sideways = sharp(await plainPhoto(4032, 3024))
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 42/1 51/1' } })
    .withMetadata({ orientation: 6 });
  const media = await upload(sideways.toBuffer());
  expect(media).toMatchObject({ kind: 'photo', width: 1536, height: 2048, durationSec: null });
  for (const [url, height] of [
    [media.url, 2048],
    [media.thumbnailUrl, 720],
  ]) {
    const served = await sharp(await server.anonymous.get(url)).metadata();
    expect([served.height, served.exif, served.xmp, served.orientation]).toEqual([
      height,
      undefined,
      undefined,
      undefined,
    ]);
  }
});

test('a geotagged video is served upright, in ranges, with no location', async () => {
  const original = await fillerVideo(3);
  expect(original.includes(VIDEO_LOCATION)).toBe(true);
  const media = await upload(original);
  expect(media).toMatchObject({ kind: 'video', width: 16, height: 32, durationSec: 3 });
  expect((await server.anonymous.get(media.url)).includes(VIDEO_LOCATION)).toBe(false);
  const part = await server.anonymous.call('GET', media.url, undefined, { range: 'bytes=10-19' });
  expect([part.status, part.body.length]).toEqual([206, 10]);
});

test('a clip recorded as 60 s is accepted', async () => {
  expect(await upload(fillerVideo(60.15))).toMatchObject({ kind: 'video' });
});

test.each([
  ['a video of 61 s', () => fillerVideo(61), 400, '60 seconds'],
  ['a file over 50 MB', () => Buffer.alloc(50 * 2 ** 20 + 1), 413, '50 MB'],
  [
    'an enormous picture',
    () =>
      sharp({ create: { width: 12_000, height: 10_000, channels: 3, background: 'red' } })
        .jpeg()
        .toBuffer(),
    413,
    'megapixels',
  ],
  [
    'a cut-off photo',
    async () => (await noise(600, 600).jpeg().toBuffer()).subarray(0, 20_000),
    400,
    'cut off',
  ],
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415, 'SVG'],
  ['text', () => Buffer.from('hello'), 415, 'JPEG'],
  ['an empty file', () => Buffer.alloc(0), 415, 'JPEG'],
])('%s is refused with the reason, and nothing is kept', async (_, make, statusCode, reason) => {
  const before = await server.storedFiles();
  await expect(upload(make())).rejects.toMatchObject({
    statusCode,
    message: expect.stringContaining(reason),
  });
  expect(await server.storedFiles()).toEqual(before);
});

test('a replaced photo is erased within the hour, an unattached one after a day, and one in use never', async () => {
  const player = await server.player();
  const [replaced, unattached, inUse] = [await player.upload(), await player.upload(), await player.upload()];
  for (const { url } of [replaced, inUse]) await player.patch('/users/me', { photoUrl: url });
  const filesAfter = async (interval: string) => {
    await server.sql(
      'UPDATE uploads SET created_at = created_at - $1::interval, hidden_at = hidden_at - $1::interval',
      [interval],
    );
    await server.sweep();
    const files = await server.storedFiles();
    return [replaced, unattached, inUse].map(
      (media) => files.filter((name) => media.url.includes(name.slice(0, 36))).length,
    );
  };
  expect(await filesAfter('59 minutes')).toEqual([0, 2, 2]);
  expect(await filesAfter('1 day')).toEqual([0, 0, 2]);
});
