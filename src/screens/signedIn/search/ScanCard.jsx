import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import Icon from '../../../components/Icon';
import Tile from '../../../components/Tile';
import Typography from '../../../components/Typography';
import { createThemedStyles } from '../../../styles/theme';
import { PRESSED_SCALE, radius, sizes, spacing } from '../../../styles/tokens';

const SCAN_ICON_SIZE = 32;

export default function ScanCard({ onPress }) {
  const { t } = useTranslation('search');
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      aria-label={t('scanCard.title')}
      onPress={onPress}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      <Tile tone="brand" size={sizes.tileLarge} style={styles.tile}>
        <Icon name="scan-outline" size={SCAN_ICON_SIZE} />
      </Tile>
      <View style={styles.text}>
        <Typography variant="heading" color="onBrand">
          {t('scanCard.title')}
        </Typography>
        <Typography color="onBrand">{t('scanCard.message')}</Typography>
      </View>
      <Icon name="arrow-forward" color="onBrand" />
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.brand,
  },
  pressed: {
    backgroundColor: colors.brandPressed,
    transform: [{ scale: PRESSED_SCALE }],
  },
  tile: { backgroundColor: colors.card },
  text: { flex: 1, gap: spacing.xs },
}));
