import NetInfo from '@react-native-community/netinfo';

import { createObservableValue } from '../utils/createObservableValue';

export function createNetwork() {
  // The reachability probe would call a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const isOnline = createObservableValue(true);
  // `isConnected` is null while the state is unknown.
  NetInfo.addEventListener(state =>
    isOnline.setValue(state.isConnected !== false),
  );
  return {
    getIsOnline: isOnline.getValue,
    subscribe: isOnline.subscribe,
    refreshStatus: NetInfo.refresh,
  };
}
