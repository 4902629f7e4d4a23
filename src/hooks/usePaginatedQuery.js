import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { dropLaterPages } from '../cache/pageCache';

/**
 * An infinite query over an `{items, nextCursor}` endpoint, with the rows of
 * every loaded page in `items`. A refetch calls `fetchPage({cursor, signal},
 * cachedPages)` once for each loaded page.
 */
export function usePaginatedQuery({ queryKey, fetchPage, ...options }) {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      fetchPage(
        { cursor: pageParam, signal },
        queryClient.getQueryData(queryKey)?.pages ?? [],
      ),
    initialPageParam: null,
    getNextPageParam: lastPage => lastPage.nextCursor,
    ...options,
  });
  const pages = query.data?.pages;
  const items = useMemo(
    () => pages?.flatMap(page => page.items) ?? [],
    [pages],
  );

  function refetchFirstPage() {
    dropLaterPages(queryClient, queryKey);
    return query.refetch();
  }

  return { ...query, items, refetchFirstPage };
}
