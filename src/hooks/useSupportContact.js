import { useQuery } from '@tanstack/react-query';

import { fetchSupportContact } from '../api/support';
import { queryKeys } from '../cache/queryKeys';
import { useHttpClient } from './useHttpClient';

export function useSupportContact() {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: queryKeys.support(),
    queryFn: ({ signal }) => fetchSupportContact(httpClient, { signal }),
  });
}
