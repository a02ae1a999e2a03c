import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient, type InfiniteData, type QueryFilters } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import type { Page } from '@cuetown/contract';
import Constants from 'expo-constants';
import { isGone, isPassing } from '../utils/failure';

const WEEK_MS = 7 * 24 * 3_600_000;
const STORED_PAGES = 2;
/** Android reads at most 2 MB from one AsyncStorage entry. */
const STORED_CHARACTERS = 600_000;

export const queryClient = new QueryClient({
  // What was deleted or hidden must not live on in the cache.
  queryCache: new QueryCache({
    onError: (error, query) => void (isGone(error) && query.setState({ data: undefined })),
  }),
  defaultOptions: {
    queries: {
      staleTime: 10_000,
      gcTime: WEEK_MS,
      retry: (failures, error) => failures < 1 && isPassing(error),
    },
    mutations: { networkMode: 'always' },
  },
});

export const isPaged = <Item>(data: unknown): data is InfiniteData<Page<Item>> =>
  !!data && typeof data === 'object' && 'pages' in data;

export const mapItems = <Item>(data: unknown, change: (items: Item[], pageIndex: number) => Item[]) =>
  isPaged<Item>(data)
    ? { ...data, pages: data.pages.map((page, index) => ({ ...page, items: change(page.items, index) })) }
    : undefined;

/** Invalidation alone does not restart a query's first fetch, whose response may already be out of date. */
export async function restartQueries(filters: QueryFilters): Promise<void> {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export const firstPages = (data: unknown, count: number): unknown =>
  isPaged(data) ? { pages: data.pages.slice(0, count), pageParams: data.pageParams.slice(0, count) } : data;

/** Keeps the most recently loaded queries that fit, and the first pages of each list. */
function serialize(client: PersistedClient): string {
  let room = STORED_CHARACTERS;
  const queries = client.clientState.queries
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: firstPages(query.state.data, STORED_PAGES),
        status: 'success',
        error: null,
        isInvalidated: true,
      },
    }))
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .filter((query) => query.meta?.stored === 'always' || (room -= JSON.stringify(query).length) > 0);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

let stopStoring: (() => void) | undefined;

/** Loads this account's stored cache and keeps it stored. A query opts out with `meta: { stored: 'never' }`. */
export async function openCache(userId: string): Promise<void> {
  let isOpen = true;
  const storage = {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    // A throttled write can come due after sign-out.
    setItem: (key: string, value: string) => isOpen && AsyncStorage.setItem(key, value),
  };
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'cuetown.cache', serialize, throttleTime: 500 }),
    buster: `${userId}:${Constants.expoConfig?.version}`,
    maxAge: WEEK_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.stored !== 'never',
    },
  });
  stopStoring = () => {
    isOpen = false;
    unsubscribe();
  };
  // An unreadable cache has been discarded by now, and the lists load afresh.
  await restored.catch(() => undefined);
}

export function closeCache(): void {
  stopStoring?.();
  queryClient.clear();
}
