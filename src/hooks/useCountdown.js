import { getSecondsUntil } from '../utils/countdown';
import { useClockValue } from './useClockValue';

const UPDATE_INTERVAL_MS = 250;

/**
 * Returns the whole seconds until `deadline`. It reads the clock instead of
 * counting ticks, because timers stop while the app is in the background.
 */
export function useCountdown(deadline = 0) {
  return useClockValue(() => getSecondsUntil(deadline), UPDATE_INTERVAL_MS);
}
