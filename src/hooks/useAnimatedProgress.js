import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

/**
 * Returns an Animated.Value that eases to `toValue` whenever `toValue` changes.
 */
export function useAnimatedProgress(
  toValue,
  { duration, initialValue = toValue },
) {
  const [progress] = useState(() => new Animated.Value(initialValue));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, toValue, duration]);

  return progress;
}

export function interpolateProgress(progress, startValue, endValue) {
  return progress.interpolate({
    inputRange: [0, 1],
    outputRange: [startValue, endValue],
  });
}
