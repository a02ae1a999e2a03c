import type { ReportTargetKind } from '@cuetown/contract';
import { ReportScreen } from '../../screens/Report/ReportScreen';
import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Report: { targetKind: ReportTargetKind; targetId: string };
    }
  }
}

export const reportScreens: Screens = { Report: ReportScreen };
