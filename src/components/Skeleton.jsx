import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { useThemeColors } from '../styles/theme';
import { durations } from '../styles/tokens';

const PULSE_OPACITY = { inputRange: [0, 0.5, 1], outputRange: [1, 0.45, 1] };

/** A pulsing block in the shape of content that is loading. */
export default function Skeleton({
  width = '100%',
  height = 12,
  borderRadius = 4,
  style,
}) {
  const colors = useThemeColors();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: 2 * durations.pulse,
        useNativeDriver: true,
        isInteraction: false,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [phase]);

  return (
    <Animated.View
      style={[
        {
          width,
          height,
          borderRadius,
          backgroundColor: colors.disabledFill,
          opacity: phase.interpolate(PULSE_OPACITY),
        },
        style,
      ]}
    />
  );
}
