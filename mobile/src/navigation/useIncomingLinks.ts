import { readAppLink } from '@cuetown/contract';
import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { device } from '../platform/device';
import { usePendingLinkStore } from '../store/pendingLinkStore';
import type { Routes } from '../utils/routes';

const ROUTE_BY_LINK_NAME = { player: 'PlayerProfile', venue: 'VenueDetail', event: 'EventDetail' } as const;

/**
 * Opens the launch URL and the URLs received while the app runs. A shared link stays pending until sign-in and set-up
 * are complete, so call the returned function whenever the state of `navigation` changes.
 */
export function useIncomingLinks(navigation: NavigationContainerRef<Routes>): () => void {
  function openPendingLink() {
    const { link } = usePendingLinkStore.getState();
    if (!link || !navigation.getRootState()?.routeNames.includes('Home')) return;
    usePendingLinkStore.setState({ link: null });
    navigation.navigate(ROUTE_BY_LINK_NAME[link.name], { id: link.id });
  }

  const handleUrl = useEffectEvent((url: string | null) => {
    const link = readAppLink(url ?? '');
    if (!link) return;
    const { name, value } = link;
    if (name === 'signIn' || name === 'resetPassword') {
      navigation.navigate('OpenedLink', { token: value, resetPassword: name === 'resetPassword' });
    } else {
      usePendingLinkStore.setState({ link: { name, id: value } });
      openPendingLink();
    }
  });

  useEffect(() => {
    handleUrl(device().takeLaunchUrl());
    const subscription = Linking.addEventListener('url', ({ url }) => {
      // Android also stores `url` as the launch URL, and remounts the app when a setting such as the font scale changes.
      device().takeLaunchUrl();
      handleUrl(url);
    });
    return () => subscription.remove();
  }, []);

  return openPendingLink;
}
