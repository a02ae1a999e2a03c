import { MEDIA_LIMITS } from '@cuetown/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { i18n } from '../i18n';
import type { LocalMedia } from '../platform/files';
import { Failure } from './failure';

export type PhotoSource = 'camera' | 'library';

/** Draws a photo anew as a JPEG within the size limit, which leaves its location and other metadata behind. */
export async function preparePhoto(uri: string): Promise<LocalMedia> {
  try {
    const context = ImageManipulator.manipulate(uri);
    let image = await context.renderAsync();
    const edge = MEDIA_LIMITS.photoEdge;
    const { width, height } = image;
    if (Math.max(width, height) > edge) {
      image.release();
      image = await context.resize(width > height ? { width: edge } : { height: edge }).renderAsync();
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.88 });
    // A decoded camera photo takes up to 200 MB, too much to leave to the garbage collector before the next.
    image.release();
    context.release();
    return { uri: saved.uri, kind: 'photo' };
  } catch {
    throw new Failure(i18n.t('media.unreadable'));
  }
}

/** Lets the user take or choose photos, and returns them prepared. The originals go no further. */
export async function pickPhotos(source: PhotoSource, limit = 1): Promise<LocalMedia[]> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Failure(i18n.t('media.cameraDenied'));
  }
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync()
    : ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit }));
  const photos = [];
  for (const { uri } of assets?.slice(0, limit) ?? []) photos.push(await preparePhoto(uri));
  return photos;
}
