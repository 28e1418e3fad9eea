import { isActionAllowed, type LimitedAction } from "@toposcope/shared/entitlement";

import { i18n } from "../i18n";
import type { Clock } from "../services/clock";
import { selectEntitlement, useEntitlementStore } from "../stores/entitlementStore";
import { showSnackbar } from "../stores/snackbarStore";
import type { AppData } from "./appData";
import { isPurchaseOwnedElsewhere, syncAccountEntitlement } from "./entitlementSync";

/** Challenges need an account and no plan. */
export type GatedAction = LimitedAction | { feature: "challenges" };

export type GatePath = "/paywall" | "/sign-in";

export interface GateContext extends Pick<AppData, "api" | "session"> {
  clock: Clock;
  /** Resolves to true when the screen has closed, and to false when it was not opened. */
  openScreen: (pathname: GatePath, feature: GatedAction["feature"]) => Promise<boolean>;
}

/** Resolves to whether `action` may go ahead, after the paywall and sign-in where it needs them. */
export async function requestAccess(action: GatedAction, context: GateContext): Promise<boolean> {
  if (action.feature === "challenges") return requireSignIn(action, context);
  if (!(await requirePlan(action, context))) return false;

  const runsOnServer = action.feature === "offlineRegion" || action.feature === "flyoverExport";
  if (!runsOnServer) return true;
  return (await requireSignIn(action, context)) && requirePlanOnAccount(action, context);
}

async function requirePlan(action: LimitedAction, { clock, openScreen, session }: GateContext) {
  function isAllowed() {
    const state = useEntitlementStore.getState();
    return isActionAllowed(selectEntitlement(state, session.getUser()?.id, clock.now()), action);
  }

  if (isAllowed()) return true;
  return (await openScreen("/paywall", action.feature)) && isAllowed();
}

async function requireSignIn({ feature }: GatedAction, { openScreen, session }: GateContext) {
  if (session.getUser()) return true;
  return (await openScreen("/sign-in", feature)) && session.getUser() !== null;
}

/** Gives the server the receipt before the action's own request needs it. */
async function requirePlanOnAccount(action: LimitedAction, context: GateContext) {
  const { clock, session } = context;
  const accountState = { ...useEntitlementStore.getState(), storeReport: null };
  const userId = session.getUser()?.id;
  if (isActionAllowed(selectEntitlement(accountState, userId, clock.now()), action)) return true;

  // Without a connection the action goes ahead, and queues or reports the failure itself.
  const result = await syncAccountEntitlement(context, clock).catch(() => null);
  if (!result) return session.getUser() !== null;
  if (isActionAllowed(result.entitlement, action)) return true;

  const reason = isPurchaseOwnedElsewhere(result) ? "purchaseOwned" : "purchaseUnconfirmed";
  showSnackbar({ message: i18n.t(`account.${reason}`) });
  return false;
}
