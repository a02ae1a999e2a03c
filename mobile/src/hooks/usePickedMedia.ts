import { useState } from 'react';
import type { LocalMedia } from '../platform/files';

interface Callbacks {
  /** Not called if the user cancelled the picker. */
  onReady: (media: LocalMedia[]) => void;
  onError: (error: unknown) => void;
}

/** Awaits a picker's result. `isPreparing` is true from the call of `awaitMedia` until a callback has run. */
export function usePickedMedia({ onReady, onError }: Callbacks) {
  const [isPreparing, setIsPreparing] = useState(false);

  async function awaitMedia(pendingMedia: Promise<LocalMedia[]>) {
    setIsPreparing(true);
    try {
      const media = await pendingMedia;
      if (media.length > 0) onReady(media);
    } catch (error) {
      onError(error);
    }
    setIsPreparing(false);
  }

  return { isPreparing, awaitMedia };
}
