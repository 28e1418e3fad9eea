import { getEntitlement, syncEntitlement, type Entitlement } from "@toposcope/shared/api";

import type { StoreEntitlement } from "../services/billing";
import type { Clock } from "../services/clock";
import { useEntitlementStore } from "../stores/entitlementStore";
import { getApiErrorCode } from "./apiErrorCode";
import type { AppData } from "./appData";
import { SignInRequiredError } from "./session";

export interface AccountSyncResult {
  entitlement: Entitlement;
  /** The errors of the receipts that the server did not add to the account. */
  receiptErrors: unknown[];
}

export function recordStoreEntitlement(
  { receipts, ...entitlement }: StoreEntitlement,
  clock: Clock,
): Entitlement {
  const storeReport = { entitlement, checkedAt: clock.now().toISOString() };
  useEntitlementStore.setState({ storeReport, receipts });
  return entitlement;
}

/** Sends the phone's receipts to the server, then records the entitlement of the account. */
export async function syncAccountEntitlement(
  { api: client, session }: Pick<AppData, "api" | "session">,
  clock: Clock,
): Promise<AccountSyncResult> {
  const userId = session.getUser()?.id;
  if (!userId) throw new SignInRequiredError();

  const receiptErrors: unknown[] = [];
  for (const receipt of useEntitlementStore.getState().receipts) {
    await syncEntitlement({ client, body: receipt }).catch((error) => receiptErrors.push(error));
  }

  const { data: entitlement } = await getEntitlement({ client });
  const accountReport = { entitlement, checkedAt: clock.now().toISOString(), userId };
  useEntitlementStore.setState({ accountReport });
  return { entitlement, receiptErrors };
}

export function isPurchaseOwnedElsewhere({ receiptErrors }: AccountSyncResult): boolean {
  return receiptErrors.some((error) => getApiErrorCode(error) === "purchase_owned");
}
