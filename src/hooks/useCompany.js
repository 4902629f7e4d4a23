import { useQuery } from '@tanstack/react-query';

import { fetchCompany } from '../api/companies';
import { queryKeys } from '../cache/queryKeys';
import { useHttpClient } from './useHttpClient';

export function useCompany(companyId, options) {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: queryKeys.company(companyId),
    queryFn: ({ signal }) => fetchCompany(httpClient, companyId, { signal }),
    refetchOnWindowFocus: false,
    ...options,
  });
}
