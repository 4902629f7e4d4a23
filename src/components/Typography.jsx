import { useContext } from 'react';
import { Text } from 'react-native';

import { useThemeColors } from '../styles/theme';
import { fonts, textVariants } from '../styles/tokens';
import { MaxFontScaleContext } from './MaxFontScaleContext';

// As in the system's own styles, a heading grows less than body text.
const MAX_FONT_SIZE = 36;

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
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    MAX_FONT_SIZE / textVariants[variant].fontSize,
  );

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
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
