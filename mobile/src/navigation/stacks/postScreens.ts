import type { BusinessSummary } from '@cuetown/contract';
import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PostDetail: { id: string };
      Composer: { business?: BusinessSummary } | undefined;
    }
  }
}

export const postScreens: Screens = {};
