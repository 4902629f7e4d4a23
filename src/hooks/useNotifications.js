import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  fetchNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '../api/notifications';
import { updateCachedItems, updateCachedPages } from '../cache/pageCache';
import { queryKeys } from '../cache/queryKeys';
import { findPage, mergeFirstPages } from '../utils/pages';
import { useHttpClient } from './useHttpClient';
import { usePaginatedQuery } from './usePaginatedQuery';
import { useServices } from './useServices';

const queryKey = queryKeys.notifications();

/** New notifications precede the loaded ones, so a refetch requests only the first page. */
export function useNotifications() {
  const { httpClient, pushService } = useServices();

  async function fetchFirstPage(signal, cachedPages) {
    const page = await fetchNotifications(httpClient, { signal });
    // Not in an effect: Android suspends timers, and so renders, in the background.
    pushService.syncNotifications(page.items);
    return cachedPages.length > 1
      ? mergeFirstPages(page, cachedPages[0])
      : page;
  }

  return usePaginatedQuery({
    queryKey,
    fetchPage({ cursor, signal }, cachedPages) {
      if (!cursor) {
        return fetchFirstPage(signal, cachedPages);
      }
      return (
        findPage(cachedPages, cursor) ??
        fetchNotifications(httpClient, { cursor, signal })
      );
    },
  });
}

export function useUnreadCount() {
  return useNotifications().data?.pages[0].unreadCount ?? 0;
}

/** The mutation takes an unread notification's ID. */
export function useMarkRead() {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: notificationId =>
      markNotificationRead(httpClient, notificationId),
    onSuccess(_response, notificationId) {
      updateCachedItems(queryClient, queryKey, items =>
        items.map(item =>
          item.id === notificationId ? { ...item, read: true } : item,
        ),
      );
      queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useMarkAllRead() {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => markAllNotificationsRead(httpClient),
    onSuccess() {
      updateCachedPages(queryClient, queryKey, page => ({
        ...page,
        items: page.items.map(item => ({ ...item, read: true })),
        unreadCount: 0,
      }));
      queryClient.invalidateQueries({ queryKey });
    },
  });
}
