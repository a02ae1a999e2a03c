import { useShallow } from 'zustand/react/shallow';
import { createAccountStore } from './accountStore';

const useFilterStore = createAccountStore<Record<string, object>>('filters', {});

/** A list's remembered filters. Other screens can `set` them before opening the list. */
export function rememberedFilters<Filters extends object>(list: string, defaults: Filters) {
  return {
    defaults,
    useValues: (): Filters => useFilterStore(useShallow((all) => ({ ...defaults, ...all[list] }))),
    set: (change: Partial<Filters>) =>
      void useFilterStore.setState((all) => ({ [list]: { ...all[list], ...change } })),
  };
}

export const MAP_PANES = ['places', 'players', 'teams'] as const;

type MapPane = (typeof MAP_PANES)[number];

export const mapTab = rememberedFilters<{ pane: MapPane; resetAt: number }>('mapTab', {
  pane: 'places',
  resetAt: 0,
});

/** Selects `pane` and remounts it, which clears its search text and scroll position. */
export const resetMapPane = (pane: MapPane) => mapTab.set({ pane, resetAt: Date.now() });
