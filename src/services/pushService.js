import BackgroundFetch from 'react-native-background-fetch';
import { getSystemName } from 'react-native-device-info';

import { fetchNotifications } from '../api/notifications';
import { createBackgroundFetch } from './backgroundFetch';
import { createLocalPushService } from './localPushService';
import { createNotificationTray } from './notificationTray';

/**
 * The phone's PushService. Create it while index.js loads, outside React: Android
 * runs the headless task and the background press handler without mounting the app.
 */
export function createPushService({ storage, httpClient }) {
  const localPushService = createLocalPushService({
    storage,
    tray: createNotificationTray(),
    platform: getSystemName() === 'Android' ? 'android' : 'ios',
  });
  const backgroundFetch = createBackgroundFetch(
    BackgroundFetch,
    syncFromServer,
  );

  async function syncFromServer() {
    // The login can end in a headless task, where no screen unregisters the device.
    if (!(await httpClient.session.getAccessToken())) {
      await unregister();
      return;
    }
    const { items } = await fetchNotifications(httpClient);
    await localPushService.syncNotifications(items);
  }

  function register() {
    backgroundFetch.start();
    return localPushService.register();
  }

  function unregister() {
    return Promise.all([backgroundFetch.stop(), localPushService.unregister()]);
  }

  return { ...localPushService, register, unregister };
}
