import { device } from '../platform/device';
import type { LocalMedia } from '../platform/files';
import { useDraftStore, type DraftWords } from '../store/draftStore';

export interface Draft extends DraftWords {
  media: LocalMedia[];
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** Copying a video takes a while, and a later change must not overtake it. */
const inTurn = <Result>(work: () => Promise<Result>): Promise<Result> =>
  (lastTurn = lastTurn.then(work, work));

/** Unsent posts, as this device keeps them. */
export const draftsService = {
  async read(name: string): Promise<Draft | undefined> {
    const words = useDraftStore.getState()[name];
    return words && { ...words, media: await inTurn(() => device().files.readKept(name)) };
  },

  saveWords(name: string, { media, ...words }: Draft): void {
    useDraftStore.setState({ [name]: words.text.trim() || media.length > 0 ? words : undefined });
  },

  saveMedia: (name: string, media: LocalMedia[]) => inTurn(() => device().files.keep(name, media)),

  discard(name: string): Promise<void> {
    useDraftStore.setState({ [name]: undefined });
    return draftsService.saveMedia(name, []);
  },
};
