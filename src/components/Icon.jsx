import { Ionicons } from '@react-native-vector-icons/ionicons/static';

import { useThemeColors } from '../styles/theme';
import { sizes } from '../styles/tokens';

/**
 * A decorative Ionicons glyph, hidden from screen readers. `color` is a palette
 * key.
 */
export default function Icon({
  name,
  size = sizes.icon,
  color = 'text',
  style,
}) {
  const colors = useThemeColors();

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
