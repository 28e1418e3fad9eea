import { Dialog } from "./Dialog";
import { DialogActions } from "./DialogActions";
import { ErrorBanner } from "./ErrorBanner";

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The state of the mutation that `onConfirm` starts. */
  isPending?: boolean;
  error?: Error | null;
  onConfirm: () => void;
  onCancel: () => void;
  testID?: string;
}

export function ConfirmDialog({
  confirmLabel,
  isDestructive = false,
  isPending = false,
  error,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps) {
  return (
    <Dialog onDismiss={isPending ? undefined : onCancel} {...dialogProps}>
      {error && <ErrorBanner error={error} />}
      <DialogActions
        confirmLabel={confirmLabel}
        isDestructive={isDestructive}
        isPending={isPending}
        isCancelDisabled={isPending}
        onConfirm={onConfirm}
        onCancel={onCancel}
      />
    </Dialog>
  );
}
