import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

import { createObservableValue } from '../utils/createObservableValue';

// Read once, so that an entry animation has the setting before its first frame.
const isReduced = createObservableValue(false);
AccessibilityInfo.isReduceMotionEnabled().then(isReduced.setValue);
AccessibilityInfo.addEventListener('reduceMotionChanged', isReduced.setValue);

export function useReducedMotion() {
  return useSyncExternalStore(isReduced.subscribe, isReduced.getValue);
}
