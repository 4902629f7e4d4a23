import { Animated, View } from 'react-native';

import {
  interpolateProgress,
  useAnimatedProgress,
} from '../hooks/useAnimatedProgress';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { createThemedStyles } from '../styles/theme';
import {
  durations,
  maxFontScales,
  radius,
  sizes,
  spacing,
  textVariants,
} from '../styles/tokens';
import FieldError from './FieldError';
import { MaxFontScaleContext } from './MaxFontScaleContext';
import Typography from './Typography';

const RAISED_LABEL_SCALE =
  textVariants.caption.fontSize / textVariants.label.fontSize;

function getLabelColor({ error, isFocused, isLabelRaised }) {
  if (error) {
    return 'danger';
  }
  if (isFocused) {
    return 'brandText';
  }
  return isLabelRaised ? 'textSupporting' : 'textHint';
}

/**
 * The outline, floating label and message that TextField and SelectField share.
 */
export default function FieldFrame({
  label,
  isLabelRaised,
  isFocused = false,
  error,
  hint,
  style,
  children,
}) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const progress = useAnimatedProgress(isLabelRaised ? 1 : 0, {
    duration: isMotionReduced ? 0 : durations.fade,
  });
  const transform = [
    { translateY: interpolateProgress(progress, 0, -sizes.control / 2) },
    { scale: interpolateProgress(progress, 1, RAISED_LABEL_SCALE) },
  ];

  return (
    <View style={style}>
      <MaxFontScaleContext value={maxFontScales.field}>
        <View>
          {children}
          <View
            style={[
              styles.outline,
              isFocused && styles.focusedOutline,
              Boolean(error) && styles.errorOutline,
            ]}
          />
          <Animated.View
            aria-hidden
            style={[styles.labelContainer, { transform }]}
          >
            <Typography
              variant="label"
              weight={isLabelRaised ? 'bold' : 'regular'}
              color={getLabelColor({ error, isFocused, isLabelRaised })}
              numberOfLines={1}
              style={[styles.label, isLabelRaised && styles.raisedLabel]}
            >
              {label}
            </Typography>
          </Animated.View>
        </View>
      </MaxFontScaleContext>
      <FieldError message={error} style={styles.message} />
      {!error && Boolean(hint) && (
        <Typography
          variant="caption"
          color="textSupporting"
          style={styles.message}
        >
          {hint}
        </Typography>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // An overlay, so that the thicker focus ring does not shift the text.
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
  focusedOutline: { borderWidth: 2, borderColor: colors.brandStroke },
  errorOutline: { borderWidth: 2, borderColor: colors.danger },
  labelContainer: {
    position: 'absolute',
    top: 0,
    left: spacing.md,
    right: spacing.md,
    height: sizes.control,
    alignItems: 'flex-start',
    justifyContent: 'center',
    transformOrigin: 'left',
    pointerEvents: 'none',
  },
  label: { paddingHorizontal: spacing.xs },
  raisedLabel: {
    paddingHorizontal: spacing.xs / RAISED_LABEL_SCALE,
    backgroundColor: colors.card,
  },
  message: { marginTop: spacing.xs, paddingHorizontal: spacing.lg },
}));
