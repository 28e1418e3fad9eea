import type { Pose } from "@toposcope/shared/finder";
import { normalizeSignedAngle } from "@toposcope/shared/geo";
import type { DerivedValue } from "react-native-reanimated";

import { useReducedValue } from "./useReducedValue";
import { useSharedValueState } from "./useSharedValueState";

const MAX_DRIFT_DEG = 12;

/** Content within this angle of the screen's edge is mounted: the drift, plus time to render. */
export const MOUNT_MARGIN_DEG = MAX_DRIFT_DEG + 20;

function updateCoarseAzimuth(previousDeg: number | null, { azimuthDeg }: Pose): number {
  "worklet";
  if (previousDeg === null) return azimuthDeg;
  const driftDeg = Math.abs(normalizeSignedAngle(azimuthDeg - previousDeg));
  return driftDeg > MAX_DRIFT_DEG ? azimuthDeg : previousDeg;
}

/**
 * Returns the azimuth as React state that changes only after a turn of `MAX_DRIFT_DEG`. It selects
 * the views to mount, which then follow the pose on the UI thread. Null on the first render.
 */
export function useCoarseAzimuth(pose: DerivedValue<Pose>): number | null {
  return useSharedValueState(useReducedValue(pose, updateCoarseAzimuth));
}
