import { useQueryClient } from '@tanstack/react-query';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { queryKeys } from '../cache/queryKeys';
import { useCurrentUser } from './useCurrentUser';

// The server allows an unverified firm 200 stockist or firm look-ups a day. Such a
// firm reuses a recent response, and prefetches with at most a quarter of them.
const UNVERIFIED_STALE_TIME_MS = 10 * millisecondsInMinute;
const UNVERIFIED_PREFETCH_LIMIT = 50;

function useIsVerified() {
  return useCurrentUser().data.firm.verified;
}

/** The query options of a request that counts as a look-up. */
export function useLookupOptions() {
  return {
    staleTime: useIsVerified() ? 0 : UNVERIFIED_STALE_TIME_MS,
    // The app regains focus after every call.
    refetchOnWindowFocus: false,
  };
}

export function useCanPrefetchStockists() {
  const isVerified = useIsVerified();
  const recentLookups = useQueryClient()
    .getQueryCache()
    .findAll({
      queryKey: queryKeys.medicineStockists(),
      predicate: ({ state }) =>
        Date.now() - state.dataUpdatedAt < millisecondsInDay,
    });
  return isVerified || recentLookups.length < UNVERIFIED_PREFETCH_LIMIT;
}
