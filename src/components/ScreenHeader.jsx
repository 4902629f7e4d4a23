import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../styles/theme';
import { maxFontScales, sizes, spacing } from '../styles/tokens';
import IconButton from './IconButton';
import { MaxFontScaleContext } from './MaxFontScaleContext';
import Typography from './Typography';

const BACK_ICONS = { back: 'chevron-back', close: 'close' };

/**
 * `children` fill a row under the title. `isInverse` is for the camera
 * background.
 */
export default function ScreenHeader({
  title,
  onBack,
  backIcon = 'back',
  leading,
  trailing,
  isInverse = false,
  children,
}) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const color = isInverse ? 'onInverse' : 'text';

  return (
    <MaxFontScaleContext value={maxFontScales.bar}>
      <View style={[!isInverse && styles.surface, { paddingTop: insets.top }]}>
        <View style={styles.titleRow}>
          {onBack && (
            <IconButton
              icon={BACK_ICONS[backIcon]}
              label={t(backIcon)}
              color={color}
              onPress={() => onBack()}
              style={styles.backButton}
            />
          )}
          {leading}
          <View style={styles.title}>
            {Boolean(title) && (
              <Typography
                role="heading"
                variant="title"
                color={color}
                numberOfLines={1}
              >
                {title}
              </Typography>
            )}
          </View>
          {trailing}
        </View>
        {children}
      </View>
    </MaxFontScaleContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  surface: { backgroundColor: colors.card },
  titleRow: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  title: { flex: 1 },
}));
