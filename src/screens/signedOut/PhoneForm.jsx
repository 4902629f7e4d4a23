import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../../components/ActionButton';
import Icon from '../../components/Icon';
import TextField from '../../components/TextField';
import Typography from '../../components/Typography';
import { spacing } from '../../styles/tokens';
import { formatPhone } from '../../utils/formatPhone';
import { parseMobileNumber } from '../../utils/parseMobileNumber';

const COUNTRY_CODE = '+91';

/** Groups a complete number and drops its country code, which the field shows. */
function formatInput(text) {
  const phone = parseMobileNumber(text);
  return phone ? formatPhone(phone).replace(`${COUNTRY_CODE} `, '') : text;
}

/** Calls `onSubmit` with the number in E.164 format. */
export default function PhoneForm({ isSubmitting, onSubmit }) {
  const { t } = useTranslation('signIn', { keyPrefix: 'welcome' });
  const { control, handleSubmit } = useForm({ defaultValues: { phone: '' } });
  const { field, fieldState } = useController({
    control,
    name: 'phone',
    rules: {
      required: t('phoneRequired'),
      validate: text => parseMobileNumber(text) !== null || t('phoneInvalid'),
    },
  });
  const phone = parseMobileNumber(field.value);
  const submitForm = handleSubmit(() => onSubmit(phone));

  return (
    <View style={styles.form}>
      <TextField
        ref={field.ref}
        label={t('phoneLabel')}
        prefix={COUNTRY_CODE}
        placeholder={t('phonePlaceholder')}
        value={field.value}
        onChangeText={text => field.onChange(formatInput(text))}
        onSubmitEditing={submitForm}
        error={fieldState.error?.message}
        trailing={phone && <Icon name="checkmark-circle" color="positive" />}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
      />
      <ActionButton
        label={t('sendCode')}
        isLoading={isSubmitting}
        onPress={submitForm}
        style={styles.button}
      />
      <Typography color="textSupporting" align="center">
        {t('smsNotice')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { marginTop: spacing.xxl },
  button: { marginTop: spacing.lg, marginBottom: spacing.md },
});
