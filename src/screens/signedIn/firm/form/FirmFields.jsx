import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import FormHeading from '../../../../components/FormHeading';
import Notice from '../../../../components/Notice';
import { spacing } from '../../../../styles/tokens';
import AddressFields from './AddressFields';
import ConsentField from './ConsentField';
import FirmTypeField from './FirmTypeField';
import FormTextField, { CODE_INPUT_PROPS } from './FormTextField';
import LicenceFields from './LicenceFields';

export default function FirmFields() {
  const { t } = useTranslation('firmForm');

  return (
    <>
      <FormHeading title={t('sections.identity')} />
      <FormTextField
        name="name"
        label={t('personName.label')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <FormTextField
        name="firm.name"
        label={t('firmName.label')}
        autoCapitalize="words"
        autoComplete="organization"
        autoCorrect={false}
      />
      <FirmTypeField />

      <FormHeading title={t('sections.address')} style={styles.heading} />
      <AddressFields />

      <FormHeading title={t('sections.licence')} style={styles.heading} />
      <LicenceFields />
      <FormTextField
        name="firm.gstin"
        isLastInput
        label={t('gstin.label')}
        placeholder={t('gstin.placeholder')}
        {...CODE_INPUT_PROPS}
      />
      <Notice
        icon="lock-closed-outline"
        text={t('privacyNotice')}
        style={styles.notice}
      />
      <ConsentField />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
  notice: { marginTop: -spacing.sm },
});
