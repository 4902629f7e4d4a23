import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../../components/ConfirmSheet';
import TextButton from '../../../components/TextButton';
import { useFailureToast } from '../../../hooks/useFailureToast';
import { useReplacePreview } from '../../../hooks/useImportPreview';
import { buildCountOptions } from '../../../utils/formatCount';

/** Calls `onConfirm` only after the user has seen how many listings will go. */
export default function ReplaceListButton({
  medicineIds,
  isSaving,
  onConfirm,
}) {
  const { t } = useTranslation('stock');
  const showFailureToast = useFailureToast();
  const preview = useReplacePreview();

  function openConfirmation() {
    preview.mutate(medicineIds, {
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
        isVisible={preview.isPending || preview.isSuccess}
        title={t('replace.title')}
        message={
          preview.isSuccess
            ? t('replace.message', buildCountOptions(preview.data))
            : t('replace.counting')
        }
        confirmLabel={t('replace.confirm')}
        isDestructive
        isLoading={preview.isPending || isSaving}
        onConfirm={onConfirm}
        onClose={preview.reset}
      />
    </>
  );
}
