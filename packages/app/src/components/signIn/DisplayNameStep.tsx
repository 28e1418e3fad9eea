import { useTranslation } from "react-i18next";

import { useDisplayNameForm } from "../../hooks/account/useDisplayNameForm";
import { useUser } from "../../hooks/useUser";
import { Button, TextField } from "../ui";
import { SignInStep } from "./SignInStep";

/** Closing this step keeps the name that the server generated. */
export function DisplayNameStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const user = useUser();
  const { fieldProps, isPending, submitName } = useDisplayNameForm(user?.displayName ?? "", onDone);

  return (
    <SignInStep
      title={t("signIn.displayName.title")}
      message={t("signIn.displayName.message")}
      onClose={onDone}
      footer={
        <Button
          label={t("common.save")}
          isLoading={isPending}
          onPress={submitName}
          testID="sign-in-save-name"
        />
      }
    >
      <TextField {...fieldProps} />
    </SignInStep>
  );
}
