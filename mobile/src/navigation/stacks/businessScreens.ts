import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      MyBusiness: undefined;
      BusinessProfile: { id: string };
    }
  }
}

export const businessScreens: Screens = {};
