import type { SharedLinkName } from '@cuetown/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface PendingLinkState {
  link: { name: SharedLinkName; id: string } | null;
}

/**
 * The shared link to open after sign-in. It is persisted because the system may terminate the app while the user reads
 * the sign-in e-mail. It is not an account store, because signing in resets those.
 */
export const usePendingLinkStore = create(
  persist<PendingLinkState>(() => ({ link: null }), {
    name: 'cuetown.pendingLink',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
