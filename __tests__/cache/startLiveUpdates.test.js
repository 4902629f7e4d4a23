import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { queryKeys } from '../../src/cache/queryKeys';
import { startLiveUpdates } from '../../src/cache/startLiveUpdates';
import { createStreamServices } from '../support/createStreamServices';

const FEED_KEY = queryKeys.feed('city-1', null);
const FEED_NOTICE_EVENT = {
  type: 'notification.created',
  cityId: 'city-1',
};

function buildPages(items) {
  return { pages: [{ items }], pageParams: [null] };
}

/** Observes a query, as a mounted screen does, and returns its mock query function. */
function observeQuery(queryClient, queryKey, data) {
  const queryFn = jest.fn().mockResolvedValue(data);
  const options = { queryKey, queryFn, initialData: data, staleTime: Infinity };
  new QueryObserver(queryClient, options).subscribe(() => {});
  return queryFn;
}

async function startUpdates({ notifications = [], isConnected = true } = {}) {
  const { services, sockets } = await createStreamServices();
  const queryClient = new QueryClient();
  const fetches = {
    user: observeQuery(queryClient, queryKeys.currentUser(), {
      firm: { id: 'own-firm' },
      notificationPrefs: { feed: true },
    }),
    feed: observeQuery(
      queryClient,
      FEED_KEY,
      buildPages([{ id: 'post-1', commentCount: 0 }]),
    ),
    latestPosts: observeQuery(
      queryClient,
      queryKeys.latestPosts('city-1', null),
      { items: [] },
    ),
    notifications: observeQuery(
      queryClient,
      queryKeys.notifications(),
      buildPages(notifications),
    ),
  };
  startLiveUpdates(services, queryClient);
  await jest.advanceTimersByTimeAsync(0);
  if (isConnected) {
    sockets[0].acceptConnection();
    await jest.advanceTimersByTimeAsync(4000);
    Object.values(fetches).forEach(queryFn => queryFn.mockClear());
  }
  return { services, sockets, queryClient, fetches };
}

beforeEach(() => {
  jest.useFakeTimers();
  // Each jittered delay is half of its window.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => {
  jest.useRealTimers();
  Math.random.mockRestore();
});

it('answers a burst of posts with one delayed fetch of the first page', async () => {
  const { sockets, fetches } = await startUpdates();

  sockets[0].emitEvent({ type: 'post.created' });
  sockets[0].emitEvent({ type: 'post.created' });

  await jest.advanceTimersByTimeAsync(1999);
  expect(fetches.latestPosts).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(fetches.latestPosts).toHaveBeenCalledTimes(1);
});

it('counts a new comment in the feed without a request', async () => {
  const { sockets, queryClient, fetches } = await startUpdates();

  sockets[0].emitEvent({
    type: 'comment.created',
    postId: 'post-1',
    authorFirmId: 'other-firm',
  });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(
    queryClient.getQueryData(FEED_KEY).pages[0].items[0].commentCount,
  ).toBe(1);
  expect(fetches.latestPosts).not.toHaveBeenCalled();
});

it('fetches a personal notification at once', async () => {
  const { sockets, fetches } = await startUpdates();

  sockets[0].emitEvent({ type: 'notification.created' });

  expect(fetches.notifications).toHaveBeenCalledTimes(1);
});

it('spreads the fetch of a city-wide notice over 30 seconds', async () => {
  const { sockets, fetches } = await startUpdates();

  sockets[0].emitEvent(FEED_NOTICE_EVENT);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(fetches.notifications).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(fetches.notifications).toHaveBeenCalledTimes(1);
});

it('ignores a city-wide notice while the previous one is unread', async () => {
  const { sockets, fetches } = await startUpdates({
    notifications: [{ type: 'feed', read: false }],
  });

  sockets[0].emitEvent(FEED_NOTICE_EVENT);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(fetches.notifications).not.toHaveBeenCalled();
});

it('refetches the first page, and not the listed pages, after a reconnect', async () => {
  const { sockets, fetches } = await startUpdates();
  sockets[0].dropConnection();
  await jest.advanceTimersByTimeAsync(2000);

  sockets[1].acceptConnection();
  await jest.advanceTimersByTimeAsync(4000);

  expect(fetches.latestPosts).toHaveBeenCalledTimes(1);
  expect(fetches.feed).not.toHaveBeenCalled();
});

it('polls every 30 seconds while the socket is down', async () => {
  const { fetches } = await startUpdates({ isConnected: false });

  await jest.advanceTimersByTimeAsync(65_000);

  expect(fetches.user).toHaveBeenCalledTimes(2);
  expect(fetches.latestPosts).toHaveBeenCalledTimes(2);
  expect(fetches.notifications).toHaveBeenCalledTimes(2);
  expect(fetches.feed).not.toHaveBeenCalled();
});

it('does not poll in the background', async () => {
  const { services, fetches } = await startUpdates({ isConnected: false });

  services.appState.setIsForeground(false);
  await jest.advanceTimersByTimeAsync(65_000);

  expect(fetches.notifications).not.toHaveBeenCalled();
});

it('replaces the socket on return to the foreground', async () => {
  const { services, sockets } = await startUpdates();

  services.appState.setIsForeground(false);
  services.appState.setIsForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});
