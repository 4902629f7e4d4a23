import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { startLiveUpdates } from '../cache/startLiveUpdates';
import { useIsOnline } from './useIsOnline';
import { usePushNotifications } from './usePushNotifications';
import { useServices } from './useServices';

/** Call once, from a component that is mounted only after Firm setup. */
export function useLiveUpdates() {
  const services = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(
    () => (isOnline ? startLiveUpdates(services, queryClient) : undefined),
    [services, queryClient, isOnline],
  );
  usePushNotifications();
}
