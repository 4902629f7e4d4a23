import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import SelectField from '../../../../components/SelectField';
import CityPickerSheet from '../CityPickerSheet';
import { useFormField } from './useFormField';

export default function CityField() {
  const { t } = useTranslation('firmForm');
  const {
    elementRef,
    value: city,
    setValue,
    error,
  } = useFormField('firm.city');
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <View ref={elementRef}>
      <SelectField
        label={t('city.label')}
        value={city?.name}
        error={error}
        onPress={openPicker}
      />
      <CityPickerSheet
        isVisible={isPickerVisible}
        selectedCityId={city?.id}
        onSelect={setValue}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}
