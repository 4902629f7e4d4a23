import { useCallback, useState } from 'react';
import { Platform } from 'react-native';
import { useFrameOutput } from 'react-native-vision-camera';
import { useTextRecognition } from 'react-native-vision-camera-ocr-plus';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

import { createScanResult } from './scanResult';

// The recogniser's own frame skipping still copies its last result for every
// frame, so frames are skipped here instead.
const SCAN_INTERVAL_MS = 250;
// Each new options object creates a native recogniser.
const RECOGNITION_OPTIONS = { language: 'latin', frameSkipThreshold: 1 };
const PIXEL_FORMAT = Platform.select({ android: 'rgb', ios: 'yuv' });

// Without a handler, the camera logs a warning for each dropped frame.
function ignoreDroppedFrame() {}

/** Returns a camera output that recognises text in memory and stores no frame. */
export function useRecognitionOutput({ onResult, onUnavailable, onError }) {
  const { scanText } = useTextRecognition(RECOGNITION_OPTIONS);
  const [lastScanTime] = useState(() => createSynchronizable(0));

  const reportBlocks = useCallback(
    (blocks, frameSize) => onResult(createScanResult(blocks, frameSize)),
    [onResult],
  );
  const reportError = useCallback(
    message => onError(new Error(message)),
    [onError],
  );

  const scanFrame = useCallback(
    frame => {
      'worklet';
      try {
        if (Date.now() - lastScanTime.getBlocking() < SCAN_INTERVAL_MS) {
          return;
        }
        lastScanTime.setBlocking(Date.now());
        // Android 8 has no native buffers, which the recogniser needs.
        if (!frame.hasNativeBuffer) {
          scheduleOnRN(onUnavailable);
          return;
        }
        const frameSize = { width: frame.width, height: frame.height };
        scheduleOnRN(reportBlocks, scanText(frame).blocks, frameSize);
      } catch (error) {
        scheduleOnRN(reportError, String(error));
      } finally {
        frame.dispose();
      }
    },
    [lastScanTime, onUnavailable, reportBlocks, reportError, scanText],
  );

  return useFrameOutput({
    pixelFormat: PIXEL_FORMAT,
    onFrame: scanFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
}
