import { useTranslation } from 'react-i18next';

import ActionButton from './ActionButton';

export default function ConfirmButtons({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation('common');

  return (
    <>
      <ActionButton
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        isLoading={isLoading}
        onPress={() => onConfirm()}
      />
      <ActionButton
        label={cancelLabel ?? t('cancel')}
        variant="outline"
        onPress={onCancel}
      />
    </>
  );
}
