import {
  focusManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';

import { useServices } from '../hooks/useServices';
import { createPersistOptions } from './offlineCache';

const DEFAULT_OPTIONS = {
  queries: {
    // A garbage-collected query would also leave the offline cache.
    gcTime: Infinity,
    // Screens offer Retry after one timeout instead of waiting through several.
    retry: false,
  },
  // An offline write fails visibly instead of being sent at some later time.
  mutations: { networkMode: 'always', gcTime: 0 },
};

/** Provides the server cache of one login. Remounting it discards the cache. */
export default function QueryProvider({ children }) {
  const { appState, httpClient, network, storage } = useServices();
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: DEFAULT_OPTIONS }),
  );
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
