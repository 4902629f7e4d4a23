import ConfirmButtons from './ConfirmButtons';
import ModalSheet from './ModalSheet';
import Typography from './Typography';

export default function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isDestructive,
  isLoading,
  children,
  ...sheetProps
}) {
  return (
    <ModalSheet
      onClose={onClose}
      footer={
        <ConfirmButtons
          confirmLabel={confirmLabel}
          cancelLabel={cancelLabel}
          isDestructive={isDestructive}
          isLoading={isLoading}
          onConfirm={onConfirm}
          onCancel={onClose}
        />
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
