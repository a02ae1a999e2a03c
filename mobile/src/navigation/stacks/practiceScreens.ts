import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Practice: undefined;
    }
  }
}

export const practiceScreens: Screens = {};
