import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import Divider from '../../../components/Divider';
import ScreenHeader from '../../../components/ScreenHeader';
import SignOutSheet from '../../../components/SignOutSheet';
import TextButton from '../../../components/TextButton';
import Typography from '../../../components/Typography';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useSignOut } from '../../../hooks/useSignOut';
import { spacing } from '../../../styles/tokens';
import { formatPhone } from '../../../utils/formatPhone';
import FirmFormLayout from './form/FirmFormLayout';
import { useFirmForm } from './form/useFirmForm';

// Saving gives the user a firm, upon which the navigator replaces this screen with Home.
export default function FirmSetupScreen({ navigation }) {
  const { t } = useTranslation('firmForm');
  const { phone } = useCurrentUser().data;
  const signOut = useSignOut();
  const { form, submitForm, isSaving } = useFirmForm();
  const { isDirty } = form.formState;
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  // This is the stack's first screen, so Android's back button would close the app.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !isDirty) {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setIsConfirmingSignOut(true);
          return true;
        },
      );
      return () => subscription.remove();
    }, [isDirty]),
  );

  const signOutButton = (
    <TextButton
      label={t('profile:signOut.action')}
      onPress={isDirty ? () => setIsConfirmingSignOut(true) : signOut}
    />
  );

  return (
    <FirmFormLayout
      form={form}
      header={
        <ScreenHeader title={t('setup.title')} trailing={signOutButton} />
      }
      intro={<Typography color="textSupporting">{t('setup.intro')}</Typography>}
      submitLabel={t('setup.submit')}
      isSaving={isSaving}
      onSubmit={submitForm}
    >
      <Divider style={styles.divider} />
      <View style={styles.account}>
        <Typography color="textSupporting">
          {t('setup.signedInAs', { phone: formatPhone(phone) })}
        </Typography>
        <TextButton
          label={t('profile:delete.title')}
          color="danger"
          isDisabled={isSaving}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
      <SignOutSheet
        isVisible={isConfirmingSignOut}
        message={t('setup.signOutMessage')}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </FirmFormLayout>
  );
}

const styles = StyleSheet.create({
  divider: { marginTop: spacing.lg, marginBottom: spacing.sm },
  account: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
