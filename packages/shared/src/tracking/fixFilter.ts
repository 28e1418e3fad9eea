import { getDistanceM } from "../geo";
import type { ActivityType, Fix } from "./fix";

export const MAX_ACCURACY_M = 50;
/** After a longer interval without a fix, the path in between is unknown. */
const MAX_FIX_INTERVAL_MS = 30 * 60_000;
/** When this many consecutive outliers agree, the last accepted fix was the wrong one. */
const RELOCATION_FIX_COUNT = 5;

const MAX_SPEEDS_MPS: Record<ActivityType, number> = {
  hike: 25,
  climb: 25,
  bike: 55,
  ski: 55,
  other: 55,
};

export interface FixFilter {
  lastAcceptedFix: Fix | null;
  /** Consecutive fixes that are reachable from each other, but not from `lastAcceptedFix`. */
  outliers: Fix[];
}

export const INITIAL_FIX_FILTER: FixFilter = { lastAcceptedFix: null, outliers: [] };

interface FilterResult {
  filter: FixFilter;
  acceptedFixes: Fix[];
  /** True when `acceptedFixes` must not be connected to the previous accepted fix. */
  isDisconnected: boolean;
}

/** Drops inaccurate fixes and impossible jumps. Fixes must arrive in time order. */
export function filterFix(filter: FixFilter, fix: Fix, type: ActivityType): FilterResult {
  const isAccurate = fix.acc >= 0 && fix.acc <= MAX_ACCURACY_M;
  if (!isAccurate) return { filter, acceptedFixes: [], isDisconnected: false };

  const previous = filter.lastAcceptedFix ?? fix;
  const acceptingFilter = { lastAcceptedFix: fix, outliers: [] };
  if (isReachable(previous, fix, type)) {
    const isDisconnected = fix.t - previous.t > MAX_FIX_INTERVAL_MS;
    return { filter: acceptingFilter, acceptedFixes: [fix], isDisconnected };
  }

  const agreesWithOutliers = isReachable(filter.outliers.at(-1) ?? fix, fix, type);
  const outliers = agreesWithOutliers ? [...filter.outliers, fix] : [fix];
  return outliers.length < RELOCATION_FIX_COUNT
    ? { filter: { ...filter, outliers }, acceptedFixes: [], isDisconnected: false }
    : { filter: acceptingFilter, acceptedFixes: outliers, isDisconnected: true };
}

function isReachable(from: Fix, to: Fix, type: ActivityType): boolean {
  const rangeM = (MAX_SPEEDS_MPS[type] * (to.t - from.t)) / 1000;
  return getDistanceM(from, to) <= rangeM + from.acc + to.acc;
}
