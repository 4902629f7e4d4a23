import { useSyncExternalStore } from 'react';

import { getSecondsUntil } from '../utils/countdown';

const POLL_INTERVAL_MS = 250;

function subscribeToClock(listener) {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/**
 * Returns the whole seconds until `deadline`. It reads the clock instead of
 * counting ticks, because timers stop while the app is in the background.
 */
export function useCountdown(deadline = 0) {
  return useSyncExternalStore(subscribeToClock, () =>
    getSecondsUntil(deadline),
  );
}
