import { act, waitFor } from '@testing-library/react-native';

import { useComments } from '../../src/hooks/useComments';
import { renderPaginatedHook } from '../support/renderPaginatedHook';

const useThread = () => useComments('post-1');

let rows;

beforeEach(() => {
  rows = [{ id: '1' }, { id: '2' }, { id: '3' }];
});

it('adds a new comment to two loaded pages with one request', async () => {
  const { result, httpClient } = await renderPaginatedHook(useThread, rows);
  rows.push({ id: '4' });

  await act(() => result.current.refetch());

  await waitFor(() => expect(result.current.items).toEqual(rows));
  expect(httpClient.get).toHaveBeenCalledTimes(1);
});

it('removes a deleted comment of the first page on a pull to refresh', async () => {
  const { result } = await renderPaginatedHook(useThread, rows);
  rows.shift();

  await act(() => result.current.refetchFirstPage());

  await waitFor(() => expect(result.current.items).toEqual(rows));
});
