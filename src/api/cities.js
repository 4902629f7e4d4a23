export function fetchCities(httpClient, { query, cursor, signal }) {
  return httpClient.get('/cities', {
    params: { q: query || undefined, cursor },
    signal,
  });
}
