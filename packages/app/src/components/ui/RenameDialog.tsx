import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "./Dialog";
import { DialogActions } from "./DialogActions";
import { ErrorBanner } from "./ErrorBanner";
import { TextField } from "./TextField";

interface RenameFormProps {
  initialName: string;
  maxLength: number;
  /** The state of the mutation that `onSave` starts. The typed name stays after a failure. */
  isPending?: boolean;
  error?: Error | null;
  /** Receives the trimmed name, which has 1 to `maxLength` characters. */
  onSave: (name: string) => void;
  onCancel: () => void;
}

interface RenameDialogProps extends RenameFormProps {
  isOpen: boolean;
  title: string;
}

export function RenameDialog({ isOpen, title, ...formProps }: RenameDialogProps) {
  return (
    <Dialog
      isOpen={isOpen}
      title={title}
      onDismiss={formProps.onCancel}
      dismissesOnBackdropPress={false}
    >
      <RenameForm {...formProps} />
    </Dialog>
  );
}

function RenameForm({
  initialName,
  maxLength,
  isPending = false,
  error,
  onSave,
  onCancel,
}: RenameFormProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const name = text.trim();
  // Counts code points, as the length constraints in user.db do.
  const isTooLong = [...name].length > maxLength;

  function submitName() {
    setHasSubmitted(true);
    if (name !== "" && !isTooLong && !isPending) onSave(name);
  }

  function getValidationError() {
    if (isTooLong) return t("common.nameTooLong", { maxLength });
    if (name === "" && hasSubmitted) return t("common.nameRequired");
    return undefined;
  }

  return (
    <>
      <TextField
        label={t("common.name")}
        value={text}
        onChangeText={setText}
        error={getValidationError()}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitName}
        testID="dialog-name"
      />
      {error && <ErrorBanner error={error} />}
      <DialogActions
        confirmLabel={t("common.save")}
        isPending={isPending}
        onConfirm={submitName}
        onCancel={onCancel}
      />
    </>
  );
}
