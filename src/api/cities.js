/** @import * as Schema from './schema' */

/** @returns {Promise<Schema.PageCityOutput>} */
export function fetchCities(httpClient, { query, cursor, signal }) {
  return httpClient.get('/cities', {
    params: { q: query || undefined, cursor },
    signal,
  });
}
