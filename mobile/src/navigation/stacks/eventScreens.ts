import type { BusinessSummary, VenueSummary } from '@cuetown/contract';
import { EventDetailScreen } from '../../screens/Events/EventDetailScreen';
import { EventFormScreen } from '../../screens/Events/EventFormScreen';
import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      EventDetail: { id: string };
      EventForm: { id?: string; venue?: VenueSummary; business?: BusinessSummary } | undefined;
    }
  }
}

export const eventScreens: Screens = { EventDetail: EventDetailScreen, EventForm: EventFormScreen };
