import { getTangent, roundAngle } from "./ray";
import type { RayTrace } from "./rayTracer";
import type { Scene } from "./scene";
import { HORIZON_STEP_DEG, type TerrainGap } from "./types";

const MAX_EARTH_ELEVATION_M = 8849;

/** Merges the gaps of adjacent rays. A gap in which no terrain could be visible is left out. */
export function listGaps(scene: Scene, traces: RayTrace[]): TerrainGap[] {
  const gaps: TerrainGap[] = [];
  traces.forEach(({ crests, gap }, index) => {
    if (!gap) return;
    const horizonTangent = crests[crests.length - 1]?.tangent ?? -Infinity;
    if (getTangent(scene, MAX_EARTH_ELEVATION_M, gap.distanceM) < horizonTangent) return;

    const startAzimuthDeg = roundAngle(index * HORIZON_STEP_DEG);
    const endAzimuthDeg = roundAngle((index + 1) * HORIZON_STEP_DEG);
    const distanceM = Math.round(gap.distanceM);
    const previous = gaps[gaps.length - 1];
    if (previous?.endAzimuthDeg === startAzimuthDeg && previous.cause === gap.cause) {
      previous.endAzimuthDeg = endAzimuthDeg;
      previous.distanceM = Math.min(previous.distanceM, distanceM);
    } else {
      gaps.push({ startAzimuthDeg, endAzimuthDeg, distanceM, cause: gap.cause });
    }
  });
  return gaps;
}
