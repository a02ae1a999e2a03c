import type { Business } from '@cuetown/contract';
import { BusinessFormScreen } from '../../screens/Business/BusinessFormScreen';
import { BusinessProfileScreen } from '../../screens/Business/BusinessProfileScreen';
import { MyBusinessScreen } from '../../screens/Business/MyBusinessScreen';
import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      MyBusiness: undefined;
      BusinessProfile: { id: string };
      BusinessForm: { business: Business } | undefined;
    }
  }
}

export const businessScreens: Screens = {
  MyBusiness: MyBusinessScreen,
  BusinessProfile: BusinessProfileScreen,
  BusinessForm: BusinessFormScreen,
};
