import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, VisionCamera } from 'react-native-vision-camera';

import { useRecognitionOutput } from './useRecognitionOutput';

// Android rejects a torch request with this exception when a newer request
// replaces it or the camera has not started yet. The camera keeps running.
const CANCELLATION_EXCEPTION_NAME = 'OperationCanceledException';

/**
 * Fills its parent with the back camera's preview, cropped around the centre,
 * and runs the camera while it is mounted. Callbacks must keep their identity.
 *
 * - `onReady({ hasTorch })`: the camera has started.
 * - `onResult(scanResult)`: several times a second, also without text.
 * - `onUnavailable()`: this phone cannot scan.
 * - `onError(error)`: the camera failed; mounting it again may succeed.
 */
export default function TextScanner({
  isTorchOn,
  onReady,
  onResult,
  onUnavailable,
  onError,
}) {
  const [device, setDevice] = useState(null);
  const output = useRecognitionOutput({ onResult, onUnavailable, onError });

  // useCameraDevice returns undefined both while loading and without a camera.
  useEffect(() => {
    VisionCamera.createDeviceFactory()
      .then(factory => factory.getDefaultCamera('back'))
      .then(camera => (camera ? setDevice(camera) : onUnavailable()))
      .catch(onError);
  }, [onError, onUnavailable]);

  const handleCameraError = useCallback(
    error => {
      if (!error.message.includes(CANCELLATION_EXCEPTION_NAME)) {
        onError(error);
      }
    },
    [onError],
  );

  if (!device) {
    return null;
  }

  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      isActive
      device={device}
      outputs={[output]}
      torchMode={device.hasTorch ? torchMode : undefined}
      // Keeps the recognised coordinates in portrait when the phone is tilted.
      orientationSource="interface"
      resizeMode="cover"
      // Android's default SurfaceView ignores the parent's rounded corners.
      implementationMode="compatible"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture={device.supportsFocusMetering}
      onStarted={() => onReady({ hasTorch: device.hasTorch })}
      onError={handleCameraError}
      style={StyleSheet.absoluteFill}
    />
  );
}
