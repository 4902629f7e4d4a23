import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useIsForeground } from '../../../hooks/useIsForeground';
import { useServices } from '../../../hooks/useServices';
import LiveScanView from './LiveScanView';
import ScanFallbackView from './ScanFallbackView';
import { useCameraAccess } from './useCameraAccess';

export default function ScanScreen({ navigation }) {
  const { links } = useServices();
  const cameraAccess = useCameraAccess();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isActive = isFocused && isForeground;
  const [failure, setFailure] = useState(null);

  const handleUnavailable = useCallback(() => setFailure('unavailable'), []);
  const handleError = useCallback(() => setFailure('error'), []);

  // Each return to the screen tries the camera again.
  useEffect(() => () => setFailure(null), [isActive]);

  const openSearch = query => navigation.navigate('Search', { query });
  const openEmptySearch = () => openSearch('');
  const fallbackReason = cameraAccess === 'granted' ? failure : cameraAccess;

  if (fallbackReason) {
    const recoveryActions = {
      denied: () => links.openSettings(),
      error: () => setFailure(null),
    };
    return (
      <ScanFallbackView
        reason={fallbackReason}
        onRecover={recoveryActions[fallbackReason]}
        onTypeInstead={openEmptySearch}
      />
    );
  }

  return (
    <LiveScanView
      // Leaving the screen discards the previous pack's text and the torch state.
      key={String(isActive)}
      isActive={isActive}
      onSelectText={openSearch}
      onTypeInstead={openEmptySearch}
      onUnavailable={handleUnavailable}
      onError={handleError}
    />
  );
}
