/** @import * as Schema from './schema' */

/** @returns {Promise<Schema.PageFirmSummaryOutput>} */
export function fetchBlockedFirms(httpClient, { cursor, signal } = {}) {
  return httpClient.get('/me/blocked-firms', { params: { cursor }, signal });
}

export function blockFirm(httpClient, firmId) {
  return httpClient.put(`/me/blocked-firms/${firmId}`);
}

export function unblockFirm(httpClient, firmId) {
  return httpClient.delete(`/me/blocked-firms/${firmId}`);
}
