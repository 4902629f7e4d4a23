/** @import * as Schema from './schema' */

/** @returns {Promise<Schema.FirmOutput>} */
export function fetchFirm(httpClient, firmId, { signal }) {
  return httpClient.get(`/firms/${firmId}`, { signal });
}
