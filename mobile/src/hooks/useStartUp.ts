import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { watchNetwork } from '../services/network.service';
import { sessionService } from '../services/session.service';
import { fontAssets } from '../theme';

/** Holds the splash screen until the fonts, the saved sign-in and its cache are in. */
export function useStartUp(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void Promise.allSettled([loadAsync({ ...fontAssets, ...Ionicons.font }), sessionService.restore()]).then(
      () => {
        setIsReady(true);
        SplashScreen.hide();
      },
    );
    return watchNetwork();
  }, []);
  return isReady;
}
