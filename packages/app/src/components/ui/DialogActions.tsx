import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";

interface DialogActionsProps {
  confirmLabel: string;
  isDestructive?: boolean;
  isPending?: boolean;
  isConfirmDisabled?: boolean;
  isCancelDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The cancel and confirm buttons at the end of a `Dialog`. */
export function DialogActions(props: DialogActionsProps) {
  const { t } = useTranslation();

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t("common.cancel")}
        disabled={props.isCancelDisabled}
        onPress={props.onCancel}
        testID="dialog-cancel"
      />
      <Button
        variant={props.isDestructive ? "danger" : "primary"}
        label={props.confirmLabel}
        isLoading={props.isPending}
        disabled={props.isConfirmDisabled}
        onPress={props.onConfirm}
        testID="dialog-confirm"
      />
    </ButtonRow>
  );
}
