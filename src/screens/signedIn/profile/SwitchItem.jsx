import { Animated, View } from 'react-native';

import ListItem from '../../../components/ListItem';
import {
  interpolateProgress,
  useAnimatedProgress,
} from '../../../hooks/useAnimatedProgress';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { createThemedStyles } from '../../../styles/theme';
import { durations, radius } from '../../../styles/tokens';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 2;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** A ListItem whose whole row is a switch. */
export default function SwitchItem({ isOn, onChange, ...itemProps }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const progress = useAnimatedProgress(isOn ? 1 : 0, {
    duration: isMotionReduced ? 0 : durations.fade,
  });
  const translateX = interpolateProgress(progress, 0, THUMB_TRAVEL);

  return (
    <ListItem
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={styles.track}>
          <Animated.View style={[styles.activeTrack, { opacity: progress }]} />
          <Animated.View
            style={[styles.thumb, { transform: [{ translateX }] }]}
          />
        </View>
      }
      {...itemProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radius.full,
    backgroundColor: colors.fieldOutline,
    overflow: 'hidden',
  },
  activeTrack: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.brandStroke,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.switchThumb,
  },
}));
