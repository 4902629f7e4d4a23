import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../../components/ConfirmSheet';
import TextButton from '../../../components/TextButton';
import { useFailureToast } from '../../../hooks/useFailureToast';
import { useReplacePreview } from '../../../hooks/useImportPreview';

/** Calls `onConfirm` only after the user has seen how many listings will go. */
export default function ReplaceListButton({
  medicineIds,
  isSaving,
  onConfirm,
}) {
  const { t } = useTranslation('stock');
  const showFailureToast = useFailureToast();
  const previewMutation = useReplacePreview();

  function openConfirmation() {
    previewMutation.mutate(medicineIds, {
      onError: error => showFailureToast(error, { onRetry: openConfirmation }),
    });
  }

  return (
    <>
      <TextButton
        label={t('replace.action')}
        isDisabled={isSaving}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isVisible={previewMutation.isPending || previewMutation.isSuccess}
        title={t('replace.title')}
        message={
          previewMutation.isSuccess
            ? t('replace.message', { count: previewMutation.data })
            : t('replace.counting')
        }
        confirmLabel={t('replace.confirm')}
        isDestructive
        isLoading={previewMutation.isPending || isSaving}
        onConfirm={onConfirm}
        onClose={previewMutation.reset}
      />
    </>
  );
}
