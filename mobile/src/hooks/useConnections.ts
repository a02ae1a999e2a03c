import type { ConnectionList, ConnectionState, PlayerProfile } from '@cuetown/contract';
import { useQuery } from '@tanstack/react-query';
import { connectionsService } from '../services/connections.service';
import { patchCached } from './cache';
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

export const useConnectionStep = (userId: string) =>
  useWrite({
    send: (step: ConnectionStep) => connectionsService[step](userId),
    refreshes: ['connections', 'players', 'notices', 'posts'],
    onSuccess: (_, step) =>
      patchCached<PlayerProfile>('players', userId, (player) => ({
        ...player,
        connection: STATE_AFTER[step],
      })),
  });
