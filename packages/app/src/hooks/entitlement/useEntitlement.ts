import type { Entitlement } from "@toposcope/shared/api";

import { useServices } from "../../providers/ServicesContext";
import { selectEntitlement, useEntitlementStore } from "../../stores/entitlementStore";
import { useUser } from "../useUser";

/** The entitlement that holds now, also offline and signed out. Pass it to `isActionAllowed`. */
export function useEntitlement(): Entitlement {
  const { clock } = useServices();
  return selectEntitlement(useEntitlementStore(), useUser()?.id, clock.now());
}
