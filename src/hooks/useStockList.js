import { useQuery } from '@tanstack/react-query';

import { fetchStockSummary } from '../api/stock';
import { queryKeys } from './queryKeys';
import { useHttpClient } from './useHttpClient';

/** A query of the stock list's `{totalCount, updatedAt}`. */
export function useStockSummary() {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: queryKeys.stockSummary(),
    queryFn: ({ signal }) => fetchStockSummary(httpClient, { signal }),
  });
}
