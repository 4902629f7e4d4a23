import { formatTimeAgo } from '../utils/formatTimeAgo';
import { useClockValue } from './useClockValue';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the age of `timestamp`, and keeps it current inside a memoised row. */
export function useTimeAgo(timestamp) {
  return useClockValue(() => formatTimeAgo(timestamp), UPDATE_INTERVAL_MS);
}
