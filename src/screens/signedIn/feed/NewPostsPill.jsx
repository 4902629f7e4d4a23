import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import FadeInView from '../../../components/FadeInView';
import Icon from '../../../components/Icon';
import Typography from '../../../components/Typography';
import { createThemedStyles } from '../../../styles/theme';
import { radius, shadows, sizes, spacing } from '../../../styles/tokens';

const PILL_HEIGHT = 32;

/** Floats over the list, so that it does not shift the rows when it appears. */
export default function NewPostsPill({ count, hasMore, onPress }) {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const label = t(hasMore ? 'manyNewPosts' : 'newPosts', { count });

  return (
    <FadeInView aria-live="polite" style={styles.overlay}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        style={styles.target}
      >
        {({ pressed }) => (
          <View style={[styles.pill, pressed && styles.pressed]}>
            <Icon name="arrow-up" size={sizes.iconSmall} color="onInverse" />
            <Typography weight="bold" color="onInverse">
              {label}
            </Typography>
          </View>
        )}
      </Pressable>
    </FadeInView>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Overlaps the header's edge, which keeps the first author's name readable.
  overlay: { position: 'absolute', top: -spacing.sm, alignSelf: 'center' },
  target: { minHeight: sizes.touchTarget },
  pill: {
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.inverse,
    ...shadows.floating,
  },
  pressed: { backgroundColor: colors.inversePressed },
}));
