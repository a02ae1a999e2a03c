import { refresh } from './cache';
import { useSocketEvent } from './useSocketEvent';

export function useEventUpdates(): void {
  useSocketEvent('event:cancelled', () => refresh(['events']));
}
