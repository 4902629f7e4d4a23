/** @import * as Schema from './schema' */

/** @returns {Promise<Schema.NotificationPageOutput>} */
export function fetchNotifications(httpClient, { cursor, signal } = {}) {
  return httpClient.get('/notifications', { params: { cursor }, signal });
}

export function markNotificationRead(httpClient, notificationId) {
  return httpClient.post(`/notifications/${notificationId}/read`);
}

export function markAllNotificationsRead(httpClient) {
  return httpClient.post('/notifications/read-all');
}

/** @param {Schema.DeviceTokenInput} device */
export function saveDeviceToken(httpClient, device) {
  return httpClient.put('/me/device-token', device);
}
