import { FREE_VIEW_RADIUS_M, isActionAllowed } from "@toposcope/shared/entitlement";
import { getDistanceM, type LatLon } from "@toposcope/shared/geo";

import { usePositionStore } from "../../stores/positionStore";
import { useCoverage } from "../useCoverage";
import { useEntitlement } from "./useEntitlement";

/** Whether the plan limits a map at `mapCenter` to 2D. Without any position, the first view counts as one. */
export function useIs3dLocked(mapCenter: LatLon): boolean {
  const isUnlimited = isActionAllowed(useEntitlement(), { feature: "distantMap" });
  const firstView = useCoverage().data?.firstView;

  return usePositionStore(({ lastKnownPosition }) => {
    const origin = lastKnownPosition ?? firstView;
    if (isUnlimited || !origin) return false;
    return getDistanceM(origin, mapCenter) > FREE_VIEW_RADIUS_M;
  });
}
