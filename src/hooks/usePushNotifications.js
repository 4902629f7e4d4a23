import { noop } from '@tanstack/react-query';
import { useEffect } from 'react';

import { saveDeviceToken } from '../api/notifications';
import { useOpenNotification } from './useOpenNotification';
import { useServices } from './useServices';

/** Registers the device, which asks for permission, and opens the target of a pressed notification. */
export function usePushNotifications() {
  const { httpClient, pushService } = useServices();
  const openNotification = useOpenNotification();

  useEffect(() => {
    // Delivery does not depend on the token, and the next launch sends it again.
    pushService
      .register()
      .then(device => saveDeviceToken(httpClient, device).catch(noop));
    return httpClient.session.subscribeToEnd(pushService.unregister);
  }, [httpClient, pushService]);

  useEffect(
    () => pushService.onMessage(openNotification),
    [pushService, openNotification],
  );
}
