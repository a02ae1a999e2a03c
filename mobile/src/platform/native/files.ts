import { Directory, Paths } from 'expo-file-system';
import type { LocalFiles } from '../files';

export const DOWNLOADS = 'downloads';

export const phoneFiles: LocalFiles = {
  toUploadPart({ uri, kind }) {
    // React Native's FormData takes a file's address where a browser takes a Blob.
    const part =
      kind === 'photo'
        ? { uri, name: 'photo.jpg', type: 'image/jpeg' }
        : { uri, name: 'video.mp4', type: 'video/mp4' };
    return Promise.resolve(part as unknown as Blob);
  },

  clear() {
    for (const name of ['ImagePicker', 'ImageManipulator', DOWNLOADS]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
    return Promise.resolve();
  },
};
