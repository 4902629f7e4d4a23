import { View } from 'react-native';

import { createThemedStyles } from '../styles/theme';
import { radius, sizes, spacing } from '../styles/tokens';
import Surface from './Surface';
import Typography from './Typography';

const DESCRIBED_OPTION_HEIGHT = 72;

export default function RadioOption({
  label,
  description,
  trailing,
  isSelected = false,
  style,
  ...surfaceProps
}) {
  const styles = useStyles();
  const hasDescription = Boolean(description);

  return (
    <Surface
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      style={[
        styles.option,
        hasDescription && styles.describedOption,
        isSelected && styles.selectedOption,
        style,
      ]}
      {...surfaceProps}
    >
      <View
        style={[styles.indicator, isSelected && styles.selectedIndicator]}
      />
      <View style={styles.text}>
        <Typography
          variant="label"
          weight={isSelected || hasDescription ? 'bold' : 'regular'}
        >
          {label}
        </Typography>
        {hasDescription && (
          <Typography variant="caption" color="textSupporting">
            {description}
          </Typography>
        )}
      </View>
      {trailing}
    </Surface>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.chipOutline,
    borderRadius: radius.control,
  },
  describedOption: {
    minHeight: DESCRIBED_OPTION_HEIGHT,
    paddingVertical: spacing.md,
  },
  selectedOption: {
    borderColor: colors.brandStroke,
    backgroundColor: colors.brandTint,
  },
  indicator: {
    width: sizes.icon,
    height: sizes.icon,
    borderWidth: 1.5,
    borderColor: colors.fieldOutline,
    borderRadius: radius.full,
  },
  selectedIndicator: { borderWidth: 6, borderColor: colors.brandStroke },
  text: { flex: 1, gap: spacing.xs },
}));
