import { colors, MEDIA_LIMITS } from '@cuetown/contract';
import sharp from 'sharp';
import { refuseField } from '../common/refusal.js';

const THUMBNAIL_EDGE = 720;

// Each file is read once, so a cache would only hold memory and open files.
sharp.cache(false);

const within = (edge: number) =>
  ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true }) as const;

/** Whether the file is a photo. One that is, but cannot be taken, is refused with the reason. */
export async function isPhoto(path: string, bytes: number): Promise<boolean> {
  const header = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  if (!header) return false;
  const format = header.compression === 'hevc' ? 'heic' : header.format;
  if (!['jpeg', 'png', 'webp', 'gif', 'heif'].includes(format)) {
    throw refuseField(
      415,
      'unsupported_media',
      'file',
      `${format.toUpperCase()} files are not accepted. Send a JPEG, PNG or WebP.`,
    );
  }
  if (bytes > MEDIA_LIMITS.photoBytes || header.width * header.height > MEDIA_LIMITS.photoPixels) {
    const limits = `${MEDIA_LIMITS.photoBytes / 2 ** 20} MB and ${MEDIA_LIMITS.photoPixels / 1e6} megapixels`;
    throw refuseField(413, 'too_large', 'file', `A photo can be at most ${limits}`);
  }
  return true;
}

/** Draws the photo anew, upright and within the size limit. Only its pixels survive. */
export async function cleanPhoto(path: string) {
  try {
    const { data, info } = await sharp(path, { failOn: 'truncated', autoOrient: true })
      .resize(within(MEDIA_LIMITS.photoEdge))
      .flatten({ background: colors.text })
      .jpeg({ quality: 84 })
      .toBuffer({ resolveWithObject: true });
    const thumbnail = await sharp(data).resize(within(THUMBNAIL_EDGE)).jpeg({ quality: 76 }).toBuffer();
    return { photo: data, thumbnail, width: info.width, height: info.height };
  } catch {
    throw refuseField(400, 'damaged_media', 'file', 'This photo is damaged or cut off');
  }
}
