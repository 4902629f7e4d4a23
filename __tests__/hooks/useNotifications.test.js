import { act, waitFor } from '@testing-library/react-native';

import {
  useMarkRead,
  useNotifications,
} from '../../src/hooks/useNotifications';
import { renderPaginatedHook } from '../support/renderPaginatedHook';

let rows;

beforeEach(() => {
  rows = [{ id: '3' }, { id: '2' }, { id: '1' }];
});

it('adds a new notification to two loaded pages with one request', async () => {
  const { result, httpClient } = await renderPaginatedHook(
    useNotifications,
    rows,
  );
  rows.unshift({ id: '4' });

  await act(() => result.current.refetch());

  await waitFor(() => expect(result.current.items).toEqual(rows));
  expect(httpClient.get).toHaveBeenCalledTimes(1);
});

it('leaves no gap after more than a page of new notifications', async () => {
  const { result } = await renderPaginatedHook(useNotifications, rows);
  rows.unshift({ id: '6' }, { id: '5' }, { id: '4' });

  await act(() => result.current.refetch());

  await waitFor(() => expect(result.current.items).toEqual(rows.slice(0, 4)));
});

it('marks a notification on a later page as read', async () => {
  const useList = () => ({
    ...useNotifications(),
    markRead: useMarkRead().mutateAsync,
  });
  const { result } = await renderPaginatedHook(useList, rows);

  await act(() => result.current.markRead('1'));

  await waitFor(() => expect(result.current.items.at(-1).read).toBe(true));
});
