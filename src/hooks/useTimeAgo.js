import { useSyncExternalStore } from 'react';

import { formatTimeAgo } from '../utils/formatTimeAgo';

const UPDATE_INTERVAL_MS = 30_000;

function subscribeToClock(listener) {
  const intervalId = setInterval(listener, UPDATE_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns the age of `timestamp`, and keeps it current inside a memoised row. */
export function useTimeAgo(timestamp) {
  return useSyncExternalStore(subscribeToClock, () => formatTimeAgo(timestamp));
}
