import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { device } from '../platform/device';

const RECHECK_MS = 3000;

/** Tells the query cache when the app is online and in front. Online means that our own server answers. */
export function watchNetwork(): () => void {
  NetInfo.configure({
    reachabilityUrl: `${device().apiUrl}/ping`,
    reachabilityMethod: 'GET',
    reachabilityTest: ({ status }) => Promise.resolve(status === 204),
    reachabilityShortTimeout: RECHECK_MS,
    useNativeReachability: false,
  });
  let hasLink = true;
  const stopListening = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    hasLink = isConnected !== false;
    if (!hasLink || isInternetReachable !== null)
      onlineManager.setOnline(hasLink && isInternetReachable === true);
  });
  // A link that returns while the app is in the background is not always announced.
  const timer = setInterval(() => hasLink || recheckNetwork(), RECHECK_MS);
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopListening();
    clearInterval(timer);
    appState.remove();
  };
}

export function recheckNetwork(): void {
  void NetInfo.refresh();
}
