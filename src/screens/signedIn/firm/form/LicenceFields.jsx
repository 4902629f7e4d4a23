import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../../components/IconButton';
import TextButton from '../../../../components/TextButton';
import Typography from '../../../../components/Typography';
import { sizes, spacing } from '../../../../styles/tokens';
import { parseLicenceNumbers } from '../../../../utils/firmIdentifiers';
import FormTextField, { CODE_INPUT_PROPS } from './FormTextField';
import { collectLicenceNumbers, getLicenceFieldName } from './formValues';
import { MAX_LICENCE_COUNT, validateLicenceRow } from './validators';

const ARRAY_NAME = 'firm.licenceNumbers';

export default function LicenceFields() {
  const { t } = useTranslation('firmForm', { keyPrefix: 'licence' });
  const { getValues, setValue, clearErrors } = useFormContext();
  const {
    fields: rows,
    append,
    remove,
    replace,
  } = useFieldArray({
    name: ARRAY_NAME,
  });
  const fieldNames = rows.map((_row, index) => getLicenceFieldName(index));

  /** Gives each number of a list its own row. A list that is too long stays as typed. */
  function expandList(text) {
    const allNumbers = collectLicenceNumbers(getValues(ARRAY_NAME));
    const isList = parseLicenceNumbers(text).length > 1;
    if (isList && allNumbers.length <= MAX_LICENCE_COUNT) {
      replace(allNumbers.map(number => ({ text: number })));
      clearErrors(ARRAY_NAME);
    }
  }

  /** Shows a row as it will be saved. */
  function normalizeRow(fieldName) {
    // A removed row can report its blur after its value is gone.
    const text = getValues(fieldName) ?? '';
    const rowNumbers = parseLicenceNumbers(text);
    if (rowNumbers.length === 1) {
      setValue(fieldName, rowNumbers[0], { shouldDirty: true });
    } else {
      expandList(text);
    }
  }

  function renderRow(row, index) {
    const position = index + 1;
    const removeButton = (
      <IconButton
        icon="trash-outline"
        label={t('remove', { position })}
        color="textSupporting"
        size={sizes.icon}
        onPress={() => remove(index)}
        style={styles.removeButton}
      />
    );

    return (
      <FormTextField
        key={row.id}
        name={fieldNames[index]}
        rules={{
          validate: () => validateLicenceRow(getValues(ARRAY_NAME), index),
          deps: fieldNames,
        }}
        label={index === 0 ? t('label') : t('numberedLabel', { position })}
        placeholder={t('placeholder')}
        trailing={rows.length > 1 && removeButton}
        onPasteText={expandList}
        onBlur={() => normalizeRow(fieldNames[index])}
        {...CODE_INPUT_PROPS}
      />
    );
  }

  return (
    <>
      {rows.map(renderRow)}
      {rows.length < MAX_LICENCE_COUNT && (
        <View style={styles.addRow}>
          <TextButton
            label={t('add')}
            icon="add-circle-outline"
            onPress={() => append({ text: '' })}
            style={styles.addButton}
          />
          <Typography variant="caption" color="textSupporting">
            {t('limit', { maxCount: MAX_LICENCE_COUNT })}
          </Typography>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginHorizontal: -spacing.md },
  addRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginTop: -spacing.lg,
    marginBottom: -spacing.md,
  },
  addButton: { flexShrink: 1 },
});
