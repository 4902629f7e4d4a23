import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Typography from '../../../components/Typography';
import { createThemedStyles } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';
import { formatDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/formatRupees';

export default function PricePanel({ medicine }) {
  const { t } = useTranslation('medicine');
  const styles = useStyles();
  const { mrpPaise, mrpUpdatedAt, unitPrice } = medicine;

  return (
    <View style={styles.panel}>
      <View accessible style={styles.mrp}>
        <Typography variant="caption" color="textSupporting">
          {t('mrpUpdated', { date: formatDate(mrpUpdatedAt) })}
        </Typography>
        <Typography variant="headline">{formatRupees(mrpPaise)}</Typography>
      </View>
      {unitPrice && (
        <View accessible style={styles.unitPrice}>
          <Typography variant="caption" color="textSupporting">
            {t('perUnit', { unit: t(`unit.${unitPrice.unit}`) })}
          </Typography>
          <Typography variant="heading">
            {formatRupees(unitPrice.paise)}
          </Typography>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.brandTint,
  },
  mrp: { flexShrink: 1 },
  unitPrice: { flexGrow: 1, alignItems: 'flex-end', gap: spacing.xs },
}));
