import { useCallback, useSyncExternalStore } from 'react';

/** Returns `getValue()`, which depends on the time, and reads it again every `intervalMs`. */
export function useClockValue(getValue, intervalMs) {
  const subscribeToClock = useCallback(
    listener => {
      const intervalId = setInterval(listener, intervalMs);
      return () => clearInterval(intervalId);
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribeToClock, getValue);
}
