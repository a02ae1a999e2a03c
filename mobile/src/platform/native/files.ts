import { Directory, File, Paths } from 'expo-file-system';
import type { LocalFiles, LocalMedia } from '../files';

export const DOWNLOADS = 'downloads';

const KEPT = 'kept';
const LIST = 'list.json';

/** Copies are found by name, because iOS moves the document folder when the app is updated. */
const copyIn = (folder: Directory, { uri }: LocalMedia) => new File(folder, Paths.basename(uri));

function removeFolder(folder: Directory): void {
  if (folder.exists) folder.delete();
}

export const phoneFiles: LocalFiles = {
  toUploadPart({ uri }) {
    // React Native's FormData takes this object in place of a Blob. The server detects the format from the content.
    const part = { uri, name: Paths.basename(uri), type: 'application/octet-stream' };
    return Promise.resolve(part as unknown as Blob);
  },

  measureVideo: ({ uri, duration }) => ({ seconds: (duration ?? 0) / 1000, bytes: new File(uri).size }),

  async keep(name, media) {
    const folder = new Directory(Paths.document, KEPT, name);
    if (media.length === 0) return removeFolder(folder);
    folder.create({ intermediates: true, idempotent: true });
    for (const each of media) {
      const copy = copyIn(folder, each);
      if (!copy.exists) await new File(each.uri).copy(copy);
    }
    new File(folder, LIST).write(JSON.stringify(media));
    const wanted = [LIST, ...media.map((each) => copyIn(folder, each).name)];
    for (const file of folder.list()) if (!wanted.includes(file.name)) file.delete();
  },

  async readKept(name) {
    const folder = new Directory(Paths.document, KEPT, name);
    const list = new File(folder, LIST);
    const media = list.exists ? (JSON.parse(await list.text()) as LocalMedia[]) : [];
    return media.map((each) => ({ ...each, uri: copyIn(folder, each).uri }));
  },

  clear() {
    for (const name of ['ImagePicker', 'ImageManipulator', DOWNLOADS])
      removeFolder(new Directory(Paths.cache, name));
    removeFolder(new Directory(Paths.document, KEPT));
    return Promise.resolve();
  },
};
