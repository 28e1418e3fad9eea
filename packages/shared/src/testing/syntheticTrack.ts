import { getDestination } from "../geo";
import type { TrackFix } from "../tracking";

export const TRACK_START: TrackFix = {
  lat: 47,
  lon: 11,
  ele: 1000,
  t: Date.parse("2027-01-15T08:00:00Z"),
  acc: 5,
  segmentIndex: 0,
};

/** A straight line at constant speed. */
export interface TrackLeg {
  durationS: number;
  distanceM?: number;
  riseM?: number;
  azimuthDeg?: number;
}

/** Returns `start`, then one fix per `intervalS` along the legs. */
export function buildTrack(
  legs: TrackLeg[],
  { start = TRACK_START, intervalS = 1 } = {},
): TrackFix[] {
  const fixes = [start];
  for (const { durationS, distanceM = 0, riseM = 0, azimuthDeg = 0 } of legs) {
    const origin = fixes.at(-1)!;
    const fixCount = Math.round(durationS / intervalS);
    for (let index = 1; index <= fixCount; index++) {
      const fraction = index / fixCount;
      fixes.push({
        ...origin,
        ...getDestination(origin, azimuthDeg, distanceM * fraction),
        ele: origin.ele === null ? null : origin.ele + riseM * fraction,
        t: origin.t + Math.round(durationS * 1000 * fraction),
      });
    }
  }
  return fixes;
}
