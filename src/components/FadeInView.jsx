import { Animated } from 'react-native';

import {
  interpolateProgress,
  useAnimatedProgress,
} from '../hooks/useAnimatedProgress';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { durations, spacing } from '../styles/tokens';

/** Fades in and rises once, on mount. */
export default function FadeInView({ style, ...viewProps }) {
  const progress = useAnimatedProgress(1, {
    duration: durations.fade,
    initialValue: 0,
  });
  const riseDistance = useReducedMotion() ? 0 : spacing.sm;
  const translateY = interpolateProgress(progress, riseDistance, 0);

  return (
    <Animated.View
      style={[style, { opacity: progress, transform: [{ translateY }] }]}
      {...viewProps}
    />
  );
}
