import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { fetchSubstitutes } from '../api/medicines';
import { queryKeys } from '../cache/queryKeys';
import { useHttpClient } from './useHttpClient';
import { usePaginatedQuery } from './usePaginatedQuery';

const SAME_FORM_FILTER = { form: 'same' };

/** `filter` is `{form: 'same' | 'other', stockedIn?: cityId}`. */
export function useSubstitutes(medicineId, filter, options) {
  const httpClient = useHttpClient();
  return usePaginatedQuery({
    queryKey: queryKeys.substitutes(medicineId, filter),
    fetchPage: page =>
      fetchSubstitutes(httpClient, medicineId, { ...filter, ...page }),
    refetchOnWindowFocus: false,
    ...options,
  });
}

/**
 * The detail response holds the first page, so only later pages are requested.
 */
export function useSameFormSubstitutes({ id, substitutes: firstPage }) {
  const queryClient = useQueryClient();
  const initialData = useMemo(
    () => ({ pages: [firstPage], pageParams: [null] }),
    [firstPage],
  );

  useEffect(() => {
    queryClient.setQueryData(
      queryKeys.substitutes(id, SAME_FORM_FILTER),
      initialData,
    );
  }, [queryClient, id, initialData]);

  return useSubstitutes(id, SAME_FORM_FILTER, {
    initialData,
    staleTime: Infinity,
  });
}
