import type { PracticeSession } from '@cuetown/contract';
import { PracticeFormScreen } from '../../screens/Practice/PracticeFormScreen';
import { PracticeScreen } from '../../screens/Practice/PracticeScreen';
import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Practice: undefined;
      PracticeForm: { session: PracticeSession } | undefined;
    }
  }
}

export const practiceScreens: Screens = { Practice: PracticeScreen, PracticeForm: PracticeFormScreen };
