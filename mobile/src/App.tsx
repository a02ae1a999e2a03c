import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Overlays } from './components/layout/Overlays';
import { WindowMetricsProvider } from './components/ui/fontScale';
import { paperSettings } from './components/ui/paperSettings';
import { SheetBackground } from './components/ui/SheetBackground';
import { useStartUp } from './hooks/useStartUp';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { installDevice, type DeviceServices } from './platform/device';
import { queryClient } from './services/queryCache';
import { paperTheme } from './theme/libraries';

function App() {
  if (!useStartUp()) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <WindowMetricsProvider>
              <PaperProvider theme={paperTheme} settings={paperSettings}>
                <StatusBar style="light" />
                <SheetBackground>
                  <RootNavigator />
                </SheetBackground>
                <Overlays />
              </PaperProvider>
            </WindowMetricsProvider>
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** The app, on the device services that an entry point hands in. */
export function createApp(services: DeviceServices): ComponentType {
  installDevice(services);
  void SplashScreen.preventAutoHideAsync();
  return App;
}
