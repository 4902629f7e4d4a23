import { Text } from 'react-native';

import { useThemeColors } from '../styles/theme';
import { fonts, textVariants } from '../styles/tokens';

// WCAG asks for 200%. iOS offers more than 300%, at which one word fills a row.
const MAX_FONT_SCALE = 2;

/** All text in the app. `color` is a palette key. */
export default function Typography({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}) {
  const colors = useThemeColors();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
