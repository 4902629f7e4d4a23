import { AppState } from 'react-native';

import { createObservableValue } from '../utils/createObservableValue';

export function createAppState() {
  // iOS reports `inactive` under a system dialog, while the app is still shown.
  const isForeground = createObservableValue(
    AppState.currentState !== 'background',
  );
  AppState.addEventListener('change', state =>
    isForeground.setValue(state !== 'background'),
  );
  return {
    getIsForeground: isForeground.getValue,
    subscribe: isForeground.subscribe,
  };
}
