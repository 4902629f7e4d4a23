export function fetchCurrentUser(httpClient, { signal } = {}) {
  return httpClient.get('/me', { signal });
}

export function saveProfile(httpClient, profile) {
  return httpClient.put('/me', profile);
}

export function saveNotificationPrefs(httpClient, notificationPrefs) {
  return httpClient.put('/me/notification-prefs', notificationPrefs);
}

export function deleteAccount(httpClient) {
  return httpClient.delete('/me');
}
