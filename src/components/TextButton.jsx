import { Pressable, StyleSheet } from 'react-native';

import { PRESSED_OPACITY, sizes, spacing } from '../styles/tokens';
import Icon from './Icon';
import Typography from './Typography';

export default function TextButton({
  label,
  icon,
  color = 'brandText',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const contentColor = isDisabled ? 'textHint' : color;

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [styles.button, style, pressed && styles.pressed]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={sizes.iconSmall} color={contentColor} />}
      <Typography weight="bold" color={contentColor} style={styles.label}>
        {label}
      </Typography>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  pressed: { opacity: PRESSED_OPACITY },
  label: { flexShrink: 1 },
});
