import { useIsFocused } from '@react-navigation/native';
import {
  noop,
  onlineManager,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { fetchPosts } from '../api/posts';
import { replaceCachedPages, updateCachedItems } from '../cache/pageCache';
import { queryKeys } from '../cache/queryKeys';
import { countNewPosts, reconcilePost } from '../utils/feedChanges';
import { useHttpClient } from './useHttpClient';
import { usePaginatedQuery } from './usePaginatedQuery';

const MANUAL_REFETCH_OPTIONS = {
  refetchOnMount: false,
  refetchOnReconnect: false,
  refetchOnWindowFocus: false,
};

/** Options of the query for a feed's first page, which also updates the listed posts in place. */
function useLatestPageOptions(cityId, tag) {
  const httpClient = useHttpClient();

  return {
    queryKey: queryKeys.latestPosts(cityId, tag),
    async queryFn({ client, signal }) {
      const page = await fetchPosts(httpClient, cityId, { tag, signal });
      updateCachedItems(client, queryKeys.feed(cityId, tag), posts =>
        posts.map(post => reconcilePost(post, page)),
      );
      return page;
    },
  };
}

/**
 * A feed is two queries. `listQuery` holds the pages on screen and never refetches.
 * Events, polls and reconnects refetch only a separate copy of the first page,
 * which replaces the list when the reader asks for it. Opening the feed counts as
 * asking, unless `hasScrolledRef` is set by the time that the page arrives.
 */
export function useFeed({ cityId, tag, hasScrolledRef }) {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();
  const latestPageOptions = useLatestPageOptions(cityId, tag);
  const fetchLatestPage = () => queryClient.query(latestPageOptions);

  const { data: latestPage } = useQuery({
    ...latestPageOptions,
    enabled: useIsFocused(),
  });
  const listQuery = usePaginatedQuery({
    queryKey: queryKeys.feed(cityId, tag),
    fetchPage: ({ cursor, signal }) =>
      cursor
        ? fetchPosts(httpClient, cityId, { tag, cursor, signal })
        : fetchLatestPage(),
    ...MANUAL_REFETCH_OPTIONS,
  });
  const newPostCount =
    listQuery.data && latestPage
      ? countNewPosts(listQuery.items, latestPage)
      : 0;
  // An empty or failed list has no reading position to preserve.
  const shouldFillList =
    listQuery.items.length === 0 && (newPostCount > 0 || listQuery.isError);

  const showPage = useCallback(
    page => replaceCachedPages(queryClient, queryKeys.feed(cityId, tag), page),
    [queryClient, cityId, tag],
  );

  const refreshCachedList = useEffectEvent(async () => {
    if (listQuery.data && onlineManager.isOnline()) {
      const page = await fetchLatestPage();
      if (!hasScrolledRef.current) {
        showPage(page);
      }
    }
  });

  useEffect(() => {
    // After a failure the cached list stays, and the next poll or event tries again.
    refreshCachedList().catch(noop);
  }, [cityId, tag]);

  useEffect(() => {
    if (shouldFillList && latestPage) {
      showPage(latestPage);
    }
  }, [shouldFillList, latestPage, showPage]);

  async function refreshList() {
    // An offline fetch would wait, and replace the list on some later reconnect.
    if (onlineManager.isOnline()) {
      showPage(await fetchLatestPage());
    }
  }

  return {
    listQuery,
    newPostCount,
    hasMoreNewPosts:
      newPostCount === latestPage?.items.length &&
      Boolean(latestPage.nextCursor),
    showNewPosts: () => showPage(latestPage),
    refreshList,
  };
}
