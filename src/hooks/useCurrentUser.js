import { useQuery } from '@tanstack/react-query';

import { fetchCurrentUser } from '../api/me';
import { queryKeys } from '../cache/queryKeys';
import { useHttpClient } from './useHttpClient';

/**
 * The GET /me query. Signed-in screens render only once it has data, and every
 * screen under Home can rely on `data.firm`.
 */
export function useCurrentUser({ refetchOnMount = false } = {}) {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: queryKeys.currentUser(),
    queryFn: ({ signal }) => fetchCurrentUser(httpClient, { signal }),
    refetchOnMount,
  });
}
