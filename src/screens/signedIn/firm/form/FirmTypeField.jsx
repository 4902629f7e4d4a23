import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import inputRules from '../../../../api/inputRules.json';
import FieldError from '../../../../components/FieldError';
import RadioOption from '../../../../components/RadioOption';
import Typography from '../../../../components/Typography';
import { spacing } from '../../../../styles/tokens';
import { useFormField } from './useFormField';

// Scaled with the font, so that large text gets one option per row.
const OPTION_MIN_WIDTH = 140;

export default function FirmTypeField() {
  const { t } = useTranslation('firmForm');
  const { fontScale } = useWindowDimensions();
  const { elementRef, value, setValue, error } = useFormField('firm.type');

  return (
    <View ref={elementRef}>
      <Typography
        variant="caption"
        weight="bold"
        color={error ? 'danger' : 'textSupporting'}
      >
        {t('firmType.label')}
      </Typography>
      <View
        role="radiogroup"
        aria-label={t('firmType.label')}
        style={styles.options}
      >
        {inputRules.FirmInput.type.enum.map(type => (
          <RadioOption
            key={type}
            label={t(`common:firmType.${type}`)}
            isSelected={type === value}
            onPress={() => setValue(type)}
            style={[styles.option, { minWidth: OPTION_MIN_WIDTH * fontScale }]}
          />
        ))}
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  option: { flexGrow: 1, flexBasis: '40%' },
  error: { marginTop: spacing.xs, paddingHorizontal: spacing.lg },
});
