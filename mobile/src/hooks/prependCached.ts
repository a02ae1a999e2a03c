import { mapItems, queryClient } from '../services/queryCache';
import type { ResourceKey } from './cache';

/** Inserts `item` at the start of every cached list whose key starts with `queryKey`. */
export function prependCached<Item>(queryKey: ResourceKey, item: Item): void {
  queryClient.setQueriesData({ queryKey }, (data) =>
    mapItems<Item>(data, (items, pageIndex) => (pageIndex === 0 ? [item, ...items] : items)),
  );
}
