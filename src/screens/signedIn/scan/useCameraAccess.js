import { useEffect, useState } from 'react';

import { useServices } from '../../../hooks/useServices';

/**
 * Requests the camera permission once and follows later changes in Settings.
 * @returns {'granted' | 'requesting' | 'denied'}
 */
export function useCameraAccess() {
  const { useCameraPermission } = useServices().camera;
  const { hasPermission, canRequestPermission, requestPermission } =
    useCameraPermission();
  // After a first refusal on Android, canRequestPermission is still true.
  const [hasRequested, setHasRequested] = useState(false);
  const isRequesting = canRequestPermission && !hasRequested;

  useEffect(() => {
    if (isRequesting) {
      const finishRequest = () => setHasRequested(true);
      requestPermission().then(finishRequest, finishRequest);
    }
  }, [isRequesting, requestPermission]);

  if (hasPermission) {
    return 'granted';
  }
  return isRequesting ? 'requesting' : 'denied';
}
