import { useCallback } from "react";

import { requestAccess, type GatedAction } from "../data/accessGate";
import { useAppData } from "../providers/AppDataContext";
import { useServices } from "../providers/ServicesContext";
import { openGateScreen } from "./useGateScreen";

/**
 * Returns a function that resolves to whether an action may go ahead. It first opens the paywall
 * and the sign-in screen where the action needs them, and waits until they close.
 *
 * @example if (await requestAccess({ feature: "saveRoute", savedRouteCount })) saveRoute();
 */
export function useAccessGate(): (action: GatedAction) => Promise<boolean> {
  const { api, session } = useAppData();
  const { clock } = useServices();

  return useCallback(
    (action) => requestAccess(action, { api, clock, openScreen: openGateScreen, session }),
    [api, clock, session],
  );
}
