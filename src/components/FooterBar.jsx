import { Children } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../styles/theme';
import { shadows, spacing } from '../styles/tokens';

/**
 * Pinned actions for the `footer` of a Screen. `isRow` gives its children equal
 * widths.
 */
export default function FooterBar({
  notice,
  isRow = false,
  isFlat = false,
  style,
  children,
}) {
  const styles = useStyles();

  return (
    <View style={[styles.bar, !isFlat && shadows.bar, style]}>
      {notice && <View style={styles.notice}>{notice}</View>}
      {isRow ? (
        <View style={styles.row}>
          {Children.map(
            children,
            child => child && <View style={styles.cell}>{child}</View>,
          )}
        </View>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
  },
  notice: { marginBottom: -spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cell: { flex: 1 },
}));
