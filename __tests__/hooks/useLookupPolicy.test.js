import { renderHook } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { queryKeys } from '../../src/cache/queryKeys';
import { useCanPrefetchStockists } from '../../src/hooks/useLookupPolicy';
import { createQueryWrapper } from '../support/createQueryWrapper';

it.each([
  { verification: 'pending', lookupCount: 49, ageInHours: 1, expected: true },
  { verification: 'pending', lookupCount: 50, ageInHours: 1, expected: false },
  { verification: 'pending', lookupCount: 50, ageInHours: 25, expected: true },
  { verification: 'verified', lookupCount: 50, ageInHours: 1, expected: true },
])(
  'prefetching is $expected for a $verification firm with $lookupCount look-ups $ageInHours hours ago',
  async ({ verification, lookupCount, ageInHours, expected }) => {
    const { wrapper, queryClient } = createQueryWrapper();
    const updatedAt = subHours(Date.now(), ageInHours).getTime();
    queryClient.setQueryData(queryKeys.currentUser(), {
      firm: { verified: verification === 'verified' },
    });
    for (let index = 0; index < lookupCount; index += 1) {
      queryClient.setQueryData(
        queryKeys.medicineStockists(`medicine-${index}`, 'city'),
        { pages: [] },
        { updatedAt },
      );
    }

    const { result } = await renderHook(useCanPrefetchStockists, { wrapper });

    expect(result.current).toBe(expected);
  },
);
