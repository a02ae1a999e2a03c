import { useEffect, useState } from 'react';
import { draftsService } from '../services/drafts.service';
import { useDraftStore, useSendingDraftsStore } from '../store/draftStore';
import { toast } from '../utils/toast';
import { useClientId } from './useClientId';
import type { FormMedia } from './useUploads';

export interface DraftValues {
  /** Persisted with the draft, so that a retry after a restart creates no duplicate. */
  clientId?: string;
  media: FormMedia[];
  /** Every URL under which the current `media` has been sent. A restart uploads the files again, under new URLs. */
  sentMediaUrls?: string[];
}

export type DraftStatus = 'sending' | 'stored';

export function useDraftStatus(draftName: string): DraftStatus | undefined {
  const isSending = useSendingDraftsStore((sending) => sending[draftName]);
  const isStored = useDraftStore((drafts) => !!drafts[draftName]);
  if (isSending) return 'sending';
  return isStored ? 'stored' : undefined;
}

/** The stored draft, or else `blankValues`. It is `undefined` while the draft is being read or sent. */
export function useInitialDraft<Values extends DraftValues>(
  draftName: string,
  blankValues: Values,
): Values | undefined {
  const clientId = useClientId();
  const [storedValues, setStoredValues] = useState<object>();
  const shouldRead = useDraftStatus(draftName) !== 'sending' && !storedValues;
  useEffect(() => {
    if (!shouldRead) return;
    void draftsService
      .read(draftName)
      .catch(toast.failed)
      .then((draft) => setStoredValues(draft ?? {}));
  }, [shouldRead, draftName]);
  return storedValues && { ...blankValues, clientId, ...storedValues };
}
