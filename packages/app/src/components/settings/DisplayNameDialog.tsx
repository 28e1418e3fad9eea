import { useTranslation } from "react-i18next";

import { useDisplayNameForm } from "../../hooks/account/useDisplayNameForm";
import { Dialog, DialogActions, TextField } from "../ui";

interface DisplayNameDialogProps {
  initialName: string;
  onClose: () => void;
}

export function DisplayNameDialog({ initialName, onClose }: DisplayNameDialogProps) {
  const { t } = useTranslation();
  const { fieldProps, isPending, submitName } = useDisplayNameForm(initialName, onClose);

  return (
    <Dialog
      isOpen
      title={t("settings.rename")}
      onDismiss={onClose}
      dismissesOnBackdropPress={false}
    >
      <TextField {...fieldProps} />
      <DialogActions
        confirmLabel={t("common.save")}
        isPending={isPending}
        onConfirm={submitName}
        onCancel={onClose}
      />
    </Dialog>
  );
}
