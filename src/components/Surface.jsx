import { Pressable, View } from 'react-native';

import { createThemedStyles } from '../styles/theme';

/** A box in the card colour, which becomes a button when it has `onPress`. */
export default function Surface({ onPress, style, ...viewProps }) {
  const styles = useStyles();

  if (!onPress) {
    return <View style={[styles.surface, style]} {...viewProps} />;
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.surface,
        style,
        pressed && styles.pressed,
      ]}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  surface: { backgroundColor: colors.card },
  pressed: { backgroundColor: colors.pressedFill },
}));
