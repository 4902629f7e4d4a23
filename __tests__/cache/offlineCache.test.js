import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { createFakeStorage } from '../../dev/fakes/storage';
import { ApiError } from '../../src/api/ApiError';
import { createQueryClient } from '../../src/cache/createQueryClient';
import { createPersistOptions } from '../../src/cache/offlineCache';
import { queryKeys } from '../../src/cache/queryKeys';

const ONE_MEGABYTE = 1_000_000;

function createCache(storage = createFakeStorage()) {
  const session = new AbortController();
  const queryClient = createQueryClient();
  const options = {
    queryClient,
    ...createPersistOptions(storage, session.signal),
  };
  return { queryClient, storage, session, options };
}

function createPersistedCache() {
  const cache = createCache();
  persistQueryClientSubscribe(cache.options);
  return cache;
}

async function restoreQueryClient(storage) {
  const { queryClient, options } = createCache(storage);
  await persistQueryClientRestore(options);
  return queryClient;
}

function failRefetch(queryClient, queryKey, status) {
  const queryFn = () => Promise.reject(new ApiError({ status }));
  return Promise.allSettled([queryClient.query({ queryKey, queryFn })]);
}

function buildFeed(pageCount) {
  const post = {
    text: '💊'.repeat(1000),
    authorFirm: { name: '💊'.repeat(120) },
  };
  const pageParams = Array.from({ length: pageCount }, (_, index) => index);
  const pages = pageParams.map(index => ({
    items: Array(20).fill(post),
    nextCursor: index + 1,
  }));
  return { pages, pageParams };
}

it.each([
  ['medicineSearch', 20],
  ['medicine', 50],
  ['company', 50],
])(
  'keeps the latest %s queries, %i of them',
  async (resource, expectedCount) => {
    const { queryClient, storage } = createPersistedCache();
    const ids = Array.from({ length: 60 }, (_, index) => index + 1);

    ids.forEach(id =>
      queryClient.setQueryData(queryKeys[resource](id), id, { updatedAt: id }),
    );

    const restoredClient = await restoreQueryClient(storage);
    const restoredIds = restoredClient.getQueriesData({}).map(([, id]) => id);
    expect(restoredIds).toEqual(ids.slice(-expectedCount));
  },
);

it('keeps each stored value under 1 MB after 50 pages of the longest posts', () => {
  const { queryClient, storage } = createPersistedCache();

  queryClient.setQueryData(queryKeys.feed('pune'), buildFeed(50));

  const [storedValue] = Object.values(storage.entries);
  expect(Buffer.byteLength(storedValue)).toBeLessThan(ONE_MEGABYTE);
});

it('restores the first five feed pages with their cursors', async () => {
  const { queryClient, storage } = createPersistedCache();

  queryClient.setQueryData(queryKeys.feed('pune'), buildFeed(50));

  const restoredClient = await restoreQueryClient(storage);
  expect(restoredClient.getQueryData(queryKeys.feed('pune'))).toEqual(
    buildFeed(5),
  );
});

it('writes only the query that changed', () => {
  const { queryClient, storage } = createPersistedCache();
  queryClient.setQueryData(queryKeys.medicine('a'), { mrpPaise: 100 });
  queryClient.setQueryData(queryKeys.medicine('b'), { mrpPaise: 200 });
  const setItem = jest.spyOn(storage, 'setItem');

  queryClient.setQueryData(queryKeys.medicine('b'), { mrpPaise: 300 });

  expect(setItem.mock.calls).toEqual([
    [expect.any(String), expect.stringContaining('"mrpPaise":300')],
  ]);
});

it('keeps data whose refetch failed', async () => {
  const { queryClient, storage } = createPersistedCache();
  queryClient.setQueryData(queryKeys.post('a'), { text: 'In stock' });

  await failRefetch(queryClient, queryKeys.post('a'), 503);

  const restoredClient = await restoreQueryClient(storage);
  expect(restoredClient.getQueryState(queryKeys.post('a'))).toMatchObject({
    status: 'success',
    data: { text: 'In stock' },
  });
});

it('removes data that the server no longer has', async () => {
  const { queryClient, storage } = createPersistedCache();
  queryClient.setQueryData(queryKeys.post('a'), { text: 'In stock' });

  await failRefetch(queryClient, queryKeys.post('a'), 404);

  expect(storage.entries).toEqual({});
});

it('writes nothing after its session has ended', () => {
  const { queryClient, storage, session } = createPersistedCache();

  session.abort();
  queryClient.setQueryData(queryKeys.currentUser(), { name: 'Meera' });

  expect(storage.entries).toEqual({});
});
