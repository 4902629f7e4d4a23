import { useQuery } from '@tanstack/react-query';

import { fetchMedicine } from '../api/medicines';
import { queryKeys } from '../cache/queryKeys';
import { useHttpClient } from './useHttpClient';

export function useMedicine(medicineId, options) {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: queryKeys.medicine(medicineId),
    queryFn: ({ signal }) => fetchMedicine(httpClient, medicineId, { signal }),
    refetchOnWindowFocus: false,
    ...options,
  });
}
