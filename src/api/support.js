export function fetchSupportContact(httpClient, { signal } = {}) {
  return httpClient.get('/support', { signal });
}
