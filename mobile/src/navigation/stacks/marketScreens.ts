import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ListingDetail: { id: string };
    }
  }
}

export const marketScreens: Screens = {};
