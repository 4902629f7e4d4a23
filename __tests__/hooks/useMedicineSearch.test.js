import { act, renderHook } from '@testing-library/react-native';

import { useMedicineSearch } from '../../src/hooks/useMedicineSearch';
import { createQueryWrapper } from '../support/createQueryWrapper';

jest.useFakeTimers();

/**
 * Enters each of `texts`, `pauseMs` apart, and returns the texts that were
 * requested.
 */
async function typeTexts(texts, pauseMs) {
  const { wrapper, httpClient } = createQueryWrapper();
  httpClient.get.mockReturnValue(new Promise(() => {}));
  const { rerender } = await renderHook(useMedicineSearch, {
    wrapper,
    initialProps: '',
  });
  for (const text of texts) {
    await rerender(text);
    await act(() => jest.advanceTimersByTimeAsync(pauseMs));
  }
  return httpClient.get.mock.calls.map(([, { params }]) => params.q);
}

it('does not search while typing pauses for less than 300 ms', async () => {
  expect(await typeTexts(['do', 'dol', 'dolo'], 299)).toEqual([]);
});

it('searches from two characters after a pause of 300 ms', async () => {
  expect(await typeTexts(['d', 'd ', 'do'], 300)).toEqual(['do']);
});

it('sends at most 100 characters', async () => {
  expect(await typeTexts(['a'.repeat(150)], 300)).toEqual(['a'.repeat(100)]);
});
