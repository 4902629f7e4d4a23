import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';
import ConfirmSheet from '../../../components/ConfirmSheet';
import ScreenHeader from '../../../components/ScreenHeader';
import { showToast } from '../../../components/ToastHost';
import VerificationBanner from '../../../components/VerificationBanner';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import FirmFormLayout from '../firm/form/FirmFormLayout';
import { useFirmForm } from '../firm/form/useFirmForm';

export default function EditProfileScreen({ navigation }) {
  const { t } = useTranslation('profile', { keyPrefix: 'edit' });
  const { firm } = useCurrentUser().data;
  const { form, submitForm, isSaving, isSaved, resetConfirmation } =
    useFirmForm({
      onSaved: showSavedToast,
    });
  const discard = useDiscardConfirmation(form.formState.isDirty && !isSaved);

  // An effect, because the discard confirmation ends only with the next render.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function showSavedToast(user) {
    showToast({
      title: t('saved'),
      message: user.firm.verified ? undefined : t('savedPending'),
    });
  }

  return (
    <FirmFormLayout
      form={form}
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}
      intro={
        firm.verified ? (
          <Banner tone="info" message={t('verifiedIntro')} />
        ) : (
          <VerificationBanner firm={firm} />
        )
      }
      submitLabel={firm.verification === 'rejected' ? t('resubmit') : t('save')}
      isSaving={isSaving}
      onSubmit={submitForm}
    >
      <ConfirmSheet
        isVisible={resetConfirmation.isVisible}
        title={t('reverify.title')}
        message={t('reverify.message')}
        confirmLabel={t('reverify.confirm')}
        cancelLabel={t('keepEditing')}
        onConfirm={resetConfirmation.onConfirm}
        onClose={resetConfirmation.onClose}
      />
      <ConfirmSheet
        // A request in flight cannot be discarded, so the question waits for its failure.
        isVisible={discard.isConfirming && !isSaving && !isSaved}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('keepEditing')}
        isDestructive
        onConfirm={discard.discardChanges}
        onClose={discard.keepEditing}
      />
    </FirmFormLayout>
  );
}
