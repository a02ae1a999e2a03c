import * as SecureStore from 'expo-secure-store';
import type { DeviceServices } from '../device';
import { addToCalendar } from './calendar';
import { phoneFiles } from './files';
import { PhoneMap } from './PhoneMap';
import { phoneSharing } from './sharing';

const TOKEN_KEY = 'cuetown.session';

export const phoneServices: Omit<DeviceServices, 'apiUrl'> = {
  MapView: PhoneMap,
  files: phoneFiles,
  sharing: phoneSharing,
  tokens: {
    read: () => SecureStore.getItemAsync(TOKEN_KEY),
    write: (value) =>
      SecureStore.setItemAsync(TOKEN_KEY, value, {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    clear: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  },
  addToCalendar,
};
