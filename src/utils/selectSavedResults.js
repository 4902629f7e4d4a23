import { matchesSearchText } from './searchText';

const MAX_SAVED_RESULT_COUNT = 20;

/**
 * Selects the latest distinct medicines of `responses` (`{medicines, savedAt}`)
 * whose name or salts match `searchText`, or the latest of all when it is empty.
 * The returned `savedAt` is that of the oldest medicine selected.
 */
export function selectSavedResults(responses, searchText = '') {
  const resultsById = new Map();
  const latestFirst = [...responses].sort(
    (first, second) => second.savedAt - first.savedAt,
  );
  for (const { medicines, savedAt } of latestFirst) {
    for (const medicine of medicines) {
      if (!resultsById.has(medicine.id)) {
        resultsById.set(medicine.id, { medicine, savedAt });
      }
    }
  }
  const results = [...resultsById.values()]
    .filter(
      ({ medicine }) =>
        !searchText ||
        matchesSearchText(
          `${medicine.name} ${medicine.composition}`,
          searchText,
        ),
    )
    .slice(0, MAX_SAVED_RESULT_COUNT);

  return {
    // `isApproximate` described the match with another search text.
    medicines: results.map(({ medicine }) => ({
      ...medicine,
      isApproximate: false,
    })),
    savedAt: results.at(-1)?.savedAt,
  };
}
