import { useEffect, useState } from 'react';
import type { List } from './useList';

/**
 * Returns FlashList's `onEndReached` handler. FlashList calls it once per `items` array, possibly during a refetch, so
 * the request for the next page is deferred until the query is idle.
 */
export function useInfiniteScroll<Item>({ items, query, loadNextPage }: List<Item>): () => void {
  const [itemsWhenEndReached, setItemsWhenEndReached] = useState<Item[]>();
  const isAtEnd = itemsWhenEndReached === items;
  const shouldLoadNextPage = isAtEnd && query.hasNextPage && query.fetchStatus === 'idle' && !query.isError;

  useEffect(() => {
    if (shouldLoadNextPage) void loadNextPage();
  }, [shouldLoadNextPage, loadNextPage]);

  return () => setItemsWhenEndReached(items);
}
