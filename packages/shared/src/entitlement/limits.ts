import type { Entitlement } from "../api";

export const FREE_ROUTE_COUNT = 3;
/** The free tier has 3D and AR within this distance of the position. */
export const FREE_VIEW_RADIUS_M = 5000;

/** An action that some tier does not allow. The distant views lie beyond `FREE_VIEW_RADIUS_M`. */
export type LimitedAction =
  | { feature: "saveRoute"; savedRouteCount: number }
  | { feature: "distantMap" | "distantPeaks" | "offlineRegion" | "flyoverExport" };

export type LimitedFeature = LimitedAction["feature"];

const UNLIMITED_TIERS: Record<LimitedFeature, Entitlement["tier"][]> = {
  distantMap: ["premium", "lifetime"],
  distantPeaks: ["premium", "lifetime"],
  flyoverExport: ["premium"],
  offlineRegion: ["premium"],
  saveRoute: ["premium"],
};

/** The rule of every gate. */
export function isActionAllowed({ tier }: Entitlement, action: LimitedAction): boolean {
  if (action.feature === "saveRoute" && action.savedRouteCount < FREE_ROUTE_COUNT) return true;
  return isFeatureUnlimited(tier, action.feature);
}

export function isFeatureUnlimited(tier: Entitlement["tier"], feature: LimitedFeature): boolean {
  return UNLIMITED_TIERS[feature].includes(tier);
}

export function isLimitedFeature(name: unknown): name is LimitedFeature {
  return Object.keys(UNLIMITED_TIERS).some((feature) => feature === name);
}
