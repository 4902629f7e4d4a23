import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { queryKeys } from '../cache/queryKeys';
import { selectSavedResults } from '../utils/selectSavedResults';

function readResponses(queryClient, queryKey, getMedicines) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey, predicate: ({ state }) => state.data !== undefined })
    .map(({ state }) => ({
      medicines: getMedicines(state.data),
      savedAt: state.dataUpdatedAt,
    }));
}

function readSearchResponses(queryClient, searchText) {
  return readResponses(
    queryClient,
    queryKeys.medicineSearch(searchText),
    data => data.items,
  );
}

/**
 * Searches without the server and returns `{medicines, savedAt}`: the cached response
 * to `searchText`, or else the matches among cached results and opened medicines.
 */
export function useSavedResults(searchText) {
  const queryClient = useQueryClient();

  return useMemo(() => {
    const [exactResponse] = readSearchResponses(queryClient, searchText);
    if (exactResponse?.medicines.length > 0) {
      return exactResponse;
    }
    const responses = [
      ...readSearchResponses(queryClient),
      ...readResponses(queryClient, queryKeys.medicine(), medicine => [
        medicine,
      ]),
    ];
    return selectSavedResults(responses, searchText);
  }, [queryClient, searchText]);
}
