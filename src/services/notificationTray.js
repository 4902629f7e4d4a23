import notifee, { AndroidImportance, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import i18n from '../i18n';
import { lightColors } from '../styles/palettes';
import { createPressBuffer } from './pressBuffer';

// One Android channel for each notification type, which the user can mute separately.
const IMPORTANCE_BY_TYPE = {
  comment: AndroidImportance.HIGH,
  verification: AndroidImportance.HIGH,
  feed: AndroidImportance.DEFAULT,
};

// On Android, Notifee parses the title and the body as HTML.
function escapeText(text) {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

async function requestPermission() {
  await notifee.createChannels(
    Object.entries(IMPORTANCE_BY_TYPE).map(([type, importance]) => ({
      id: type,
      name: i18n.t(`notifications:channels.${type}`),
      importance,
      sound: 'default',
    })),
  );
  await notifee.requestPermission();
}

function showNotification({ id, type, targetId, title, body }) {
  return notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body ?? ''),
    data: { id, type, targetId },
    android: {
      channelId: type,
      smallIcon: 'ic_notification',
      color: lightColors.brandStroke,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

/** The system's notification tray. This is the only module that imports Notifee. */
export function createNotificationTray() {
  const presses = createPressBuffer();

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      presses.addPress(detail.notification.data);
    }
  }

  async function addLaunchPress() {
    const launch = await notifee.getInitialNotification();
    if (launch) {
      presses.addPress(launch.notification.data);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    requestPermission,
    showNotification,
    removeNotifications: ids =>
      Promise.all(ids.map(id => notifee.cancelDisplayedNotification(id))),
    removeAllNotifications: () => notifee.cancelDisplayedNotifications(),
    subscribeToPresses(listener) {
      // Not at start-up: a headless Android process has no activity to ask.
      addLaunchPress();
      return presses.subscribe(listener);
    },
  };
}
