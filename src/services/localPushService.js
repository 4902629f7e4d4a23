import { nanoid } from '@reduxjs/toolkit';

import { createTaskQueue } from '../utils/createTaskQueue';

const TOKEN_KEY = 'push:token';
const KNOWN_IDS_KEY = 'push:knownIds';
const MAX_KNOWN_ID_COUNT = 200;

/**
 * The PushService without a vendor: it copies the server's notifications to the
 * system's `tray`. See notificationTray.js for the tray's interface.
 */
export function createLocalPushService({ storage, tray, platform }) {
  // An event and a background fetch can sync at the same time.
  const enqueueTask = createTaskQueue();

  /** Resolves to the notifications that no earlier call has recorded. */
  async function recordNotifications(notifications) {
    const ids = notifications.map(notification => notification.id);
    // What a login finds on its first sync is history, so it counts as known.
    const knownIds = (await storage.getItem(KNOWN_IDS_KEY))?.split(',') ?? ids;
    const nextIds = [...new Set([...ids, ...knownIds])].slice(
      0,
      MAX_KNOWN_ID_COUNT,
    );
    await storage.setItem(KNOWN_IDS_KEY, nextIds.join(','));
    return notifications.filter(({ id }) => !knownIds.includes(id));
  }

  async function updateTray(notifications) {
    const newNotifications = await recordNotifications(notifications);
    const unreadOldestFirst = newNotifications
      .filter(({ read }) => !read)
      .reverse();
    for (const notification of unreadOldestFirst) {
      await tray.showNotification(notification);
    }
    await tray.removeNotifications(
      notifications.filter(({ read }) => read).map(({ id }) => id),
    );
  }

  async function clearDeviceState() {
    await storage.removeMany([TOKEN_KEY, KNOWN_IDS_KEY]);
    await tray.removeAllNotifications();
  }

  return {
    /** Asks for permission, and resolves to the device's `{token, platform}`. */
    async register() {
      const token = (await storage.getItem(TOKEN_KEY)) ?? nanoid();
      await storage.setItem(TOKEN_KEY, token);
      await tray.requestPermission();
      return { token, platform };
    },

    /**
     * Calls `listener({id, type, targetId})` for each pressed notification, including
     * the one that launched the app. Returns the function that unsubscribes.
     */
    onMessage: tray.subscribeToPresses,

    unregister: () => enqueueTask(clearDeviceState),

    /** Takes the newest page: shows each unread notification once, and removes the read ones. */
    syncNotifications: notifications =>
      enqueueTask(() => updateTray(notifications)),
  };
}
