import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

export function useIsForeground() {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.getIsForeground);
}
