import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../device';

const TOKEN_KEY = 'cuetown.session';

/** iOS keeps keychain items when the app is uninstalled. Without this file, the tokens are from an earlier installation. */
const getInstallationMarker = () => new File(Paths.document, 'installation-marker');

export const phoneTokens: TokenStore = {
  async read() {
    if (!getInstallationMarker().exists) await phoneTokens.clear();
    return SecureStore.getItemAsync(TOKEN_KEY);
  },

  async write(value) {
    await SecureStore.setItemAsync(TOKEN_KEY, value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    const marker = getInstallationMarker();
    if (!marker.exists) marker.create();
  },

  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
