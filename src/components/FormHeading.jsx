import { View } from 'react-native';

import { createThemedStyles } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import Typography from './Typography';

export default function FormHeading({ title, style }) {
  const styles = useStyles();

  return (
    <View style={[styles.row, style]}>
      <View style={styles.bar} />
      <Typography role="heading" variant="heading" style={styles.title}>
        {title}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.md },
  bar: {
    width: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.brand,
  },
  title: { flex: 1 },
}));
