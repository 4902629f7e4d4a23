import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';

import { useServices } from '../hooks/useServices';
import { createQueryClient } from './createQueryClient';
import { createPersistOptions } from './offlineCache';

/** Provides the server cache of one login. Remounting it discards the cache. */
export default function QueryProvider({ children }) {
  const { appState, httpClient, network, storage } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(storage, httpClient.session.getSignal()),
  );

  useEffect(() => {
    onlineManager.setOnline(network.getIsOnline());
    onlineManager.setEventListener(network.subscribe);
    focusManager.setFocused(appState.getIsForeground());
    focusManager.setEventListener(appState.subscribe);
  }, [appState, network]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
