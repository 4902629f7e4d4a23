import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable function, for memoised rows, that opens a firm's screen. */
export function useOpenFirm() {
  const navigation = useNavigation();
  return useCallback(
    firm => navigation.navigate('Firm', { firmId: firm.id }),
    [navigation],
  );
}
