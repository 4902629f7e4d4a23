export function fetchFirm(httpClient, firmId, { signal }) {
  return httpClient.get(`/firms/${firmId}`, { signal });
}
