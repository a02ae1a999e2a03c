import type { NearbyPage, RadiusKm } from '@cuetown/contract';
import {
  hashKey,
  onlineManager,
  useInfiniteQuery,
  type QueryMeta,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type { PageRequest } from '../services/api';
import { firstPages, queryClient } from '../services/queryCache';
import type { ResourceKey } from './cache';

export interface List<Item> {
  items: Item[];
  /** Set when a search by distance is empty and a wider one would not be. */
  widerRadiusKm?: RadiusKm;
  query: UseInfiniteQueryResult;
  /** Changes with the list's filters and origin. */
  queryHash: string;
  /** Loads the list again from its first page. */
  reload: () => Promise<unknown>;
  /** Appends a page. During another fetch it only awaits that one, since cancelling a refetch would keep stale pages. */
  loadNextPage: () => Promise<{ error: Error | null }>;
}

/** For a search that someone is typing, which is not worth keeping. */
export const FLEETING = { gcTime: 60_000, meta: { stored: 'never' } };

export function useList<Item extends { id: string }>(
  queryKey: ResourceKey,
  fetchPage: (page: PageRequest) => Promise<NearbyPage<Item>>,
  options?: { enabled?: boolean; gcTime?: number; meta?: QueryMeta },
): List<Item> {
  const query = useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam || undefined, signal }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = query.data?.pages;
  // An item can move to a later page between two requests.
  const items = useMemo(
    () => [...new Map(pages?.flatMap((page) => page.items).map((item) => [item.id, item])).values()],
    [pages],
  );
  const reload = () => {
    // Offline, the discarded pages could not be fetched again.
    if (onlineManager.isOnline()) queryClient.setQueryData(queryKey, (data: unknown) => firstPages(data, 1));
    return query.refetch();
  };
  const { fetchNextPage } = query;
  const loadNextPage = useCallback(() => fetchNextPage({ cancelRefetch: false }), [fetchNextPage]);
  return {
    items,
    widerRadiusKm: pages?.[0]?.widerRadiusKm,
    query,
    queryHash: hashKey(queryKey),
    reload,
    loadNextPage,
  };
}
