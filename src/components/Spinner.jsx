import { ActivityIndicator, StyleSheet } from 'react-native';

import { useThemeColors } from '../styles/theme';
import LoadingRegion from './LoadingRegion';

// The region carries the label, because a phone's ActivityIndicator ignores aria-label.
export default function Spinner({ style }) {
  const colors = useThemeColors();

  return (
    <LoadingRegion style={[styles.region, style]}>
      <ActivityIndicator aria-hidden color={colors.brandStroke} />
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  region: { alignItems: 'center', justifyContent: 'center' },
});
