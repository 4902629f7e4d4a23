import { StyleSheet, View } from 'react-native';

import { tones } from '../styles/palettes';
import { useThemeColors } from '../styles/theme';
import { radius } from '../styles/tokens';

/** A decorative tinted square or circle that centres its child. */
export default function Tile({ tone, size, isRound = false, style, children }) {
  const colors = useThemeColors();
  const shape = {
    width: size,
    height: size,
    borderRadius: isRound ? radius.full : radius.control,
    backgroundColor: colors[tones[tone].background],
  };

  return (
    <View aria-hidden style={[styles.tile, shape, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
