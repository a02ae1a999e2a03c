import { expect, test } from 'vitest';
import { serverForFile } from './support/index.js';
import { webmVideo } from './support/webm.js';

const server = serverForFile();

test('a video is refused by its format if the stored copy would not play', async () => {
  const player = await server.player();
  expect(await player.upload(await webmVideo(2, 'vp9'))).toMatchObject({ kind: 'video', durationSec: 2 });
  await expect(player.upload(await webmVideo(2, 'vp8'))).rejects.toMatchObject({
    statusCode: 415,
    message: expect.stringContaining('H.264'),
  });
});
