import { useMemo, useState } from 'react';
import { Animated, PanResponder, useWindowDimensions } from 'react-native';

import { durations } from '../styles/tokens';
import {
  interpolateProgress,
  useAnimatedProgress,
} from './useAnimatedProgress';
import { useReducedMotion } from './useReducedMotion';

const DISMISS_DISTANCE = 80;

/**
 * Slides a sheet in on mount, and calls `onDismiss` when it is dragged down far
 * enough.
 */
export function useSheetMotion(onDismiss) {
  const { height: windowHeight } = useWindowDimensions();
  const entryDistance = useReducedMotion() ? 0 : windowHeight / 2;
  const entryProgress = useAnimatedProgress(1, {
    duration: durations.slide,
    initialValue: 0,
  });
  const [dragOffset] = useState(() => new Animated.Value(0));

  const panResponder = useMemo(() => {
    function restorePosition() {
      Animated.timing(dragOffset, {
        toValue: 0,
        duration: durations.fade,
        useNativeDriver: true,
      }).start();
    }

    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) =>
        dragOffset.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_event, { dy }) =>
        dy > DISMISS_DISTANCE ? onDismiss() : restorePosition(),
      onPanResponderTerminate: restorePosition,
    });
  }, [dragOffset, onDismiss]);

  return {
    translateY: Animated.add(
      interpolateProgress(entryProgress, entryDistance, 0),
      dragOffset,
    ),
    dragHandlers: panResponder.panHandlers,
  };
}
