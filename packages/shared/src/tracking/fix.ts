import { getDistanceM, interpolatePosition, type LatLon } from "../geo";
import { lerp } from "../math";

export const ACTIVITY_TYPES = ["hike", "ski", "climb", "bike", "other"] as const;

export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export interface Fix extends LatLon {
  /** Metres above sea level. */
  ele: number | null;
  /** Milliseconds since the Unix epoch. */
  t: number;
  /** Radius of the horizontal uncertainty, in metres. */
  acc: number;
}

/** A fix of a track. Nothing connects two fixes with different segment indexes. */
export interface TrackFix extends Fix {
  segmentIndex: number;
}

/** Interpolates position, elevation and time. */
export function interpolateFix(from: Fix, to: Fix, fraction: number): Fix {
  return {
    ...interpolatePosition(from, to, fraction),
    ele:
      from.ele === null || to.ele === null
        ? (to.ele ?? from.ele)
        : lerp(from.ele, to.ele, fraction),
    t: lerp(from.t, to.t, fraction),
    acc: to.acc,
  };
}

/** Returns the distance including the elevation difference, where both elevations are known. */
export function getSlopeDistanceM(from: Fix, to: Fix): number {
  const riseM = from.ele === null || to.ele === null ? 0 : to.ele - from.ele;
  return Math.hypot(getDistanceM(from, to), riseM);
}

/** Returns the weight of a new sample in an exponential moving average. */
export function getSmoothingWeight(intervalMs: number, timeConstantMs: number): number {
  // Points of an imported file can share a time, which leaves nothing to average over.
  return intervalMs > 0 ? 1 - Math.exp(-intervalMs / timeConstantMs) : 1;
}

export function splitIntoSegments<Point extends { segmentIndex: number }>(
  points: readonly Point[],
): Point[][] {
  const segments: Point[][] = [];
  for (const point of points) {
    const segment = segments.at(-1);
    if (segment?.[0]?.segmentIndex === point.segmentIndex) segment.push(point);
    else segments.push([point]);
  }
  return segments;
}
