import { plainPhoto } from '../../backend/test/support/client.js';
import { webmVideo } from '../../backend/test/support/webm.js';

export const photoFile = async (width?: number, height?: number) => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await plainPhoto(width, height),
});

export const videoFile = async (seconds: number) => ({
  name: 'clip.webm',
  mimeType: 'video/webm',
  buffer: await webmVideo(seconds, 'vp9'),
});
