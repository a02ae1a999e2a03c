import type { Connection, ConnectionList, ConnectionState, PlayerProfile } from '@cuetown/contract';
import { useQuery } from '@tanstack/react-query';
import { connectionsService } from '../services/connections.service';
import { patchCached, updateCachedLists } from './cache';
import { useList } from './useList';
import { useWrite } from './useWrite';

const STATE_AFTER = {
  request: 'sent',
  accept: 'connected',
  decline: 'none',
  remove: 'none',
} as const satisfies Record<string, ConnectionState>;

export type ConnectionStep = keyof typeof STATE_AFTER;

export const useConnections = (state: ConnectionList) =>
  useList(['connections', state], (page) => connectionsService.list(page, state));

export const useConnectionCounts = () =>
  useQuery({ queryKey: ['connections', 'counts'], queryFn: connectionsService.counts });

/** Every step moves the pair out of its current list, whose row would otherwise offer the step until the refetch. */
function removeFromCachedLists(userId: string): void {
  updateCachedLists<Connection>(['connections'], (connections) =>
    connections.filter(({ player }) => player.id !== userId),
  );
}

export const useConnectionStep = (id: string) =>
  useWrite({
    send: (step: ConnectionStep) => connectionsService[step](id),
    refreshes: ['connections', 'players', 'notices', 'posts'],
    updateCache(_, step) {
      patchCached<PlayerProfile>('players', id, (player) => ({ ...player, connection: STATE_AFTER[step] }));
      removeFromCachedLists(id);
    },
  });
