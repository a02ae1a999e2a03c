import type { BusinessSummary } from '@cuetown/contract';
import { ComposerScreen } from '../../screens/Feed/ComposerScreen';
import { PostDetailScreen } from '../../screens/Feed/PostDetailScreen';
import { VideoPlayerScreen } from '../../screens/Feed/VideoPlayerScreen';
import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PostDetail: { id: string };
      Composer: { business?: BusinessSummary } | undefined;
      VideoPlayer: { url: string };
    }
  }
}

export const postScreens: Screens = {
  PostDetail: PostDetailScreen,
  Composer: ComposerScreen,
  VideoPlayer: VideoPlayerScreen,
};
