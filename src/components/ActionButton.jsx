import { ActivityIndicator, Pressable } from 'react-native';

import { createThemedStyles, useThemeColors } from '../styles/theme';
import { PRESSED_SCALE, radius, sizes, spacing } from '../styles/tokens';
import Icon from './Icon';
import Typography from './Typography';

const VARIANT_COLORS = {
  filled: { fill: 'brand', pressedFill: 'brandPressed', content: 'onBrand' },
  tonal: { fill: 'brandHighlight', pressedFill: 'brandTint', content: 'text' },
  outline: { fill: 'card', pressedFill: 'pressedFill', content: 'text' },
  destructive: {
    fill: 'dangerFill',
    pressedFill: 'dangerFillPressed',
    content: 'onDanger',
  },
};
const DISABLED_COLORS = {
  fill: 'disabledFill',
  pressedFill: 'disabledFill',
  content: 'textSupporting',
};

export default function ActionButton({
  label,
  variant = 'filled',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const colors = useThemeColors();
  const { fill, pressedFill, content } = isDisabled
    ? DISABLED_COLORS
    : VARIANT_COLORS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors[pressed ? pressedFill : fill] },
        isCompact && styles.compact,
        variant === 'outline' && !isDisabled && styles.outline,
        pressed && styles.pressed,
        style,
      ]}
      {...pressableProps}
    >
      {icon && (
        <Icon name={icon} color={content} style={isLoading && styles.hidden} />
      )}
      <Typography
        variant="label"
        color={content}
        align="center"
        numberOfLines={2}
        style={[styles.label, isLoading && styles.hidden]}
      >
        {label}
      </Typography>
      {isLoading && (
        <ActivityIndicator color={colors[content]} style={styles.spinner} />
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: sizes.touchTarget },
  outline: {
    borderWidth: 1,
    borderColor: colors.text,
    paddingHorizontal: spacing.md,
  },
  pressed: { transform: [{ scale: PRESSED_SCALE }] },
  label: { flexShrink: 1 },
  // The label stays in the layout, so the button keeps its width while it loads.
  hidden: { opacity: 0 },
  spinner: { position: 'absolute' },
}));
