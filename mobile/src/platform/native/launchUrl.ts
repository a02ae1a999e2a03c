import { clearInitialURL, getLinkingURL } from 'expo-linking';

/** React Native's `Linking.getInitialURL` misses a URL that arrives while Android restores a terminated app. */
export function takeLaunchUrl(): string | null {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}
