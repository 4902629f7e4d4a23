import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakePushService } from '../../dev/fakes/pushService';
import { createMember, createUser } from '../../dev/testing/factories';
import {
  addComment,
  createFeedMembers,
  publishPost,
} from '../../dev/testing/feedFactories';
import { runSql } from '../../dev/testing/runSql';
import { fetchNotifications } from '../../src/api/notifications';
import { renderApp } from '../support/renderApp';

it('stores the device token on the server', async () => {
  const app = await renderApp({ member: await createMember() });

  await waitFor(async () => {
    const { token } = app.getRequests('PUT /me/device-token')[0].body;
    const rows = await runSql(
      'SELECT platform FROM device_tokens WHERE token = %s',
      [token],
    );
    expect(rows).toEqual([{ platform: 'android' }]);
  });
});

it('asks for permission once the user has a firm', async () => {
  const app = await renderApp({ member: await createMember() });

  await waitFor(() =>
    expect(app.services.pushService.tray.permissionRequestCount).toBe(1),
  );
});

it('does not ask for permission before Firm setup', async () => {
  const user = await createUser();
  const app = await renderApp({ member: user });

  await waitFor(() => expect(app.getStoredText()).toContain(user.phone));

  expect(app.services.pushService.tray.permissionRequestCount).toBe(0);
});

it('opens the post of a notification that arrived in the background', async () => {
  const { reader, author } = await createFeedMembers();
  const post = await publishPost(author);
  const app = await renderApp({ member: author });
  const { pushService } = app.services;
  await waitFor(() => expect(app.getStoredText()).toContain('unreadCount'));
  await app.setIsForeground(false);
  await addComment(reader, post);
  await waitFor(() => expect(pushService.tray.notifications).toHaveLength(1));

  await act(() =>
    pushService.pressNotification(pushService.tray.notifications[0]),
  );
  await app.setIsForeground(true);

  expect(await screen.findByText(post.text)).toBeOnTheScreen();
});

it('opens the post of the notification that launched the app', async () => {
  const { reader, author } = await createFeedMembers();
  const post = await publishPost(author);
  await addComment(reader, post);
  const { items: notifications } = await fetchNotifications(author.httpClient);
  const app = await renderApp({ member: author });
  const pushService = createFakePushService();

  pushService.pressNotification(notifications[0]);
  await app.restart({ pushService });

  expect(await screen.findByText(post.text)).toBeOnTheScreen();
});

it('clears the tray on sign-out', async () => {
  const app = await renderApp({ member: await createMember() });
  const { httpClient, pushService } = app.services;
  await waitFor(() => expect(pushService.tray.permissionRequestCount).toBe(1));
  await pushService.emitNotification({
    id: 'scripted',
    type: 'feed',
    targetId: 'post-1',
    title: 'New post in Pune',
  });

  await act(() => httpClient.session.end());

  await waitFor(() => expect(pushService.tray.notifications).toEqual([]));
});
