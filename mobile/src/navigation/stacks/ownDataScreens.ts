import type { ContentKind } from '@cuetown/contract';
import { DeleteAccountScreen } from '../../screens/OwnData/DeleteAccountScreen';
import { DownloadDataScreen } from '../../screens/OwnData/DownloadDataScreen';
import { MyContentScreen } from '../../screens/OwnData/MyContentScreen';
import { OwnItemsScreen } from '../../screens/OwnData/OwnItemsScreen';
import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      MyContent: undefined;
      OwnItems: { kind: ContentKind };
      DownloadData: undefined;
      DeleteAccount: undefined;
    }
  }
}

/** Also registered during profile set-up. */
export const accountDataScreens: Screens = {
  DownloadData: DownloadDataScreen,
  DeleteAccount: DeleteAccountScreen,
};

export const ownDataScreens: Screens = {
  MyContent: MyContentScreen,
  OwnItems: OwnItemsScreen,
  ...accountDataScreens,
};
