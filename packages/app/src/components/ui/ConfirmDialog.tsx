import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { Dialog } from "./Dialog";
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
  const { t } = useTranslation();

  return (
    <Dialog onDismiss={isPending ? undefined : onCancel} {...dialogProps}>
      {error && <ErrorBanner error={error} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t("common.cancel")}
          disabled={isPending}
          onPress={onCancel}
          testID="dialog-cancel"
        />
        <Button
          variant={isDestructive ? "danger" : "primary"}
          label={confirmLabel}
          isLoading={isPending}
          onPress={onConfirm}
          testID="dialog-confirm"
        />
      </ButtonRow>
    </Dialog>
  );
}
