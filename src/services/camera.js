import { useCameraPermission } from 'react-native-vision-camera';

import TextScanner from './TextScanner';

export function createCamera() {
  return { TextScanner, useCameraPermission };
}
