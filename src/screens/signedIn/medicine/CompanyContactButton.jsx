import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../components/ActionButton';

/** `city` selects the company's stockists, and defaults to the user's. */
export default function CompanyContactButton({ medicine, city }) {
  const { t } = useTranslation('medicine');
  const navigation = useNavigation();

  return (
    <ActionButton
      label={t('company.title')}
      variant="outline"
      onPress={() =>
        navigation.navigate('CompanyContact', {
          companyId: medicine.company.id,
          medicineName: medicine.name,
          city,
        })
      }
    />
  );
}
