import type { ConnectionList, MyProfile } from '@cuetown/contract';
import { PhotoViewerScreen } from '../../screens/Media/PhotoViewerScreen';
import { NoticesScreen } from '../../screens/Notices/NoticesScreen';
import { ConnectionsScreen } from '../../screens/Players/ConnectionsScreen';
import { PlayerProfileScreen } from '../../screens/Players/PlayerProfileScreen';
import { EditProfileScreen } from '../../screens/Profile/EditProfileScreen';
import { MyProfileScreen } from '../../screens/Profile/MyProfileScreen';
import { UpForGameScreen } from '../../screens/Profile/UpForGameScreen';
import { BlockedUsersScreen } from '../../screens/Settings/BlockedUsersScreen';
import { ChangeEmailScreen } from '../../screens/Settings/ChangeEmailScreen';
import { ChangePasswordScreen } from '../../screens/Settings/ChangePasswordScreen';
import { ConfirmEmailScreen } from '../../screens/Settings/ConfirmEmailScreen';
import { DevicesScreen } from '../../screens/Settings/DevicesScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      MyProfile: undefined;
      EditProfile: { me: MyProfile };
      UpForGame: undefined;
      PlayerProfile: { id: string };
      Connections: { list: ConnectionList };
      Notices: undefined;
      PhotoViewer: { urls: string[]; index?: number; isPrivate?: boolean };
      Settings: undefined;
      BlockedUsers: undefined;
      Devices: undefined;
      ChangePassword: { me: MyProfile };
      ChangeEmail: { me: MyProfile; newEmail?: string };
      ConfirmEmail: { me: MyProfile; newEmail: string };
    }
  }
}

export const profileScreens: Screens = {
  PhotoViewer: PhotoViewerScreen,
  Notices: NoticesScreen,
  Connections: ConnectionsScreen,
  PlayerProfile: PlayerProfileScreen,
  EditProfile: EditProfileScreen,
  MyProfile: MyProfileScreen,
  UpForGame: UpForGameScreen,
  BlockedUsers: BlockedUsersScreen,
  ChangeEmail: ChangeEmailScreen,
  ChangePassword: ChangePasswordScreen,
  ConfirmEmail: ConfirmEmailScreen,
  Devices: DevicesScreen,
  Settings: SettingsScreen,
};
