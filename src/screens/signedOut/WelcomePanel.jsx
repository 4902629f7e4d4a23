import { useEffect, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';

import WelcomeIllustration from '../../components/illustrations/WelcomeIllustration';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { createThemedStyles } from '../../styles/theme';
import { durations, radius } from '../../styles/tokens';

const MIN_HEIGHT = 128;
const MAX_HEIGHT = 256;
// What the status bar and the rest of the screen need; the panel gets the remainder.
const RESERVED_HEIGHT = 540;

export default function WelcomePanel({ isCollapsed }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const { height: windowHeight } = useWindowDimensions();
  const expandedHeight = Math.min(
    MAX_HEIGHT,
    Math.max(MIN_HEIGHT, windowHeight - RESERVED_HEIGHT),
  );
  const [height] = useState(() => new Animated.Value(expandedHeight));

  useEffect(() => {
    const animation = Animated.timing(height, {
      toValue: isCollapsed ? 0 : expandedHeight,
      duration: isMotionReduced ? 0 : durations.slide,
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [expandedHeight, height, isCollapsed, isMotionReduced]);

  return (
    <Animated.View style={[styles.panel, { height }]}>
      <WelcomeIllustration width="100%" height={expandedHeight} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    overflow: 'hidden',
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    backgroundColor: colors.brand,
  },
}));
