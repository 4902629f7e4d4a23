import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  fetchNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '../api/notifications';
import { replaceCachedPages, updateCachedPages } from '../cache/pageCache';
import { queryKeys } from '../cache/queryKeys';
import { useHttpClient } from './useHttpClient';
import { usePaginatedQuery } from './usePaginatedQuery';
import { useServices } from './useServices';

const queryKey = queryKeys.notifications();

function useNotificationsQuery() {
  const { httpClient, pushService } = useServices();

  return usePaginatedQuery({
    queryKey,
    async fetchPage({ cursor, signal }) {
      const page = await fetchNotifications(httpClient, { cursor, signal });
      if (!cursor) {
        // Not in an effect: Android suspends timers, and so renders, in the background.
        pushService.syncNotifications(page.items);
      }
      return page;
    },
  });
}

export function useUnreadCount() {
  return useNotificationsQuery().data?.pages[0].unreadCount ?? 0;
}

/** Older pages are dropped when the screen loses focus, so that an event refetches one page. */
export function useNotifications() {
  const queryClient = useQueryClient();

  useFocusEffect(
    useCallback(
      () => () => {
        const pages = queryClient.getQueryData(queryKey)?.pages;
        if (pages?.length > 1) {
          replaceCachedPages(queryClient, queryKey, pages[0]);
        }
      },
      [queryClient],
    ),
  );
  return useNotificationsQuery();
}

/** The mutation takes an unread notification's ID. */
export function useMarkRead() {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: notificationId =>
      markNotificationRead(httpClient, notificationId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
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
