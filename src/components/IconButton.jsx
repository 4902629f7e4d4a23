import { Pressable, StyleSheet } from 'react-native';

import { PRESSED_OPACITY, radius, sizes } from '../styles/tokens';
import Icon from './Icon';

/** `label` is the name that a screen reader announces. */
export default function IconButton({
  icon,
  label,
  color = 'text',
  size = sizes.iconLarge,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.button, style, pressed && styles.pressed]}
      {...pressableProps}
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
