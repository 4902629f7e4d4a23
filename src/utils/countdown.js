/** Returns the timestamp, in milliseconds, that lies `seconds` from now. */
export function getDeadline(seconds) {
  return Date.now() + seconds * 1000;
}

export function getSecondsUntil(deadline) {
  return Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
}

/** Formats 872 as "14:32". */
export function formatCountdown(totalSeconds) {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
