import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { Dialog } from "./Dialog";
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
  const isTooLong = name.length > maxLength;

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
      <ButtonRow>
        <Button
          variant="secondary"
          label={t("common.cancel")}
          onPress={onCancel}
          testID="dialog-cancel"
        />
        <Button
          label={t("common.save")}
          isLoading={isPending}
          onPress={submitName}
          testID="dialog-confirm"
        />
      </ButtonRow>
    </>
  );
}
