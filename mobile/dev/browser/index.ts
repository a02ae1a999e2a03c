import { colors } from '@cuetown/contract';
import { Animated } from 'react-native';
import { enableScreens } from 'react-native-screens';
import type { DeviceServices } from '../../src/platform/device';
import { createLocalPush } from '../localPush';
import { BrowserMap } from './BrowserMap';
import { addToCalendar } from './calendar';
import { browserFiles } from './files';
import { browserSharing } from './sharing';

const TOKEN_KEY = 'cuetown.session';

// Takes tabs that are not in front out of the page, as a phone does.
enableScreens();

// Paper's animations request the native driver, which a browser does not have.
const { timing } = Animated;
const timingWithJsDriver: typeof timing = (value, config) =>
  timing(value, { ...config, useNativeDriver: false });
Object.assign(Animated, { timing: timingWithJsDriver });

// A phone-wide column in the middle of a desktop window.
Object.assign(document.documentElement.style, { background: colors.surface, colorScheme: 'dark' });
Object.assign(document.body.style, { maxWidth: '430px', margin: '0 auto', background: colors.background });

export const services: Omit<DeviceServices, 'apiUrl'> = {
  MapView: BrowserMap,
  files: browserFiles,
  sharing: browserSharing,
  addToCalendar,
  takeLaunchUrl() {
    const url = location.href;
    history.replaceState(null, '', '/');
    return url;
  },
  push: createLocalPush({
    askPermission: () => Notification.requestPermission(),
    raise: ({ title, body }) => new Notification(title, { body }),
  }),
  tokens: {
    read: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
    write: (value) => Promise.resolve(localStorage.setItem(TOKEN_KEY, value)),
    clear: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
  },
};
