import { mapItems, queryClient } from '../services/queryCache';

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

/** Reloads what is on screen of these resources, or of all, and marks the rest as stale. */
export function refresh(resources: readonly Resource[] | 'all'): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) =>
      resources === 'all' || resources.some((resource) => resource === queryKey[0]),
  });
}

function rewrite(resource: Resource, change: (data: unknown) => unknown): void {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: [resource] })) {
    // Changing one item says nothing about the rest, so stale data stays stale.
    queryClient.setQueryData(queryKey, change, { updatedAt: state.isInvalidated ? 0 : state.dataUpdatedAt });
  }
}

/** Changes one item at once in every list and detail that holds it. */
export function patchCached<Item extends Identified>(
  resource: Resource,
  id: string,
  change: (item: Item) => Item,
): void {
  const patch = (item: Item) => (item.id === id ? change(item) : item);
  rewrite(
    resource,
    (data) => data && (mapItems<Item>(data, (items) => items.map(patch)) ?? patch(data as Item)),
  );
}

/** Takes items out of every list of these resources at once. The returned function puts them back. */
export function dropCached(resources: readonly Resource[], ids: string[]): () => void {
  const before = resources.flatMap((resource) => queryClient.getQueriesData({ queryKey: [resource] }));
  for (const resource of resources) {
    // A reply that is on its way would bring them back.
    void queryClient.cancelQueries({ queryKey: [resource] });
    rewrite(resource, (data) =>
      mapItems<Identified>(data, (items) => items.filter(({ id }) => !ids.includes(id))),
    );
  }
  return () => before.forEach(([key, data]) => queryClient.setQueryData(key, data));
}

/** Discards cached copies that no screen shows, where something deleted or hidden could linger. */
export function forgetUnshown(resources: readonly Resource[] | 'all'): void {
  queryClient.removeQueries({
    predicate: (query) =>
      query.getObserversCount() === 0 &&
      (resources === 'all' || resources.some((resource) => resource === query.queryKey[0])),
  });
}

/** Discards the queries whose key names one of these things, such as a post's detail and its comments. */
export function forgetAbout(ids: string[]): void {
  void queryClient.resetQueries({
    predicate: ({ queryKey }) => queryKey.some((part) => ids.some((id) => id === part)),
  });
}
