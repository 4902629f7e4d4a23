import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../../components/Badge';
import CardRow from '../../../components/CardRow';
import Icon from '../../../components/Icon';
import Typography from '../../../components/Typography';
import { sizes, spacing } from '../../../styles/tokens';
import { capitalizeText } from '../../../utils/capitalizeText';
import { formatPack } from '../../../utils/formatPack';
import { formatRupees } from '../../../utils/formatRupees';
import { joinDetails } from '../../../utils/joinDetails';
import SavingBadge from './SavingBadge';

/**
 * `originalPrice` is the unit price to compare with. Another form or release
 * type has no comparable price, so its row names the form instead of a saving.
 */
function SubstituteRow({
  substitute,
  originalPrice,
  cityName,
  isOtherForm = false,
  hasChevron = false,
  isFirst,
  isLast,
  onPress,
}) {
  const { t } = useTranslation('medicine');
  const { unitPrice, stockistCount } = substitute;
  const isStocked = stockistCount > 0;

  return (
    <CardRow
      isFirst={isFirst}
      isLast={isLast}
      onPress={() => onPress(substitute)}
    >
      <View style={styles.details}>
        <View style={styles.line}>
          <Typography variant="label" style={styles.fill}>
            {substitute.name}
          </Typography>
          <Typography variant="label" weight="black">
            {formatRupees(substitute.mrpPaise)}
          </Typography>
        </View>
        <View style={styles.line}>
          <Typography
            variant="caption"
            color="textSupporting"
            style={styles.fill}
          >
            {joinDetails(substitute.company.name, formatPack(substitute.pack))}
          </Typography>
          {unitPrice && (
            <Typography variant="caption" color="textSupporting">
              {t('unitPrice', {
                price: formatRupees(unitPrice.paise),
                unit: t(`unit.${unitPrice.unit}`),
              })}
            </Typography>
          )}
        </View>
        <View style={styles.statusLine}>
          <Typography
            variant="caption"
            weight={isStocked ? 'bold' : 'regular'}
            color={isStocked ? 'positive' : 'textHint'}
          >
            {t('stockists.count', {
              count: stockistCount,
              city: cityName,
            })}
          </Typography>
          {isOtherForm ? (
            <Badge
              label={
                capitalizeText(substitute.form) || t('substitutes.unknownForm')
              }
              tone="info"
            />
          ) : (
            <SavingBadge
              originalPrice={originalPrice}
              substitutePrice={unitPrice}
            />
          )}
        </View>
      </View>
      {hasChevron && (
        <Icon
          name="chevron-forward"
          size={sizes.iconSmall}
          color="textSupporting"
        />
      )}
    </CardRow>
  );
}

export default memo(SubstituteRow);

const styles = StyleSheet.create({
  details: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  fill: { flex: 1 },
});
