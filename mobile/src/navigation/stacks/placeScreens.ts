import type { GeoPoint, VenueSuggestion } from '@cuetown/contract';
import { AddVenueScreen } from '../../screens/Places/AddVenueScreen';
import { ChooseVenueScreen } from '../../screens/Places/ChooseVenueScreen';
import { EditVenueScreen } from '../../screens/Places/EditVenueScreen';
import { VenueDetailScreen } from '../../screens/Places/VenueDetailScreen';
import { VenuesAroundScreen } from '../../screens/Places/VenuesAroundScreen';
import { VenueSuggestionsScreen } from '../../screens/Places/VenueSuggestionsScreen';
import type { Screens } from '../../utils/routes';

interface NewVenue extends Partial<Pick<VenueSuggestion, 'name' | 'point' | 'sourceOsmId'>> {
  near?: GeoPoint;
  /** The chooser opened it, so the venue goes to the field that is waiting. */
  forField?: boolean;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      VenueDetail: { id: string };
      AddVenue: NewVenue | undefined;
      EditVenue: { id: string };
      ChooseVenue: undefined;
      VenuesAround: { point: GeoPoint };
      VenueSuggestions: undefined;
    }
  }
}

export const placeScreens: Screens = {
  VenueDetail: VenueDetailScreen,
  AddVenue: AddVenueScreen,
  EditVenue: EditVenueScreen,
  ChooseVenue: ChooseVenueScreen,
  VenuesAround: VenuesAroundScreen,
  VenueSuggestions: VenueSuggestionsScreen,
};
