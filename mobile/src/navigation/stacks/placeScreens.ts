import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      VenueDetail: { id: string };
    }
  }
}

export const placeScreens: Screens = {};
