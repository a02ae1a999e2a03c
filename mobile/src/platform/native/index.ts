import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { DeviceServices } from '../device';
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
  async addToCalendar(entry) {
    // The system's own form needs no permission, except before iOS 17.
    if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) await requestCalendarPermissionsAsync();
    await createEventInCalendarAsync(entry);
  },
};
