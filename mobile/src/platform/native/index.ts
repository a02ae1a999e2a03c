import type { DeviceServices } from '../device';
import { addToCalendar } from './calendar';
import { phoneFiles } from './files';
import { takeLaunchUrl } from './launchUrl';
import { PhoneMap } from './PhoneMap';
import { phoneSharing } from './sharing';
import { phoneTokens } from './tokens';

export const phoneServices: Omit<DeviceServices, 'apiUrl'> = {
  MapView: PhoneMap,
  files: phoneFiles,
  sharing: phoneSharing,
  tokens: phoneTokens,
  addToCalendar,
  takeLaunchUrl,
};
