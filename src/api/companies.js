/** @import * as Schema from './schema' */

/** @returns {Promise<Schema.CompanyOutput>} */
export function fetchCompany(httpClient, companyId, { signal }) {
  return httpClient.get(`/companies/${companyId}`, { signal });
}

/** @returns {Promise<Schema.PageStockistOutput>} */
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
