import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'axios';
import { AppState } from 'react-native';
import { device } from '../platform/device';

export const REQUEST_TIMEOUT_MS = 15_000;
const OFFLINE_POLL_INTERVAL_MS = 3000;

// A captive portal answers 200, so only the server's own 204 counts.
const pingClient = create({ timeout: REQUEST_TIMEOUT_MS, validateStatus: (status) => status === 204 });

let isPingPending = false;

async function pingServer(): Promise<void> {
  if (isPingPending) return;
  isPingPending = true;
  const isReachable = await pingClient.get(`${device().apiUrl}/ping`).then(
    () => true,
    () => false,
  );
  isPingPending = false;
  onlineManager.setOnline(isReachable);
}

/** Tells the query cache when the app is online and in the foreground. Online means that the server answers `/ping`. */
export function watchNetwork(): () => void {
  // NetInfo's reachability check is off: on Android the system's internet status overrides its result.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else void pingServer();
  });
  const pollTimer = setInterval(() => {
    if (!onlineManager.isOnline()) recheckNetwork();
  }, OFFLINE_POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribeFromNetInfo();
    clearInterval(pollTimer);
    appStateSubscription.remove();
  };
}

/** Makes NetInfo call the listener in `watchNetwork` again. */
export function recheckNetwork(): void {
  void NetInfo.refresh();
}
