import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { PlanId } from "@toposcope/shared/api";

import { recordStoreEntitlement } from "../../data/entitlementSync";
import { useServices } from "../../providers/ServicesContext";
import { StoreUnavailableError, type PurchaseOutcome } from "../../services/billing";

export type StoreOutcome =
  PurchaseOutcome | "failed" | "restored" | "nothingToRestore" | "restoreFailed" | "unavailable";

/** Buys and restores, one at a time. `outcome` is that of the latest attempt. */
export function usePurchase() {
  const { billing, clock, haptics } = useServices();
  const queryClient = useQueryClient();

  async function purchasePlan(planId: PlanId): Promise<StoreOutcome> {
    const outcome = await billing.purchase(planId);
    if (outcome === "pending" || outcome === "cancelled") return outcome;

    // The user has paid, so a failure from here on is not a failed purchase.
    const entitlement = await billing.getEntitlement().catch(() => null);
    if (!entitlement) return "pending";
    recordStoreEntitlement(entitlement, clock);
    haptics.playEffect("success");
    return outcome;
  }

  async function restorePurchases(): Promise<StoreOutcome> {
    const { tier } = recordStoreEntitlement(await billing.restore(), clock);
    return tier === "free" ? "nothingToRestore" : "restored";
  }

  const { mutate, data, error, isPending, variables } = useMutation({
    mutationFn: (request: PlanId | "restore") =>
      request === "restore" ? restorePurchases() : purchasePlan(request),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ["plans"] }),
  });
  const isRestore = variables === "restore";

  function getOutcome(): StoreOutcome | undefined {
    if (!error) return data;
    if (error instanceof StoreUnavailableError) return "unavailable";
    return isRestore ? "restoreFailed" : "failed";
  }

  function sendRequest(request: PlanId | "restore") {
    if (!isPending) mutate(request);
  }

  return {
    outcome: getOutcome(),
    isPurchasing: isPending && !isRestore,
    isRestoring: isPending && isRestore,
    purchasePlan: (planId: PlanId) => sendRequest(planId),
    restorePurchases: () => sendRequest("restore"),
  };
}
