import { StyleSheet } from 'react-native';

import { radius, spacing } from '../styles/tokens';
import Surface from './Surface';

export default function Card({ isPadded = true, style, ...surfaceProps }) {
  return (
    <Surface
      style={[styles.card, isPadded && styles.padded, style]}
      {...surfaceProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: spacing.lg },
});
