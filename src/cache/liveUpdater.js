import { hashKey } from '@tanstack/react-query';

import { getCachedItems } from './pageCache';
import { updateFeedPost } from './postCache';
import { queryKeys } from './queryKeys';

// A city-wide event or a server restart reaches thousands of phones at once, so
// each phone waits for a random part of these windows. The more phones that a
// refetch concerns, the wider its window.
const OPEN_POST_JITTER_MS = 1_000;
const OPEN_FEED_JITTER_MS = 4_000;
const RECONNECT_JITTER_MS = 4_000;
const FEED_NOTICE_JITTER_MS = 30_000;

const LIVE_QUERY_KEYS = [
  queryKeys.currentUser(),
  queryKeys.notifications(),
  queryKeys.latestPosts(),
  queryKeys.post(),
  queryKeys.comments(),
];

/** Turns stream events into cache updates. Only queries that a screen observes are refetched. */
export function createLiveUpdater(queryClient) {
  const timerIdsByQueryHash = new Map();
  const getUser = () => queryClient.getQueryData(queryKeys.currentUser());

  function refetchQuery(queryKey) {
    queryClient.invalidateQueries({ queryKey });
  }

  /** Events that arrive during the delay share the one refetch. */
  function scheduleRefetch(queryKey, jitterMs) {
    const queryHash = hashKey(queryKey);
    if (timerIdsByQueryHash.has(queryHash)) {
      return;
    }
    const timerId = setTimeout(() => {
      timerIdsByQueryHash.delete(queryHash);
      refetchQuery(queryKey);
    }, Math.random() * jitterMs);
    timerIdsByQueryHash.set(queryHash, timerId);
  }

  function scheduleFullRefetch() {
    LIVE_QUERY_KEYS.forEach(queryKey =>
      scheduleRefetch(queryKey, RECONNECT_JITTER_MS),
    );
  }

  function handleCommentCreated({ postId, authorFirmId }) {
    // The count after an own comment comes from the mutation's refetch.
    if (authorFirmId !== getUser().firm.id) {
      updateFeedPost(queryClient, postId, post => ({
        ...post,
        commentCount: post.commentCount + 1,
      }));
    }
    scheduleRefetch(queryKeys.post(postId), OPEN_POST_JITTER_MS);
    scheduleRefetch(queryKeys.comments(postId), OPEN_POST_JITTER_MS);
  }

  // The server keeps at most one unread feed notice for each user.
  function canReceiveFeedNotice() {
    const notifications = getCachedItems(
      queryClient,
      queryKeys.notifications(),
    );
    const hasUnreadNotice = notifications.some(
      ({ type, read }) => type === 'feed' && !read,
    );
    return getUser().notificationPrefs.feed && !hasUnreadNotice;
  }

  // Only the event of a feed notice has `cityId`.
  function handleNotificationCreated({ cityId }) {
    if (!cityId) {
      refetchQuery(queryKeys.notifications());
    } else if (canReceiveFeedNotice()) {
      scheduleRefetch(queryKeys.notifications(), FEED_NOTICE_JITTER_MS);
    }
  }

  const handlersByType = {
    ready: scheduleFullRefetch,
    'post.created': () =>
      scheduleRefetch(queryKeys.latestPosts(), OPEN_FEED_JITTER_MS),
    'comment.created': handleCommentCreated,
    'notification.created': handleNotificationCreated,
    'verification.changed': () => refetchQuery(queryKeys.currentUser()),
  };

  return {
    handleEvent: event => handlersByType[event.type]?.(event),
    scheduleFullRefetch,
    cancelRefetches: () =>
      timerIdsByQueryHash.forEach(timerId => clearTimeout(timerId)),
  };
}
