export function searchMedicines(httpClient, searchText, { signal }) {
  return httpClient.get('/medicines', { params: { q: searchText }, signal });
}

export function fetchMedicine(httpClient, medicineId, { signal }) {
  return httpClient.get(`/medicines/${medicineId}`, { signal });
}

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
