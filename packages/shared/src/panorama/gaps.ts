import { getTangent, roundAngle } from "./ray";
import type { RayTrace } from "./rayTracer";
import type { Scene } from "./scene";
import { HORIZON_STEP_DEG, type TerrainGap } from "./types";

const MAX_EARTH_ELEVATION_M = 8849;
/** One distance stands for a whole gap, so the distances of its rays differ by at most this factor. */
const MAX_DISTANCE_RATIO = 1.2;

/** Merges the gaps of adjacent rays. A gap in which no terrain could be visible is left out. */
export function listGaps(scene: Scene, traces: Omit<RayTrace, "ray">[]): TerrainGap[] {
  const gaps: TerrainGap[] = [];
  let maxDistanceM = 0;
  traces.forEach(({ crests, gap }, index) => {
    if (!gap) return;
    const horizonTangent = crests[crests.length - 1]?.tangent ?? -Infinity;
    if (getTangent(scene, MAX_EARTH_ELEVATION_M, gap.distanceM) < horizonTangent) return;

    const startAzimuthDeg = roundAngle(index * HORIZON_STEP_DEG);
    const endAzimuthDeg = roundAngle((index + 1) * HORIZON_STEP_DEG);
    const distanceM = Math.round(gap.distanceM);
    const previous = gaps[gaps.length - 1];
    const isAdjacent = previous?.endAzimuthDeg === startAzimuthDeg && previous.cause === gap.cause;
    maxDistanceM = Math.max(maxDistanceM, distanceM);
    if (
      isAdjacent &&
      maxDistanceM <= MAX_DISTANCE_RATIO * Math.min(previous.distanceM, distanceM)
    ) {
      previous.endAzimuthDeg = endAzimuthDeg;
      previous.distanceM = Math.min(previous.distanceM, distanceM);
    } else {
      gaps.push({ startAzimuthDeg, endAzimuthDeg, distanceM, cause: gap.cause });
      maxDistanceM = distanceM;
    }
  });
  return gaps;
}
