const KEY_PREFIX = 'query:';

// For each resource of queryKeys.js that works offline: how many of its
// most recently fetched queries are stored, and how many pages of each. Five
// pages of the longest posts stay under 1 MB; Android cannot read 2 MB back.
const RETENTION_BY_RESOURCE = {
  currentUser: { queryCount: 1 },
  support: { queryCount: 1 },
  stockSummary: { queryCount: 1 },
  cities: { queryCount: 5, pageCount: 1 },
  medicineSearch: { queryCount: 20 },
  medicine: { queryCount: 50 },
  medicineStockists: { queryCount: 100, pageCount: 2 },
  company: { queryCount: 50 },
  companyStockists: { queryCount: 50, pageCount: 1 },
  firm: { queryCount: 50 },
  feed: { queryCount: 4, pageCount: 5 },
  post: { queryCount: 20 },
  comments: { queryCount: 20, pageCount: 2 },
  notifications: { queryCount: 1, pageCount: 1 },
};

function truncatePages(data, pageCount) {
  return {
    pages: data.pages.slice(0, pageCount),
    pageParams: data.pageParams.slice(0, pageCount),
  };
}

function selectRetainedQueries(queries) {
  return Object.entries(RETENTION_BY_RESOURCE).flatMap(
    ([resource, { queryCount }]) =>
      queries
        .filter(query => query.queryKey[0] === resource)
        .sort(
          (first, second) =>
            second.state.dataUpdatedAt - first.state.dataUpdatedAt,
        )
        .slice(0, queryCount),
  );
}

function serializeQuery(query) {
  const { pageCount } = RETENTION_BY_RESOURCE[query.queryKey[0]];
  const { data } = query.state;
  const state = {
    ...query.state,
    data: pageCount ? truncatePages(data, pageCount) : data,
    status: 'success',
    error: null,
    fetchFailureReason: null,
  };
  return JSON.stringify({ ...query, state });
}

function getStorageKey(query) {
  return KEY_PREFIX + query.queryHash;
}

function indexUpdateCounts(queries) {
  return new Map(
    queries.map(query => [getStorageKey(query), query.state.dataUpdateCount]),
  );
}

async function listStorageKeys(storage) {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(KEY_PREFIX));
}

export async function clearOfflineCache(storage) {
  await storage.removeMany(await listStorageKeys(storage));
}

/**
 * Stores each query as its own value, and only when its data has changed. The
 * library's persister rewrites the whole cache as one value, which outgrows
 * Android's limit.
 */
function createPersister(storage, sessionSignal) {
  let storedUpdateCounts = new Map();

  async function persistClient({ clientState }) {
    if (sessionSignal.aborted) {
      return;
    }
    const queries = selectRetainedQueries(clientState.queries);
    const previousCounts = storedUpdateCounts;
    storedUpdateCounts = indexUpdateCounts(queries);

    const changedQueries = queries.filter(
      query =>
        query.state.dataUpdateCount !==
        previousCounts.get(getStorageKey(query)),
    );
    const evictedKeys = [...previousCounts.keys()].filter(
      key => !storedUpdateCounts.has(key),
    );
    await Promise.all([
      ...changedQueries.map(query =>
        storage.setItem(getStorageKey(query), serializeQuery(query)),
      ),
      ...evictedKeys.map(key => storage.removeItem(key)),
    ]);
  }

  async function restoreClient() {
    const valuesByKey = await storage.getMany(await listStorageKeys(storage));
    const queries = Object.values(valuesByKey).map(value => JSON.parse(value));
    storedUpdateCounts = indexUpdateCounts(queries);
    // The current time as `timestamp` exempts the cache from expiry.
    return { timestamp: Date.now(), buster: '', clientState: { queries } };
  }

  return {
    persistClient,
    restoreClient,
    removeClient: () => clearOfflineCache(storage),
  };
}

/** Builds `persistOptions` that stop writing once `sessionSignal` aborts. */
export function createPersistOptions(storage, sessionSignal) {
  return {
    persister: createPersister(storage, sessionSignal),
    dehydrateOptions: {
      // Data outlives a failed refetch, unless the server says that it is gone.
      shouldDehydrateQuery: ({ state }) =>
        state.data !== undefined && state.error?.status !== 404,
    },
  };
}
