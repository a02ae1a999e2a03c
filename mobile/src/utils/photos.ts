import { MEDIA_LIMITS } from '@cuetown/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { i18n } from '../i18n';
import type { LocalMedia } from '../platform/files';
import { Failure } from './failure';

type PhotoSource = 'camera' | 'library';

/** Encoding these as JPEG turns transparent pixels black, so they are sent as PNG for the server to flatten. */
const TRANSPARENT_MIME_TYPES = ['image/png', 'image/webp', 'image/gif'];

/** Re-encodes a photo within `MEDIA_LIMITS.photoEdge`, which strips its location and other metadata. */
async function preparePhoto({ uri, mimeType }: ImagePicker.ImagePickerAsset): Promise<LocalMedia> {
  const format = TRANSPARENT_MIME_TYPES.includes(mimeType ?? '') ? SaveFormat.PNG : SaveFormat.JPEG;
  try {
    const context = ImageManipulator.manipulate(uri);
    let image = await context.renderAsync();
    const edge = MEDIA_LIMITS.photoEdge;
    const { width, height } = image;
    if (Math.max(width, height) > edge) {
      image.release();
      image = await context.resize(width > height ? { width: edge } : { height: edge }).renderAsync();
    }
    const saved = await image.saveAsync({ format, compress: 0.88 });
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
  for (const asset of assets?.slice(0, limit) ?? []) photos.push(await preparePhoto(asset));
  return photos;
}
