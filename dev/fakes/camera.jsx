import { useEffect, useSyncExternalStore } from 'react';

import FakeCameraPreview, {
  IMAGE_SIZE,
  STRIP_LINES,
} from './FakeCameraPreview';

const SCAN_INTERVAL_MS = 250;
const STRIP_RESULT = { imageSize: IMAGE_SIZE, lines: STRIP_LINES };
const EMPTY_RESULT = { imageSize: IMAGE_SIZE, lines: [] };

/**
 * A camera that sees a drawn strip. `options` and `setState` take:
 *
 * - `permission`: granted, undetermined or denied.
 * - `scannerState`: reading, noText, unavailable or error.
 * - `hasTorch`.
 *
 * A permission request stays open until `answerPermissionRequest(isGranted)`.
 */
export function createFakeCamera(options = {}) {
  const listeners = new Set();
  let resolvePermissionRequest;
  let state = {
    permission: 'granted',
    scannerState: 'reading',
    hasTorch: true,
    isRunning: false,
    isTorchOn: false,
    requestCount: 0,
    ...options,
  };

  function getState() {
    return state;
  }

  function setState(changes) {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function useStateField(fieldName) {
    return useSyncExternalStore(subscribe, () => state[fieldName]);
  }

  function requestPermission() {
    setState({ requestCount: state.requestCount + 1 });
    return new Promise(resolve => {
      resolvePermissionRequest = resolve;
    });
  }

  function answerPermissionRequest(isGranted) {
    // As on Android, a first refusal leaves the permission undetermined.
    setState({ permission: isGranted ? 'granted' : 'undetermined' });
    resolvePermissionRequest(isGranted);
  }

  function useCameraPermission() {
    const permission = useStateField('permission');
    return {
      hasPermission: permission === 'granted',
      canRequestPermission: permission === 'undetermined',
      requestPermission,
    };
  }

  function TextScanner({
    isTorchOn,
    onReady,
    onResult,
    onUnavailable,
    onError,
  }) {
    const scannerState = useStateField('scannerState');
    const hasStrip = scannerState === 'reading';

    useEffect(() => {
      setState({ isRunning: true, isTorchOn });
      return () => setState({ isRunning: false, isTorchOn: false });
    }, [isTorchOn]);

    useEffect(() => {
      if (scannerState === 'unavailable') {
        onUnavailable();
      } else if (scannerState === 'error') {
        onError(new Error('The fake camera has scannerState "error".'));
      } else {
        onReady({ hasTorch: state.hasTorch });
      }
    }, [scannerState, onError, onReady, onUnavailable]);

    useEffect(() => {
      const emitResult = () => onResult(hasStrip ? STRIP_RESULT : EMPTY_RESULT);
      emitResult();
      const timer = setInterval(emitResult, SCAN_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [hasStrip, onResult]);

    return <FakeCameraPreview hasStrip={hasStrip} isTorchOn={isTorchOn} />;
  }

  return {
    TextScanner,
    useCameraPermission,
    answerPermissionRequest,
    getState,
    setState,
  };
}
