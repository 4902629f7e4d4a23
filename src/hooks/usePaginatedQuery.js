import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/**
 * An infinite query over an `{items, nextCursor}` endpoint, with the rows of
 * every loaded page in `items`. `fetchPage` receives `{cursor, signal}`.
 */
export function usePaginatedQuery({ fetchPage, ...options }) {
  const query = useInfiniteQuery({
    queryFn: ({ pageParam, signal }) =>
      fetchPage({ cursor: pageParam, signal }),
    initialPageParam: null,
    getNextPageParam: lastPage => lastPage.nextCursor,
    ...options,
  });
  const pages = query.data?.pages;
  const items = useMemo(
    () => pages?.flatMap(page => page.items) ?? [],
    [pages],
  );
  return { ...query, items };
}
