import { StyleSheet } from 'react-native';

import { radius, spacing } from '../styles/tokens';
import Surface from './Surface';

export default function Card({ style, ...surfaceProps }) {
  return <Surface style={[styles.card, style]} {...surfaceProps} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card, overflow: 'hidden' },
});
