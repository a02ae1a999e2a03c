import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { authHeaders } from '../services/api';
import { useSessionStore } from '../store/sessionStore';

const onNetworkChange = (listener: () => void) => onlineManager.subscribe(listener);

export const useIsOnline = (): boolean =>
  useSyncExternalStore(onNetworkChange, () => onlineManager.isOnline());

export const useMyId = (): string | undefined => useSessionStore(({ session }) => session?.userId);

export const useIsReadOnly = (): boolean => useSessionStore(({ session }) => session?.readOnly ?? false);

/** For an image that opens only with a token. */
export const useAuthHeaders = (): Record<string, string> => useSessionStore(useShallow(authHeaders));

export function useCanWrite(): boolean {
  const isReadOnly = useIsReadOnly();
  return useIsOnline() && !isReadOnly;
}
