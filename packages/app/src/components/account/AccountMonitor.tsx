import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import {
  useAccountEntitlementCheck,
  useStoreEntitlementCheck,
} from "../../hooks/useEntitlementChecks";
import { useAppData } from "../../providers/AppDataContext";
import { ConfirmDialog } from "../ui";

/** Keeps the entitlement current, and asks for sign-in when the server has ended the session. */
export function AccountMonitor() {
  const { t } = useTranslation();
  const { store } = useAppData().session;
  const expiredEmail = useStore(store, (state) => state.expiredEmail);
  useStoreEntitlementCheck();
  useAccountEntitlementCheck();

  function closeDialog() {
    store.setState({ expiredEmail: null });
  }

  function openSignIn() {
    closeDialog();
    router.navigate({ pathname: "/sign-in", params: { email: expiredEmail } });
  }

  return (
    <ConfirmDialog
      isOpen={expiredEmail !== null}
      title={t("account.expired.title")}
      message={t("account.expired.message")}
      confirmLabel={t("account.signIn")}
      onConfirm={openSignIn}
      onCancel={closeDialog}
      testID="session-expired"
    />
  );
}
