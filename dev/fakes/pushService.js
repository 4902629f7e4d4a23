import { createLocalPushService } from '../../src/services/localPushService';
import { createPressBuffer } from '../../src/services/pressBuffer';
import { createFakeStorage } from './storage';

function createFakeTray(presses) {
  const tray = {
    permissionRequestCount: 0,
    /** What the tray holds now. */
    notifications: [],
    /** Everything that was ever shown, in order. */
    history: [],
    async requestPermission() {
      tray.permissionRequestCount += 1;
    },
    async showNotification(notification) {
      tray.notifications.push(notification);
      tray.history.push(notification);
    },
    async removeNotifications(ids) {
      tray.notifications = tray.notifications.filter(
        ({ id }) => !ids.includes(id),
      );
    },
    async removeAllNotifications() {
      tray.notifications = [];
    },
    subscribeToPresses: presses.subscribe,
  };
  return tray;
}

/** The app's own PushService logic over an in-memory tray that a script controls. */
export function createFakePushService({ storage = createFakeStorage() } = {}) {
  const presses = createPressBuffer();
  const tray = createFakeTray(presses);

  return {
    ...createLocalPushService({ storage, tray, platform: 'android' }),
    tray,
    /** Shows a scripted `{id, type, targetId, title}`. */
    emitNotification: tray.showNotification,
    /** Before the app is rendered, this is the press that launches it. */
    pressNotification({ id, type, targetId }) {
      tray.removeNotifications([id]);
      presses.addPress({ id, type, targetId });
    },
  };
}
