import { createThemedStyles } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import Divider from './Divider';
import Surface from './Surface';

const MIN_ROW_HEIGHT = 52;

/**
 * One slice of a card, so that the rows of a virtualised list appear to share
 * it.
 */
export default function CardRow({
  isFirst = false,
  isLast = false,
  isHighlighted = false,
  style,
  children,
  ...surfaceProps
}) {
  const styles = useStyles();

  return (
    <Surface
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        isHighlighted && styles.highlighted,
        style,
      ]}
      {...surfaceProps}
    >
      {children}
      {!isLast && <Divider style={styles.divider} />}
    </Surface>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  highlighted: { backgroundColor: colors.brandTint },
  divider: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 0,
  },
}));
