import type { Query } from '@tanstack/react-query';
import { isPaged, mapItems, queryClient } from '../services/queryCache';

/** Every query key starts with the resource that it holds. */
export type Resource =
  | 'blocks'
  | 'businesses'
  | 'comments'
  | 'connections'
  | 'conversations'
  | 'devices'
  | 'events'
  | 'legal'
  | 'listings'
  | 'me'
  | 'messages'
  | 'notices'
  | 'ownContent'
  | 'players'
  | 'posts'
  | 'practice'
  | 'teams'
  | 'tonight'
  | 'venues';

export type ResourceKey = readonly [Resource, ...unknown[]];

interface Identified {
  id: string;
}

const matchesResources = ({ queryKey }: Query, resources: readonly Resource[] | 'all') =>
  resources === 'all' || resources.some((resource) => resource === queryKey[0]);

/** Reloads what is on screen of these resources, or of all, and marks the rest as stale. */
export function refresh(resources: readonly Resource[] | 'all'): Promise<void> {
  return queryClient.invalidateQueries({ predicate: (query) => matchesResources(query, resources) });
}

const findQueries = (resources: readonly Resource[]) =>
  queryClient.getQueryCache().findAll({ predicate: (query) => matchesResources(query, resources) });

function updateQueryData({ queryKey, state }: Query, change: (data: unknown) => unknown): void {
  // Changing one item says nothing about the rest, so stale data stays stale.
  queryClient.setQueryData(queryKey, change, { updatedAt: state.isInvalidated ? 0 : state.dataUpdatedAt });
}

/** Changes one item at once in every list and detail that holds it. */
export function patchCached<Item extends Identified>(
  resource: Resource,
  id: string,
  change: (item: Item) => Item,
): void {
  const patch = (item: Item) => (item.id === id ? change(item) : item);
  for (const query of findQueries([resource]))
    updateQueryData(
      query,
      (data) => data && (mapItems<Item>(data, (items) => items.map(patch)) ?? patch(data as Item)),
    );
}

/** Applies `change` to each page of every cached list whose key starts with `queryKey`. */
export function updateCachedLists<Item>(
  queryKey: ResourceKey,
  change: (items: Item[], pageIndex: number) => Item[],
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey }))
    updateQueryData(query, (data) => mapItems(data, change));
}

/** Inserts `item` at the start of every cached list whose key starts with `queryKey`. */
export function prependCached<Item>(queryKey: ResourceKey, item: Item): void {
  updateCachedLists<Item>(queryKey, (items, pageIndex) => (pageIndex === 0 ? [item, ...items] : items));
}

type Rollback = () => void;

/** Removes `ids` from one paged query. Its rollback reinserts only those items, so concurrent changes survive. */
function removeFromQuery(query: Query, ids: Set<string>): Rollback | undefined {
  const isRemoved = ({ id }: Identified) => ids.has(id);
  const removeItems = (items: Identified[]) => items.filter((item) => !isRemoved(item));
  const snapshot = query.state.data;
  if (!isPaged<Identified>(snapshot) || !snapshot.pages.some((page) => page.items.some(isRemoved)))
    return undefined;
  updateQueryData(query, (data) => mapItems(data, removeItems));

  const reinsertItems = (items: Identified[], pageIndex: number) => {
    const restoredItems = removeItems(items);
    snapshot.pages[pageIndex]?.items.forEach((item, index) => {
      if (isRemoved(item)) restoredItems.splice(index, 0, item);
    });
    return restoredItems;
  };
  return () => {
    // After a sign-out, the same query key can belong to another account.
    const isStillCached = queryClient.getQueryCache().get(query.queryHash) === query;
    if (isStillCached) updateQueryData(query, (data) => mapItems(data, reinsertItems));
  };
}

/** Removes `ids` from every cached list of `resources`. */
export function dropCached(resources: readonly Resource[], ids: string[]): Rollback {
  // An in-flight refetch would reinsert the items.
  void queryClient.cancelQueries({
    predicate: (query) => matchesResources(query, resources) && isPaged(query.state.data),
  });
  const idSet = new Set(ids);
  const rollbacks = findQueries(resources).map((query) => removeFromQuery(query, idSet));
  return () => rollbacks.forEach((rollback) => rollback?.());
}

/** Keeps `ids` out of the lists of `resources` while `sendRequest` runs, and rolls back if it fails. */
export async function removeOptimistically(
  resources: readonly Resource[],
  ids: string[],
  sendRequest: () => Promise<unknown>,
): Promise<void> {
  const rollbacks = [dropCached(resources, ids)];
  // A list that is fetched during the request can still contain the items.
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (event.type !== 'updated' || !matchesResources(query, resources)) return;
    const rollback = removeFromQuery(query, new Set(ids));
    if (rollback) rollbacks.push(rollback);
  });
  try {
    await sendRequest().finally(unsubscribe);
  } catch (error) {
    for (const rollback of rollbacks) rollback();
    throw error;
  }
}

/** Discards cached copies that no screen shows, where something deleted or hidden could linger. */
export function forgetUnshown(resources: readonly Resource[] | 'all'): void {
  queryClient.removeQueries({
    predicate: (query) => query.getObserversCount() === 0 && matchesResources(query, resources),
  });
}

/** Discards the queries whose key names one of these things, such as a post's detail and its comments. */
export function forgetAbout(ids: string[]): void {
  const idSet = new Set<unknown>(ids);
  void queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey.some((part) => idSet.has(part)) });
}
