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
  // A value too wide for the rest of the row moves below its label.
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  value: { flexGrow: 1, flexShrink: 1 },
});
