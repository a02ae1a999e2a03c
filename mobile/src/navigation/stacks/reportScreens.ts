import type { ReportTargetKind } from '@cuetown/contract';
import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Report: { targetKind: ReportTargetKind; targetId: string };
    }
  }
}

export const reportScreens: Screens = {};
