import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../styles/tokens';
import Typography from './Typography';

export default function SectionHeader({ title, caption, trailing, style }) {
  return (
    <View style={[styles.header, style]}>
      <View style={styles.text}>
        <Typography role="heading" variant="label" style={styles.shrinkable}>
          {title}
        </Typography>
        {Boolean(caption) && (
          <Typography
            variant="caption"
            color="textSupporting"
            style={styles.shrinkable}
          >
            {caption}
          </Typography>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  shrinkable: { flexShrink: 1 },
});
