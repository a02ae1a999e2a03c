import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isPaged, queryClient } from '../services/queryCache';
import { isGone } from '../utils/failure';
import { dropCached, type Resource } from './cache';
import { FLEETING } from './useList';

/** An item's detail. It starts from a list's copy and stores none of its own, which would outlive the item's deletion. */
export function useListedItem<Item extends { id: string }>(
  queryKey: readonly [resource: Resource, id: string, ...rest: unknown[]],
  queryFn: () => Promise<Item>,
) {
  const [resource, id] = queryKey;
  const listedCopy = () =>
    queryClient
      .getQueriesData({ queryKey: [resource] })
      .flatMap(([, data]) => (isPaged<Item>(data) ? data.pages.flatMap(({ items }) => items) : []))
      .find((item) => item.id === id);
  const query = useQuery<{ id: string }, Error, Item>({
    ...FLEETING,
    queryKey,
    queryFn,
    placeholderData: listedCopy,
  });
  const hasGone = isGone(query.error);
  useEffect(() => {
    if (hasGone) dropCached([resource], [id]);
  }, [hasGone, resource, id]);
  // TanStack Query drops `placeholderData` when the request fails, which would unmount the screen's content.
  const fallbackItem = query.isLoadingError && !hasGone ? listedCopy() : undefined;
  return fallbackItem ? { ...query, data: fallbackItem, isPlaceholderData: true } : query;
}
