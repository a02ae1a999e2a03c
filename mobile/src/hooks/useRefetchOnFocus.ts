import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

/** Reloads stale data when the user comes back to its screen. */
export function useRefetchOnFocus(query: {
  isStale: boolean;
  isFetching: boolean;
  refetch: () => unknown;
}): void {
  const navigation = use(NavigationContext);
  const isDue = query.isStale && !query.isFetching;
  const onFocus = useEffectEvent(() => isDue && query.refetch());
  useEffect(() => navigation?.addListener('focus', () => void onFocus()), [navigation]);
}
