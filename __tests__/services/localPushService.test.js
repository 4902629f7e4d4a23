import { createFakePushService } from '../../dev/fakes/pushService';
import { createFakeStorage } from '../../dev/fakes/storage';

const NOTIFICATION = {
  id: 'notification-1',
  type: 'comment',
  targetId: 'post-1',
  read: false,
};

async function createSyncedService(options) {
  const pushService = createFakePushService(options);
  await pushService.syncNotifications([]);
  return pushService;
}

it('shows nothing from before the login', async () => {
  const pushService = createFakePushService();

  await pushService.syncNotifications([NOTIFICATION]);

  expect(pushService.tray.history).toEqual([]);
});

it('shows a notification once when an event and a background fetch overlap', async () => {
  const pushService = await createSyncedService();

  await Promise.all([
    pushService.syncNotifications([NOTIFICATION]),
    pushService.syncNotifications([NOTIFICATION]),
  ]);

  expect(pushService.tray.history).toEqual([NOTIFICATION]);
});

it('does not show a notification again after a restart', async () => {
  const storage = createFakeStorage();
  const pushService = await createSyncedService({ storage });
  await pushService.syncNotifications([NOTIFICATION]);
  const restartedService = createFakePushService({ storage });

  await restartedService.syncNotifications([NOTIFICATION]);

  expect(restartedService.tray.history).toEqual([]);
});

it('removes a read notification from the tray', async () => {
  const pushService = await createSyncedService();
  await pushService.syncNotifications([NOTIFICATION]);

  await pushService.syncNotifications([{ ...NOTIFICATION, read: true }]);

  expect(pushService.tray.notifications).toEqual([]);
});

it('keeps its token across registrations', async () => {
  const pushService = createFakePushService();

  expect(await pushService.register()).toEqual(await pushService.register());
});

it('leaves nothing behind when it is unregistered during a sync', async () => {
  const storage = createFakeStorage();
  const pushService = await createSyncedService({ storage });
  await pushService.register();

  pushService.syncNotifications([NOTIFICATION]);
  await pushService.unregister();

  expect(storage.entries).toEqual({});
  expect(pushService.tray.notifications).toEqual([]);
});

it('delivers a launching press once although the OS reports it twice', async () => {
  const pushService = createFakePushService();
  const listener = jest.fn();
  pushService.pressNotification(NOTIFICATION);

  pushService.onMessage(listener);
  await Promise.resolve();
  pushService.pressNotification(NOTIFICATION);

  expect(listener).toHaveBeenCalledTimes(1);
});
