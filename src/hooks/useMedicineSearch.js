import { useQuery } from '@tanstack/react-query';

import { searchMedicines } from '../api/medicines';
import { queryKeys } from '../cache/queryKeys';
import { isSearchable, normalizeSearchText } from '../utils/searchText';
import { useDebouncedValue } from './useDebouncedValue';
import { useHttpClient } from './useHttpClient';
import { useIsOnline } from './useIsOnline';

const NO_MEDICINES = [];

function isContinuation(searchText, previousQuery) {
  const [, previousText] = previousQuery.queryKey;
  return (
    searchText.startsWith(previousText) || previousText.startsWith(searchText)
  );
}

/**
 * Searches for `text` once typing pauses. Each search text is a query of its
 * own, so a slow response to an earlier text cannot replace a later one.
 */
export function useMedicineSearch(text) {
  const httpClient = useHttpClient();
  const isOnline = useIsOnline();
  const normalizedText = normalizeSearchText(text);
  const searchText = useDebouncedValue(normalizedText);
  const isEnabled = isSearchable(searchText);

  const query = useQuery({
    queryKey: queryKeys.medicineSearch(searchText),
    queryFn: ({ signal }) =>
      searchMedicines(httpClient, searchText, { signal }),
    enabled: isEnabled,
    // Rows stay in place while one name is being typed, but never for another name.
    placeholderData: (previousData, previousQuery) =>
      isEnabled &&
      isOnline &&
      previousQuery &&
      isContinuation(searchText, previousQuery)
        ? previousData
        : undefined,
  });

  return {
    isActive: isSearchable(normalizedText),
    searchText,
    medicines: query.data?.items ?? NO_MEDICINES,
    query,
  };
}
