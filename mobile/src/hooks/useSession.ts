import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { authHeaders } from '../services/api';
import { queryClient } from '../services/queryCache';
import { useSessionStore } from '../store/sessionStore';

const onNetworkChange = (listener: () => void) => onlineManager.subscribe(listener);

export const useIsOnline = (): boolean =>
  useSyncExternalStore(onNetworkChange, () => onlineManager.isOnline());

export const useMyId = (): string | undefined => useSessionStore(({ session }) => session?.userId);

export const useIsReadOnly = (): boolean => useSessionStore(({ session }) => session?.readOnly ?? false);

/** For an image that opens only with a token. */
export const useAuthHeaders = (): Record<string, string> => useSessionStore(useShallow(authHeaders));

/**
 * The `onError` of an image that uses `useAuthHeaders`. Image requests bypass `api`, so this sends a request that renews
 * an expired token. The new headers then reload the image.
 */
export function renewExpiredToken(): void {
  void queryClient.refetchQueries({ queryKey: ['me'] }, { cancelRefetch: false });
}

export function useCanWrite(): boolean {
  const isReadOnly = useIsReadOnly();
  return useIsOnline() && !isReadOnly;
}
