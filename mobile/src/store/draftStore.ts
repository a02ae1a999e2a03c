import { create } from 'zustand';
import { createAccountStore } from './accountStore';

/** The player's own post. A business's post uses the business id as its draft name. */
export const POST_DRAFT_NAME = 'own';
export const LISTING_DRAFT_NAME = 'listing';

/** Each draft's form values except `media`, by draft name. Installed apps depend on the storage key. */
export const useDraftStore = createAccountStore<Record<string, object | undefined>>('postDrafts', {});

/** Whether a draft's request is in flight, by draft name. The request continues after its form closes. */
export const useSendingDraftsStore = create<Record<string, boolean>>(() => ({}));
