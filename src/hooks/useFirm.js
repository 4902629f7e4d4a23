import { useQuery } from '@tanstack/react-query';

import { fetchFirm } from '../api/firms';
import { queryKeys } from '../cache/queryKeys';
import { useHttpClient } from './useHttpClient';
import { useLookupOptions } from './useLookupPolicy';

export function useFirm(firmId) {
  const httpClient = useHttpClient();
  const lookupOptions = useLookupOptions();
  return useQuery({
    queryKey: queryKeys.firm(firmId),
    queryFn: ({ signal }) => fetchFirm(httpClient, firmId, { signal }),
    ...lookupOptions,
  });
}
