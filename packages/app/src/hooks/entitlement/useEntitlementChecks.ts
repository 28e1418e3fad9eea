import { useQuery } from "@tanstack/react-query";

import { recordStoreEntitlement, syncAccountEntitlement } from "../../data/entitlementSync";
import { useAppData } from "../../providers/AppDataContext";
import { useServices } from "../../providers/ServicesContext";
import { useEntitlementStore } from "../../stores/entitlementStore";
import { useUser } from "../useUser";

const CHECK_INTERVAL_MS = 60 * 60 * 1000;

/** Asks the store at launch, on reconnection, on return to the foreground, and hourly. */
export function useStoreEntitlementCheck() {
  const { billing, clock } = useServices();

  return useQuery({
    queryKey: ["entitlement", "store"],
    queryFn: async () => recordStoreEntitlement(await billing.getEntitlement(), clock),
    refetchInterval: CHECK_INTERVAL_MS,
  });
}

/** Syncs with the server after a sign-in, when the receipts change, and hourly. */
export function useAccountEntitlementCheck() {
  const { clock } = useServices();
  const appData = useAppData();
  const user = useUser();
  const receipts = useEntitlementStore((state) => state.receipts);

  return useQuery({
    queryKey: ["entitlement", "account", user?.id, receipts],
    queryFn: () => syncAccountEntitlement(appData, clock),
    enabled: user !== null,
    staleTime: ({ state }) => (state.data?.receiptErrors.length ? 0 : CHECK_INTERVAL_MS),
    refetchInterval: CHECK_INTERVAL_MS,
  });
}
