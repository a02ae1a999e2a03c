import { ChoosePlaceScreen } from '../../screens/Location/ChoosePlaceScreen';
import { HomeAreaScreen } from '../../screens/Location/HomeAreaScreen';
import type { Screens } from '../../utils/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ChoosePlace: undefined;
      HomeArea: undefined;
    }
  }
}

export const locationScreens: Screens = { ChoosePlace: ChoosePlaceScreen, HomeArea: HomeAreaScreen };
