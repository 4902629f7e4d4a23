import { useEffect, useSyncExternalStore } from 'react';

import { createObservableValue } from '../../src/utils/createObservableValue';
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
  let resolvePermissionRequest;
  const {
    getValue: getState,
    setValue,
    subscribe,
  } = createObservableValue({
    permission: 'granted',
    scannerState: 'reading',
    hasTorch: true,
    isRunning: false,
    isTorchOn: false,
    requestCount: 0,
    ...options,
  });

  function setState(changes) {
    setValue({ ...getState(), ...changes });
  }

  function useStateField(fieldName) {
    return useSyncExternalStore(subscribe, () => getState()[fieldName]);
  }

  function requestPermission() {
    setState({ requestCount: getState().requestCount + 1 });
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
        onReady({ hasTorch: getState().hasTorch });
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
