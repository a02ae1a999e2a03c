import { device } from '../platform/device';
import type { LocalMedia } from '../platform/files';
import { useDraftStore } from '../store/draftStore';
import { runSerially } from '../utils/serialQueue';

/** Copying a video is slow, and a later read or write of the same draft must wait for it. */
const enqueueFileTask = <Result>(name: string, task: () => Promise<Result>) =>
  runSerially(`draft-${name}`, task);

/** Persists unsent posts and listings on the device. */
export const draftsService = {
  async read(name: string): Promise<object | undefined> {
    const fields = useDraftStore.getState()[name];
    return fields && { ...fields, media: await enqueueFileTask(name, () => device().files.readKept(name)) };
  },

  saveFields(name: string, fields: object | undefined): void {
    useDraftStore.setState({ [name]: fields });
  },

  saveMedia: (name: string, media: LocalMedia[]) =>
    enqueueFileTask(name, () => device().files.keep(name, media)),

  discard(name: string): Promise<void> {
    draftsService.saveFields(name, undefined);
    return draftsService.saveMedia(name, []);
  },
};
