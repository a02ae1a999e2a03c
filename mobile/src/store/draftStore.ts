import { create } from 'zustand';
import { createAccountStore } from './accountStore';

export interface DraftWords {
  /** Kept with the draft, so that not even a try after a restart can post it twice. */
  clientId: string;
  text: string;
  showNearby: boolean;
}

/** A player has one draft under this name, and one under the id of each of their businesses. */
export const OWN_DRAFT = 'own';

export const useDraftStore = createAccountStore<Record<string, DraftWords | undefined>>('postDrafts', {});

/** The drafts that are on their way, which they stay if the composer is closed. */
export const useSendingStore = create<Record<string, boolean>>(() => ({}));
