import { useMutation } from "@tanstack/react-query";
import { deleteAccount } from "@toposcope/shared/api";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppData } from "../../providers/AppDataContext";
import { showSnackbar } from "../../stores/snackbarStore";
import { ConfirmDialog, ListRow } from "../ui";
import { SettingsCard } from "./SettingsCard";

type AccountAction = "signOut" | "deleteAccount";

export function AccountActionsCard() {
  const { t } = useTranslation();
  const [action, setAction] = useState<AccountAction | null>(null);

  return (
    <>
      <SettingsCard title={t("settings.account")}>
        <ListRow
          icon="log-out-outline"
          title={t("settings.signOut.action")}
          onPress={() => setAction("signOut")}
          testID="settings-sign-out"
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t("settings.deleteAccount.action")}
          onPress={() => setAction("deleteAccount")}
          testID="settings-delete-account"
        />
      </SettingsCard>
      {action && <AccountActionDialog action={action} onCancel={() => setAction(null)} />}
    </>
  );
}

function AccountActionDialog({
  action,
  onCancel,
}: {
  action: AccountAction;
  onCancel: () => void;
}) {
  const { t } = useTranslation();
  const { api: client, session } = useAppData();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      if (action === "deleteAccount") await deleteAccount({ client });
      await session.signOut();
    },
    onSuccess: () => showSnackbar({ message: t(`settings.${action}.done`) }),
  });

  return (
    <ConfirmDialog
      isOpen
      title={t(`settings.${action}.title`)}
      message={t(`settings.${action}.message`)}
      confirmLabel={t(`settings.${action}.confirm`)}
      isDestructive={action === "deleteAccount"}
      isPending={isPending}
      error={error}
      onConfirm={mutate}
      onCancel={onCancel}
    />
  );
}
