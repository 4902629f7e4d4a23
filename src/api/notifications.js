export function fetchNotifications(httpClient, { cursor, signal } = {}) {
  return httpClient.get('/notifications', { params: { cursor }, signal });
}

export function markNotificationRead(httpClient, notificationId) {
  return httpClient.post(`/notifications/${notificationId}/read`);
}

export function markAllNotificationsRead(httpClient) {
  return httpClient.post('/notifications/read-all');
}

export function saveDeviceToken(httpClient, { token, platform }) {
  return httpClient.put('/me/device-token', { token, platform });
}
