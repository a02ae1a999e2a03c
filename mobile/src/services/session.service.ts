import type { SignInReply } from '@cuetown/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { device } from '../platform/device';
import { loadAccountStores, resetAccountStores } from '../store/accountStore';
import { useDialogStore } from '../store/dialogStore';
import { currentSession, useSessionStore } from '../store/sessionStore';
import { closeCache, openCache } from './queryCache';

/** The sign-in as this device holds it. */
export const sessionService = {
  async restore(): Promise<void> {
    const saved = await device().tokens.read();
    if (!saved) return;
    const session = JSON.parse(saved) as SignInReply;
    await Promise.all([openCache(session.userId), loadAccountStores()]);
    useSessionStore.setState({ session });
  },

  async adopt(session: SignInReply): Promise<void> {
    if (currentSession()?.userId !== session.userId) {
      await sessionService.forget();
      await openCache(session.userId);
    }
    useSessionStore.setState({ session });
    await device().tokens.write(JSON.stringify(session));
  },

  async update(change: Partial<SignInReply>): Promise<void> {
    const session = currentSession();
    if (session) await sessionService.adopt({ ...session, ...change });
  },

  /** Leaves nothing of the account on the device: tokens, lists, drafts, filters or images. */
  async forget(): Promise<void> {
    useSessionStore.setState({ session: null });
    useDialogStore.setState({}, true);
    closeCache();
    resetAccountStores();
    await Promise.all([
      device().tokens.clear(),
      device().files.clear(),
      AsyncStorage.getAllKeys().then((keys) => Promise.all(keys.map((key) => AsyncStorage.removeItem(key)))),
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
    ]);
  },
};
