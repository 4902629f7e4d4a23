import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { hideToast } from '../../../../components/ToastHost';
import { useSaveProfile } from '../../../../hooks/useAccount';
import { useCurrentUser } from '../../../../hooks/useCurrentUser';
import { useFailureToast } from '../../../../hooks/useFailureToast';
import { willResetVerification } from '../../../../utils/willResetVerification';
import {
  buildDefaultValues,
  buildFormErrors,
  buildProfileInput,
  findFirstInvalidFieldName,
} from './formValues';

/**
 * The form of Firm setup and Edit profile. `submitForm` validates and saves it,
 * except that an edit which resets verification waits for `resetConfirmation`.
 */
export function useFirmForm({ onSaved } = {}) {
  const { t } = useTranslation('firmForm');
  const { data: user } = useCurrentUser();
  const saveMutation = useSaveProfile();
  const showFailureToast = useFailureToast();
  const [serverErrors, setServerErrors] = useState();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const form = useForm({
    defaultValues: buildDefaultValues(user),
    errors: serverErrors,
    // It would follow the order of mounting, in which an added licence row is last.
    shouldFocusError: false,
  });

  function focusFirstError(errors) {
    form.setFocus(findFirstInvalidFieldName(errors, form.getValues()));
  }

  function needsConfirmation(values) {
    return willResetVerification(user.firm, buildProfileInput(values).firm);
  }

  function showFailure(error, values) {
    const errors = buildFormErrors(error.fields ?? {}, values);
    if (findFirstInvalidFieldName(errors, values)) {
      setServerErrors(errors);
      focusFirstError(errors);
      return;
    }
    showFailureToast(error, {
      title: t('saveFailed.title'),
      message: t('saveFailed.message'),
      // A reset that the user has confirmed is not asked about again.
      onRetry: needsConfirmation(values) ? confirmReset : submitForm,
    });
  }

  function saveValues(values) {
    hideToast();
    saveMutation.mutate(buildProfileInput(values), {
      onSuccess: onSaved,
      onError: error => showFailure(error, values),
    });
  }

  function saveOrConfirmValues(values) {
    Keyboard.dismiss();
    if (needsConfirmation(values)) {
      setIsConfirmingReset(true);
    } else {
      saveValues(values);
    }
  }

  function submitForm() {
    return form.handleSubmit(saveOrConfirmValues, focusFirstError)();
  }

  function confirmReset() {
    setIsConfirmingReset(false);
    return form.handleSubmit(saveValues, focusFirstError)();
  }

  return {
    form,
    submitForm,
    isSaving: saveMutation.isPending,
    isSaved: saveMutation.isSuccess,
    resetConfirmation: {
      isVisible: isConfirmingReset,
      onConfirm: confirmReset,
      onClose: () => setIsConfirmingReset(false),
    },
  };
}
