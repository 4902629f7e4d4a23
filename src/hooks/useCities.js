import { keepPreviousData } from '@tanstack/react-query';

import { fetchCities } from '../api/cities';
import { queryKeys } from '../cache/queryKeys';
import { useHttpClient } from './useHttpClient';
import { usePaginatedQuery } from './usePaginatedQuery';

export function useCities(query) {
  const httpClient = useHttpClient();
  return usePaginatedQuery({
    queryKey: queryKeys.cities(query),
    fetchPage: page => fetchCities(httpClient, { query, ...page }),
    placeholderData: keepPreviousData,
  });
}
