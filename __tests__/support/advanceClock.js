const getSystemTime = Date.now;

afterEach(() => {
  Date.now = getSystemTime;
});

/** Moves the app's clock forward without running timers, as a suspension does. */
export function advanceClock(offsetMs) {
  Date.now = () => getSystemTime() + offsetMs;
}
