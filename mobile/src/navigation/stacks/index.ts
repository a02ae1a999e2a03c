import { businessScreens } from './businessScreens';
import { chatScreens } from './chatScreens';
import { eventScreens } from './eventScreens';
import { locationScreens } from './locationScreens';
import { marketScreens } from './marketScreens';
import { ownDataScreens } from './ownDataScreens';
import { placeScreens } from './placeScreens';
import { postScreens } from './postScreens';
import { practiceScreens } from './practiceScreens';
import { profileScreens } from './profileScreens';
import { reportScreens } from './reportScreens';
import { teamScreens } from './teamScreens';

/** The screens that open over the tabs, each registered once. */
export const detailScreens = {
  ...businessScreens,
  ...chatScreens,
  ...eventScreens,
  ...locationScreens,
  ...marketScreens,
  ...ownDataScreens,
  ...placeScreens,
  ...postScreens,
  ...practiceScreens,
  ...profileScreens,
  ...reportScreens,
  ...teamScreens,
};
