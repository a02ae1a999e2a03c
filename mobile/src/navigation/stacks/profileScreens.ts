import { PhotoViewerScreen } from '../../screens/Media/PhotoViewerScreen';
import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      MyProfile: undefined;
      PlayerProfile: { id: string };
      Notices: undefined;
      PhotoViewer: { urls: string[]; index?: number; isPrivate?: boolean };
    }
  }
}

export const profileScreens: Screens = { PhotoViewer: PhotoViewerScreen };
