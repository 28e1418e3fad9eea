import { useTranslation } from "react-i18next";

import { useDisplayNameForm } from "../account/useDisplayNameForm";
import { Button, ButtonRow, Dialog, TextField } from "../ui";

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
      <ButtonRow>
        <Button
          variant="secondary"
          label={t("common.cancel")}
          onPress={onClose}
          testID="dialog-cancel"
        />
        <Button
          label={t("common.save")}
          isLoading={isPending}
          onPress={submitName}
          testID="dialog-confirm"
        />
      </ButtonRow>
    </Dialog>
  );
}
