import { isActionAllowed, type LimitedAction } from "@toposcope/shared/entitlement";
import { useCallback } from "react";

import type { AppData } from "../data/appData";
import { isPurchaseOwnedElsewhere, syncAccountEntitlement } from "../data/entitlementSync";
import { i18n } from "../i18n";
import { useAppData } from "../providers/AppDataContext";
import { useServices } from "../providers/ServicesContext";
import type { Clock } from "../services/clock";
import { selectEntitlement, useEntitlementStore } from "../stores/entitlementStore";
import { showSnackbar } from "../stores/snackbarStore";
import { openGateScreen } from "./useGateScreen";

/** Challenges need an account and no plan. */
export type GatedAction = LimitedAction | { feature: "challenges" };

/**
 * Returns a function that resolves to whether an action may go ahead. It first opens the paywall
 * and the sign-in screen where the action needs them, and waits until they close.
 *
 * @example if (await requestAccess({ feature: "saveRoute", savedRouteCount })) saveRoute();
 */
export function useAccessGate(): (action: GatedAction) => Promise<boolean> {
  const appData = useAppData();
  const { clock } = useServices();
  return useCallback((action) => requestAccess(action, appData, clock), [appData, clock]);
}

async function requestAccess(action: GatedAction, appData: AppData, clock: Clock) {
  if (action.feature === "challenges") return requireSignIn(action, appData);
  if (!(await requirePlan(action, appData, clock))) return false;

  const runsOnServer = action.feature === "offlineRegion" || action.feature === "flyoverExport";
  if (!runsOnServer) return true;
  return (await requireSignIn(action, appData)) && requirePlanOnAccount(action, appData, clock);
}

async function requirePlan(action: LimitedAction, { session }: AppData, clock: Clock) {
  function isAllowed() {
    const state = useEntitlementStore.getState();
    return isActionAllowed(selectEntitlement(state, session.getUser()?.id, clock.now()), action);
  }

  if (isAllowed()) return true;
  return (await openGateScreen("/paywall", action.feature)) && isAllowed();
}

async function requireSignIn({ feature }: GatedAction, { session }: AppData) {
  if (session.getUser()) return true;
  return (await openGateScreen("/sign-in", feature)) && session.getUser() !== null;
}

/** Gives the server the receipt before the action's own request needs it. */
async function requirePlanOnAccount(action: LimitedAction, appData: AppData, clock: Clock) {
  const accountState = { ...useEntitlementStore.getState(), storeReport: null };
  const userId = appData.session.getUser()?.id;
  if (isActionAllowed(selectEntitlement(accountState, userId, clock.now()), action)) return true;

  // Without a connection the action goes ahead, and queues or reports the failure itself.
  const result = await syncAccountEntitlement(appData, clock).catch(() => null);
  if (!result || isActionAllowed(result.entitlement, action)) return true;

  const isOwned = isPurchaseOwnedElsewhere(result);
  showSnackbar({
    message: i18n.t(isOwned ? "account.purchaseOwned" : "account.purchaseUnconfirmed"),
  });
  return false;
}
