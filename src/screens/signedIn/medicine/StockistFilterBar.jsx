import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/Chip';
import DosageFormTile from '../../../components/DosageFormTile';
import Skeleton from '../../../components/Skeleton';
import Typography from '../../../components/Typography';
import { spacing } from '../../../styles/tokens';

/** `medicine` is undefined while it loads. */
export default function StockistFilterBar({
  medicine,
  cityName,
  onChangeCity,
}) {
  const { t } = useTranslation('medicine');

  return (
    <View style={styles.bar}>
      {medicine && <DosageFormTile form={medicine.form} />}
      <View style={styles.medicine}>
        {medicine ? (
          <>
            <Typography variant="label" numberOfLines={2}>
              {medicine.name}
            </Typography>
            <Typography color="textSupporting" numberOfLines={1}>
              {medicine.company.name}
            </Typography>
          </>
        ) : (
          <Skeleton width="70%" />
        )}
      </View>
      <Chip
        label={cityName}
        aria-label={t('stockists.cityFilter', { city: cityName })}
        accessibilityHint={t('stockists.changeCity')}
        isSelected
        icon="location"
        iconColor="brandText"
        trailingIcon="chevron-down"
        onPress={onChangeCity}
        style={styles.chip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  medicine: { flex: 1 },
  chip: { maxWidth: '46%' },
});
