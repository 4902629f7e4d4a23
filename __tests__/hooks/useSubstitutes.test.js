import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useSameFormSubstitutes } from '../../src/hooks/useSubstitutes';
import { createQueryWrapper } from '../support/createQueryWrapper';

const MEDICINE = {
  id: 'medicine',
  substitutes: { items: [{ id: 'first' }], nextCursor: 'cursor' },
};

async function renderSubstitutes() {
  const { wrapper, httpClient } = createQueryWrapper();
  const hook = await renderHook(useSameFormSubstitutes, {
    wrapper,
    initialProps: MEDICINE,
  });
  return { ...hook, httpClient };
}

it('requests only the pages after the one in the detail response', async () => {
  const { result, httpClient } = await renderSubstitutes();
  httpClient.get.mockResolvedValue({
    items: [{ id: 'second' }],
    nextCursor: null,
  });

  await act(() => result.current.fetchNextPage());

  await waitFor(() =>
    expect(result.current.items).toEqual([{ id: 'first' }, { id: 'second' }]),
  );
  expect(httpClient.get.mock.calls).toMatchObject([
    [
      '/medicines/medicine/substitutes',
      { params: { form: 'same', cursor: 'cursor' } },
    ],
  ]);
});

it('replaces its rows when the detail response changes', async () => {
  const { result, rerender } = await renderSubstitutes();

  await rerender({
    ...MEDICINE,
    substitutes: { items: [{ id: 'updated' }], nextCursor: null },
  });

  await waitFor(() =>
    expect(result.current.items).toEqual([{ id: 'updated' }]),
  );
});
