import type { Team } from '@cuetown/contract';
import { InvitePlayersScreen } from '../../screens/Teams/InvitePlayersScreen';
import { LinkEventScreen } from '../../screens/Teams/LinkEventScreen';
import { MyTeamsScreen } from '../../screens/Teams/MyTeamsScreen';
import { TeamDetailScreen } from '../../screens/Teams/TeamDetailScreen';
import { TeamFormScreen } from '../../screens/Teams/TeamFormScreen';
import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      MyTeams: undefined;
      TeamDetail: { id: string };
      TeamForm: { team: Team } | undefined;
      InvitePlayers: { teamId: string };
      LinkEvent: { teamId: string };
    }
  }
}

export const teamScreens: Screens = {
  MyTeams: MyTeamsScreen,
  TeamDetail: TeamDetailScreen,
  TeamForm: TeamFormScreen,
  InvitePlayers: InvitePlayersScreen,
  LinkEvent: LinkEventScreen,
};
