import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../styles/tokens';
import CityField from './CityField';
import FormTextField from './FormTextField';
import StateField from './StateField';

export default function AddressFields() {
  const { t } = useTranslation('firmForm');
  const phone = useWatch({ name: 'firm.phone' });

  return (
    <>
      <FormTextField
        name="firm.address"
        label={t('address.label')}
        autoCapitalize="words"
        autoComplete="street-address"
        autoCorrect={false}
      />
      <FormTextField
        name="firm.area"
        label={t('area.label')}
        placeholder={t('area.placeholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <CityField />
      <View style={styles.row}>
        <StateField style={styles.state} />
        <FormTextField
          name="firm.pin"
          label={t('pin.label')}
          inputMode="numeric"
          autoComplete="postal-code"
          style={styles.pin}
        />
      </View>
      <FormTextField
        name="firm.phone"
        label={t('phone.label')}
        hint={phone.trim() ? t('phone.hint') : t('phone.emptyHint')}
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}

// A long state takes the whole row, and the PIN code wraps below it.
const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xl,
  },
  state: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
  pin: { flexGrow: 1, flexBasis: '47%' },
});
