import { replaceEqualDeep } from '@tanstack/react-query';

export function getCachedItems(queryClient, queryKey) {
  return queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items);
}

/**
 * Applies `updatePage(page, index)` to every cached page under `queryKey`, of
 * paginated and of single-page queries.
 */
export function updateCachedPages(queryClient, queryKey, updatePage) {
  queryClient.setQueriesData({ queryKey }, data => {
    if (!data) {
      return undefined;
    }
    const nextData = data.pages
      ? { ...data, pages: data.pages.map(updatePage) }
      : updatePage(data, 0);
    // `undefined` skips the update, and with it a write to the offline cache.
    return replaceEqualDeep(data, nextData) === data ? undefined : nextData;
  });
}

export function updateCachedItems(queryClient, queryKey, updateItems) {
  updateCachedPages(queryClient, queryKey, page => ({
    ...page,
    items: updateItems(page.items),
  }));
}

/** Makes `firstPage` the only page of a paginated query. */
export function replaceCachedPages(queryClient, queryKey, firstPage) {
  // A next-page request in flight would write the previous pages back.
  queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, {
    pages: [firstPage],
    pageParams: [null],
  });
}

/** Keeps only the first page of each paginated query under `queryKey`, so that a refetch is one request. */
export function dropLaterPages(queryClient, queryKey) {
  queryClient
    .getQueriesData({ queryKey })
    .filter(([, data]) => data?.pages.length > 1)
    .forEach(([matchedKey, data]) =>
      replaceCachedPages(queryClient, matchedKey, data.pages[0]),
    );
}
