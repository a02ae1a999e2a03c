import { colors } from '@cuetown/contract';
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

// A phone-wide column in the middle of a desktop window.
Object.assign(document.documentElement.style, { background: colors.surface, colorScheme: 'dark' });
Object.assign(document.body.style, { maxWidth: '430px', margin: '0 auto', background: colors.background });

export const services: Omit<DeviceServices, 'apiUrl'> = {
  MapView: BrowserMap,
  files: browserFiles,
  sharing: browserSharing,
  addToCalendar,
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

// The app has read its link by now. Left in the address bar, a reload would open it again.
history.replaceState(null, '', '/');
