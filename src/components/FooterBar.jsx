import { Children } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../styles/theme';
import { maxFontScales, shadows, spacing } from '../styles/tokens';
import { MaxFontScaleContext } from './MaxFontScaleContext';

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
    <MaxFontScaleContext value={maxFontScales.bar}>
      <View style={[styles.bar, !isFlat && styles.raised, style]}>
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
    </MaxFontScaleContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
  },
  // The border marks the edge in the dark scheme, which hides the shadow.
  raised: { ...shadows.bar, borderTopWidth: 1, borderTopColor: colors.divider },
  notice: { marginBottom: -spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cell: { flex: 1 },
}));
