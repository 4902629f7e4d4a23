import { QueryCache, QueryClient } from '@tanstack/react-query';

const DEFAULT_OPTIONS = {
  queries: {
    // A garbage-collected query would also leave the offline cache.
    gcTime: Infinity,
    // Screens offer Retry after one timeout instead of waiting through several.
    retry: false,
  },
  // An offline write fails visibly instead of being sent at some later time.
  mutations: { networkMode: 'always', gcTime: 0 },
};

// At least the largest `queryCount` of offlineCache.js.
const MAX_UNUSED_QUERY_COUNT = 100;

/** Removes the least recently fetched queries of `resource` that no screen uses, above the limit. */
function evictOldQueries(queryCache, resource) {
  queryCache
    .findAll({ queryKey: [resource] })
    .filter(query => query.getObserversCount() === 0)
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .slice(MAX_UNUSED_QUERY_COUNT)
    .forEach(query => queryCache.remove(query));
}

export function createQueryClient() {
  const queryCache = new QueryCache({
    onSuccess: (_data, query) => evictOldQueries(queryCache, query.queryKey[0]),
  });
  return new QueryClient({ queryCache, defaultOptions: DEFAULT_OPTIONS });
}
