import { Dialog, type DialogProps } from './Dialog';
import { DialogButtons, type DialogButtonsProps } from './DialogButtons';

type ConfirmDialogProps = DialogProps & DialogButtonsProps;

/** Asks one question. `onConfirm` does not close it; the caller does. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  children,
  ...buttonProps
}: ConfirmDialogProps) {
  return (
    <Dialog
      isVisible={isVisible}
      title={title}
      message={message}
      footer={<DialogButtons {...buttonProps} />}
      onDismiss={buttonProps.onDismiss}
    >
      {children}
    </Dialog>
  );
}
