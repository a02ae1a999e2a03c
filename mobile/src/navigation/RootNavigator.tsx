import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { SetUpScreen } from '../screens/SetUp/SetUpScreen';
import { useSessionStore } from '../store/sessionStore';
import { navigationTheme } from '../theme/libraries';
import type { Routes } from '../utils/routes';
import { HomeTabs } from './HomeTabs';
import { detailScreens } from './stacks';
import { commonScreens, signedOutScreens } from './stacks/authScreens';
import { accountDataScreens } from './stacks/ownDataScreens';
import { useIncomingLinks } from './useIncomingLinks';

const Stack = createNativeStackNavigator();

const STAGES = {
  signedOut: signedOutScreens,
  settingUp: { SetUp: SetUpScreen, ...accountDataScreens },
  home: { Home: HomeTabs, ...detailScreens },
};

export function RootNavigator() {
  const stage = useSessionStore(({ session }) =>
    !session ? 'signedOut' : session.hasProfile ? 'home' : 'settingUp',
  );
  const userId = useSessionStore(({ session }) => session?.userId);
  const navigation = useNavigationContainerRef<Routes>();
  const openWaitingLinks = useIncomingLinks(navigation);
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={openWaitingLinks}
      onStateChange={openWaitingLinks}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation,
          // From iOS 26, a swipe anywhere goes back by default, which competes with maps and the photo viewer.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Group navigationKey={`${stage}:${userId}`}>
          {Object.entries({ ...STAGES[stage], ...commonScreens }).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
