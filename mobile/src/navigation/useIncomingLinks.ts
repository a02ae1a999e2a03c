import { readAppLink, type AppLink } from '@cuetown/contract';
import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Linking } from 'react-native';
import type { Routes } from '../utils/routes';

const SCREEN_OF = { player: 'PlayerProfile', venue: 'VenueDetail', event: 'EventDetail' } as const;

/**
 * Opens the links that reach the app. One whose screen needs a sign-in waits, through set-up too, so call the returned
 * function whenever the navigator's state changes.
 */
export function useIncomingLinks(navigation: NavigationContainerRef<Routes>): () => void {
  const waiting = useRef(new Set<AppLink>());

  function openWaiting() {
    if (!navigation.isReady()) return;
    for (const link of waiting.current) {
      if (link.name === 'signIn' || link.name === 'resetPassword') {
        waiting.current.delete(link);
        navigation.navigate('OpenedLink', {
          token: link.value,
          resetPassword: link.name === 'resetPassword',
        });
      } else if (navigation.getRootState()?.routeNames.includes('Home')) {
        waiting.current.delete(link);
        navigation.navigate(SCREEN_OF[link.name], { id: link.value });
      }
    }
  }

  const receive = useEffectEvent((url: string | null) => {
    const link = readAppLink(url ?? '');
    if (link) waiting.current.add(link);
    openWaiting();
  });

  useEffect(() => {
    void Linking.getInitialURL().then((url) => receive(url));
    const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
    return () => subscription.remove();
  }, []);

  return openWaiting;
}
