import { useCallback, useEffect, useRef, useState } from 'react';

export const DISPLAY_INTERVAL_MS = 1500;

/**
 * Slows the scanner's results down, so that their text can be read and tapped.
 * The first text shows at once and each result stays for DISPLAY_INTERVAL_MS,
 * or for as long as updates are paused. An interval without text gives null.
 */
export function useThrottledScanResult() {
  const [scanResult, setScanResult] = useState(null);
  const [isPaused, setIsPaused] = useState(false);
  const pendingResult = useRef(null);
  const isTimerRunning = scanResult !== null && !isPaused;

  const reportResult = useCallback(result => {
    if (result.lines.length > 0) {
      pendingResult.current = result;
      setScanResult(displayedResult => displayedResult ?? result);
    }
  }, []);

  useEffect(() => {
    if (!isTimerRunning) {
      return undefined;
    }
    const timer = setInterval(() => {
      setScanResult(pendingResult.current);
      pendingResult.current = null;
    }, DISPLAY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isTimerRunning]);

  return { scanResult, reportResult, setIsPaused };
}
