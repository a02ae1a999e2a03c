import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      MyContent: undefined;
      DownloadData: undefined;
      DeleteAccount: undefined;
    }
  }
}

export const ownDataScreens: Screens = {};
