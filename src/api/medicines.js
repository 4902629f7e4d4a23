/** @import * as Schema from './schema' */

/** @returns {Promise<Schema.SearchResultsOutput>} */
export function searchMedicines(httpClient, searchText, { signal }) {
  return httpClient.get('/medicines', { params: { q: searchText }, signal });
}

/** @returns {Promise<Schema.MedicineDetailOutput>} */
export function fetchMedicine(httpClient, medicineId, { signal }) {
  return httpClient.get(`/medicines/${medicineId}`, { signal });
}

/** @returns {Promise<Schema.PageSubstituteOutput>} */
export function fetchSubstitutes(
  httpClient,
  medicineId,
  { form, stockedIn, cursor, signal },
) {
  return httpClient.get(`/medicines/${medicineId}/substitutes`, {
    params: { form, stockedIn, cursor },
    signal,
  });
}

/** @returns {Promise<Schema.MedicineStockistsOutput>} */
export function fetchMedicineStockists(
  httpClient,
  medicineId,
  { cityId, cursor, signal },
) {
  return httpClient.get(`/medicines/${medicineId}/stockists`, {
    params: { city: cityId, cursor },
    signal,
  });
}
