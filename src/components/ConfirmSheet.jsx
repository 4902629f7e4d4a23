import { useTranslation } from 'react-i18next';

import ActionButton from './ActionButton';
import ModalSheet from './ModalSheet';
import Typography from './Typography';

export default function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isDestructive = false,
  isLoading = false,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation('common');

  return (
    <ModalSheet
      onClose={onClose}
      footer={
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
            onPress={onClose}
          />
        </>
      }
      {...sheetProps}
    >
      <Typography variant="prose" color="textSupporting">
        {message}
      </Typography>
      {children}
    </ModalSheet>
  );
}
