import type { Listing } from '@cuetown/contract';
import { ListingDetailScreen } from '../../screens/Market/ListingDetailScreen';
import { ListingFormScreen } from '../../screens/Market/ListingFormScreen';
import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ListingDetail: { id: string };
      ListingForm: { listing: Listing } | undefined;
    }
  }
}

export const marketScreens: Screens = { ListingDetail: ListingDetailScreen, ListingForm: ListingFormScreen };
