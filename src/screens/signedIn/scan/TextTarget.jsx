import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import Typography from '../../../components/Typography';
import { createThemedStyles } from '../../../styles/theme';
import { radius, shadows, sizes, spacing } from '../../../styles/tokens';

// Larger text would not fit the fixed row height.
const MAX_FONT_SCALE = 1.3;

/** A recognised line, drawn as a button over its position in the preview. */
export default function TextTarget({ target, viewWidth, ...pressableProps }) {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { text, top, centerX, isBestMatch } = target;
  const maxLeft = viewWidth - width - spacing.sm;
  const position = {
    top,
    maxWidth: viewWidth - 2 * spacing.sm,
    // A `left` offset would narrow the button and change its measured width.
    transform: [
      {
        translateX: Math.max(
          Math.min(centerX - width / 2, maxLeft),
          spacing.sm,
        ),
      },
    ],
  };

  return (
    <Pressable
      role="button"
      aria-label={text}
      accessibilityHint={t('searchHint')}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={({ pressed }) => [
        styles.target,
        position,
        isBestMatch && styles.bestMatch,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    >
      <Typography
        variant={isBestMatch ? 'headline' : 'label'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {text}
      </Typography>
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    position: 'absolute',
    left: 0,
    height: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.card,
  },
  bestMatch: {
    ...shadows.floating,
    borderWidth: 3,
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
  pressed: { backgroundColor: colors.brandHighlight },
}));
