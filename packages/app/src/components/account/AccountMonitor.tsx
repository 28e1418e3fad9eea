import { useQuery } from "@tanstack/react-query";
import { getAccount } from "@toposcope/shared/api";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import {
  useAccountEntitlementCheck,
  useStoreEntitlementCheck,
} from "../../hooks/entitlement/useEntitlementChecks";
import { useUser } from "../../hooks/useUser";
import { useAppData } from "../../providers/AppDataContext";
import { ConfirmDialog } from "../ui";

/** Keeps user and entitlement current, and asks for sign-in when the server has ended the session. */
export function AccountMonitor() {
  const { t } = useTranslation();
  const { store } = useAppData().session;
  const expiredEmail = useStore(store, (state) => state.expiredEmail);
  useUserRefresh();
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

/** Picks up a display name that was changed on another phone. */
function useUserRefresh(): void {
  const { api: client, session } = useAppData();
  const user = useUser();

  useQuery({
    queryKey: ["account", user?.id],
    async queryFn() {
      const { data } = await getAccount({ client });
      await session.updateUser(data);
      return data;
    },
    enabled: user !== null,
    staleTime: Infinity,
  });
}
