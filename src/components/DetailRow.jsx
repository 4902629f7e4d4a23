import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/tokens';
import Typography from './Typography';

export default function DetailRow({ label, value, style }) {
  return (
    <View accessible style={[styles.row, style]}>
      <Typography color="textSupporting">{label}</Typography>
      <Typography weight="bold" align="right" style={styles.value}>
        {value}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  value: { flex: 1 },
});
