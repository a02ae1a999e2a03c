import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const stores: { load(): Promise<void> | void; reset(): void }[] = [];

/** State that outlives a restart and belongs to the signed-in account: signing out resets it. */
export function createAccountStore<State extends object>(name: string, initial: State) {
  const store = create<State>()(
    persist(() => initial, { name: `cuetown.${name}`, storage: createJSONStorage(() => AsyncStorage) }),
  );
  stores.push({ load: store.persist.rehydrate, reset: () => void store.setState(initial, true) });
  return store;
}

export async function loadAccountStores(): Promise<void> {
  for (const store of stores) await store.load();
}

export function resetAccountStores(): void {
  for (const store of stores) store.reset();
}
