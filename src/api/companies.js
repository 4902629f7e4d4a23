export function fetchCompany(httpClient, companyId, { signal }) {
  return httpClient.get(`/companies/${companyId}`, { signal });
}

export function fetchCompanyStockists(
  httpClient,
  companyId,
  { cityId, cursor, signal },
) {
  return httpClient.get(`/companies/${companyId}/stockists`, {
    params: { city: cityId, cursor },
    signal,
  });
}
