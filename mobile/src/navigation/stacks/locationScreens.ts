import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ChoosePlace: undefined;
      HomeArea: undefined;
    }
  }
}

export const locationScreens: Screens = {};
