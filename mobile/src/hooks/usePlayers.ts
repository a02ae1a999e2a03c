import {
  DEFAULT_RADIUS_KM,
  type GameType,
  type PlayerSummary,
  type RadiusKm,
  type Skill,
} from '@cuetown/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usersService } from '../services/users.service';
import { confirm } from '../store/dialogStore';
import { rememberedFilters } from '../store/filterStore';
import { toast } from '../utils/toast';
import { forgetUnshown } from './cache';
import { FLEETING, useList } from './useList';
import { useOrigin } from './useOrigin';
import { useWrite } from './useWrite';

export interface PlayerFilterValues {
  radiusKm: RadiusKm;
  gameType?: GameType;
  skill?: Skill;
  upForGame: boolean;
}

export const playerFilters = rememberedFilters<PlayerFilterValues>('players', {
  radiusKm: DEFAULT_RADIUS_KM,
  gameType: undefined,
  skill: undefined,
  upForGame: false,
});

export function useNearbyPlayers(filters: PlayerFilterValues, q: string) {
  const origin = useOrigin();
  return useList(
    ['players', 'nearby', origin.key, filters, q],
    async (page) => usersService.nearby(page, { ...filters, q, ...(await origin.resolve()) }),
    q ? FLEETING : undefined,
  );
}

export function usePlayer(id: string) {
  const origin = useOrigin();
  return useQuery({
    queryKey: ['players', id, origin.key],
    queryFn: async () => usersService.player(id, await origin.resolve()),
  });
}

export const useBlocks = () => useList(['blocks'], usersService.blocks);

type NamedPlayer = Pick<PlayerSummary, 'id' | 'displayName'>;

export function useUnblock() {
  const { t } = useTranslation();
  const unblock = useWrite({ send: usersService.unblock, refreshes: 'all' });
  function unblockPlayer({ id, displayName: name }: NamedPlayer): void {
    unblock.run(id, () => toast.done(t('players.blocked.done', { name })));
  }
  return { unblockPlayer, pendingPlayerId: unblock.pendingInput };
}

/** Asks, blocks, and clears the player from everything cached. */
export function useBlock() {
  const { t } = useTranslation();
  const block = useWrite({ send: usersService.block, refreshes: 'all' });
  async function confirmBlock({ id, displayName: name }: NamedPlayer, onDone?: () => void) {
    const question = { title: t('players.block.title', { name }), message: t('players.block.message') };
    if (!(await confirm({ ...question, confirmLabel: t('players.block.action'), destructive: true }))) return;
    block.run(id, () => {
      forgetUnshown('all');
      toast.done(t('players.block.done', { name }));
      onDone?.();
    });
  }
  return { confirmBlock, isBlocking: block.isPending };
}
