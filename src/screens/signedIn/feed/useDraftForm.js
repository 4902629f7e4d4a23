import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { hideToast } from '../../../components/ToastHost';
import { useFailureToast } from '../../../hooks/useFailureToast';
import {
  draftChanged,
  draftSent,
  selectDraft,
} from '../../../store/draftsSlice';
import { countCharacters } from '../../../utils/countCharacters';

function getFormValues(draft) {
  return { text: draft?.text ?? '', tag: draft?.tag ?? null };
}

/**
 * The form of a post or a comment. Every edit is saved under `draftId`, and stays
 * there until `mutation` has stored it. `onSent` receives the stored row.
 */
export function useDraftForm({
  draftId,
  maxLength,
  mutation,
  failureTitle,
  onSent,
}) {
  const { t } = useTranslation('feed');
  const store = useStore();
  const showFailureToast = useFailureToast();
  const getDraft = () => selectDraft(store.getState(), draftId);

  const { control, getValues, handleSubmit, reset, formState } = useForm({
    mode: 'onChange',
    defaultValues: getFormValues(getDraft()),
  });
  // Reading a property subscribes to it, so none may be read conditionally.
  const { errors, isSubmitted, isSubmitting } = formState;

  // The request that sent the draft may belong to a form that was closed since.
  const hasDraft = useSelector(state => Boolean(selectDraft(state, draftId)));
  useEffect(() => {
    if (!hasDraft) {
      reset(getFormValues());
    }
  }, [hasDraft, reset]);

  function saveDraft() {
    store.dispatch(draftChanged(draftId, getValues()));
  }

  function validateText(text) {
    const characterCount = countCharacters(text);
    if (characterCount > maxLength) {
      return t('draft.tooLong', { count: characterCount - maxLength });
    }
    return characterCount > 0 || t('draft.required');
  }

  const { field: textField } = useController({
    control,
    name: 'text',
    rules: { validate: validateText, onChange: saveDraft },
  });
  const { field: tagField } = useController({
    control,
    name: 'tag',
    rules: { onChange: saveDraft },
  });

  async function sendDraft() {
    const { text, tag, idempotencyKey } = getDraft();
    hideToast();
    try {
      const row = await mutation.mutateAsync({
        text: text.trim(),
        tag,
        idempotencyKey,
      });
      store.dispatch(draftSent({ draftId, idempotencyKey }));
      onSent(row);
    } catch (error) {
      showFailureToast(error, {
        title: failureTitle,
        message: t('draft.saved'),
        onRetry: retryDraft,
      });
    }
  }

  const submitDraft = handleSubmit(sendDraft);

  // The toast outlives the form, so another form may have cleared the draft.
  function retryDraft() {
    return getDraft() && submitDraft();
  }

  const characterCount = countCharacters(textField.value);
  const isEmpty = characterCount === 0;

  return {
    text: textField.value,
    setText: textField.onChange,
    tag: tagField.value,
    setTag: tagField.onChange,
    counter: t('draft.counter', { characterCount, maxLength }),
    // Clearing the field is no error until the user tries to send it.
    error: isEmpty && !isSubmitted ? undefined : errors.text?.message,
    isEmpty,
    isSending: isSubmitting,
    submitDraft: () => submitDraft(),
  };
}
