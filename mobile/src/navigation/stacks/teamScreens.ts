import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      MyTeams: undefined;
      TeamDetail: { id: string };
    }
  }
}

export const teamScreens: Screens = {};
