import type { LocalFiles, LocalMedia } from '../../src/platform/files';

const KEPT = 'kept';

type KeptFile = LocalMedia & { blob: Blob };

const database = new Promise<IDBDatabase>((resolve, reject) => {
  const opening = indexedDB.open('cuetown');
  opening.onupgradeneeded = () => opening.result.createObjectStore(KEPT);
  opening.onsuccess = () => resolve(opening.result);
  opening.onerror = reject;
});

async function inStore(ask: (store: IDBObjectStore) => IDBRequest): Promise<unknown> {
  const transaction = (await database).transaction(KEPT, 'readwrite');
  const request = ask(transaction.objectStore(KEPT));
  await new Promise((oncomplete, onabort) => Object.assign(transaction, { oncomplete, onabort }));
  return request.result;
}

const blobOf = async ({ uri }: LocalMedia) => (await fetch(uri)).blob();

export const browserFiles: LocalFiles = {
  toUploadPart: blobOf,

  measureVideo: ({ duration, fileSize }) => ({ seconds: duration ?? 0, bytes: fileSize ?? 0 }),

  async keep(name, media) {
    const files = await Promise.all(media.map(async (each) => ({ ...each, blob: await blobOf(each) })));
    await inStore((store) => store.put(files, name));
  },

  async readKept(name) {
    const files = (await inStore((store) => store.get(name))) as KeptFile[] | undefined;
    return files?.map(({ blob, ...media }) => ({ ...media, uri: URL.createObjectURL(blob) })) ?? [];
  },

  clear: async () => void (await inStore((store) => store.clear())),
};
