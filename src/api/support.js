/** @import * as Schema from './schema' */

/** @returns {Promise<Schema.SupportOutput>} */
export function fetchSupportContact(httpClient, { signal } = {}) {
  return httpClient.get('/support', { signal });
}
