/** @import * as Schema from './schema' */

/** @returns {Promise<Schema.ProfileOutput>} */
export function fetchCurrentUser(httpClient, { signal } = {}) {
  return httpClient.get('/me', { signal });
}

/**
 * @param {Schema.ProfileInput} profile
 * @returns {Promise<Schema.ProfileOutput>}
 */
export function saveProfile(httpClient, profile) {
  return httpClient.put('/me', profile);
}

/**
 * @param {Schema.NotificationPrefsInput} notificationPrefs
 * @returns {Promise<Schema.NotificationPrefsOutput>}
 */
export function saveNotificationPrefs(httpClient, notificationPrefs) {
  return httpClient.put('/me/notification-prefs', notificationPrefs);
}

export function deleteAccount(httpClient) {
  return httpClient.delete('/me');
}
