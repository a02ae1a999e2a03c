import { refresh } from './cache';
import { useSocketEvent } from './useSocketEvent';

export const useUnreadChats = (): number => 0;

export function useChatUpdates(): void {
  useSocketEvent('conversation:update', () => refresh(['conversations']));
}
