import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useRemoveListing, useStockList } from '../../src/hooks/useStockList';
import { renderPaginatedHook } from '../support/renderPaginatedHook';

function useList() {
  return { ...useStockList(''), removeListing: useRemoveListing().mutateAsync };
}

let rows;

beforeEach(() => {
  rows = ['1', '2', '3'].map(id => ({ id, medicine: { id } }));
});

it('requests one page on the next visit', async () => {
  const { unmount, wrapper, httpClient } = await renderPaginatedHook(
    useList,
    rows,
  );
  await unmount();

  const { result } = await renderHook(useList, { wrapper });

  await waitFor(() => expect(result.current.isFetching).toBe(false));
  expect(httpClient.get).toHaveBeenCalledTimes(1);
});

it('does not restore a removed row from an earlier request', async () => {
  const { result, httpClient } = await renderPaginatedHook(useList, rows);
  const [stalePage] = result.current.data.pages;
  const staleResponse = Promise.withResolvers();
  httpClient.get.mockReturnValueOnce(staleResponse.promise);
  await act(() => {
    result.current.refetch();
  });
  await waitFor(() => expect(result.current.isFetching).toBe(true));
  rows.shift();

  await act(() => result.current.removeListing('1'));
  await act(() => staleResponse.resolve(stalePage));

  await waitFor(() => expect(result.current.isFetching).toBe(false));
  expect(result.current.items).toEqual(rows);
});
