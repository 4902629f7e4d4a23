import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createQueryWrapper } from './createQueryWrapper';

const PAGE_SIZE = 2;

/** A cursor is the ID of the row before the page. */
function buildPage(rows, cursor) {
  const startIndex = rows.findIndex(({ id }) => id === cursor) + 1;
  const items = rows.slice(startIndex, startIndex + PAGE_SIZE);
  const hasNextPage = startIndex + PAGE_SIZE < rows.length;
  return { items, nextCursor: hasNextPage ? items.at(-1).id : null };
}

/**
 * Renders `useList`, which returns a usePaginatedQuery result, with two pages of
 * `rows` loaded. Later requests see the test's changes to `rows`.
 */
export async function renderPaginatedHook(useList, rows) {
  const { wrapper, httpClient } = createQueryWrapper();
  httpClient.get.mockImplementation(async (_url, { params }) =>
    buildPage(rows, params.cursor),
  );
  const { result, unmount } = await renderHook(useList, { wrapper });
  await waitFor(() => expect(result.current.hasNextPage).toBe(true));
  await act(() => result.current.fetchNextPage());
  await waitFor(() => expect(result.current.data.pages).toHaveLength(2));
  httpClient.get.mockClear();
  return { result, unmount, wrapper, httpClient };
}
