import { View } from 'react-native';

import { createThemedStyles } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';

export const MIN_PREVIEW_SIZE = { width: 240, height: 208 };

const GUIDE_LENGTH = 40;
const GUIDE_THICKNESS = 4;
const GUIDE_POSITIONS = {
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
};

/** Frames `children` with corner guides and reports their size to `onResize`. */
export default function Viewfinder({ onResize, children }) {
  const styles = useStyles();

  return (
    <View style={styles.viewfinder}>
      {Object.entries(GUIDE_POSITIONS).map(([corner, position]) => (
        <View key={corner} style={[styles.guide, position]} />
      ))}
      <View
        style={styles.preview}
        onLayout={event => onResize(event.nativeEvent.layout)}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewfinder: { flexGrow: 1, padding: spacing.sm },
  preview: {
    flexGrow: 1,
    minWidth: MIN_PREVIEW_SIZE.width,
    minHeight: MIN_PREVIEW_SIZE.height,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.cameraControl,
  },
  guide: {
    position: 'absolute',
    width: GUIDE_LENGTH,
    height: GUIDE_LENGTH,
    borderTopWidth: GUIDE_THICKNESS,
    borderLeftWidth: GUIDE_THICKNESS,
    borderTopLeftRadius: radius.sheet,
    borderColor: colors.brand,
  },
}));
