import simplify from "simplify-js";

import { linkCrests, type CrestChain } from "./crestChains";
import { roundAngle, toAltitudeDeg } from "./ray";
import type { Crest } from "./rayTracer";
import type { Scene } from "./scene";
import { RAY_COUNT, refineCrestTangent, type SweptRay } from "./sweep";
import { HORIZON_STEP_DEG, type RidgeLine } from "./types";

const SIMPLIFICATION_TOLERANCE_DEG = 0.025;
/** Reached by a ridge 1.2° wide whose background is twice as distant. */
const MIN_SALIENCE_DEG = 0.6;
/** A skyline crest beyond this fraction of a gap's distance is the edge of the data. */
const DATA_EDGE_FRACTION = 0.99;

/** Returns the skyline, and the ridges beneath it that stand out from their background. */
export function extractRidges(
  scene: Scene,
  sweep: SweptRay[],
  horizonAltitudesDeg: number[],
): RidgeLine[] {
  function toRidgeLine({ firstRayIndex, crests }: CrestChain): RidgeLine {
    const altitudesDeg = crests.map((crest, index) => {
      const rayIndex = (firstRayIndex + index) % RAY_COUNT;
      if (isOnSkyline(crest)) return horizonAltitudesDeg[rayIndex]!;
      return toAltitudeDeg(refineCrestTangent(scene, sweep[rayIndex]!.ray, crest));
    });

    // A line that ends on the skyline is joined to the line that continues the skyline.
    const nextRayIndex = firstRayIndex + crests.length;
    if (isOnSkyline(crests[crests.length - 1]!) && crestsByRay[nextRayIndex]?.some(isOnSkyline)) {
      altitudesDeg.push(horizonAltitudesDeg[nextRayIndex % RAY_COUNT]!);
    }

    const points = altitudesDeg.map((y, index) => ({
      x: (firstRayIndex + index) * HORIZON_STEP_DEG,
      y,
    }));
    const distanceSumM = crests.reduce((sum, crest) => sum + crest.distanceM, 0);
    return {
      points: simplify(points, SIMPLIFICATION_TOLERANCE_DEG, true).map(({ x, y }) => [
        roundAngle(x),
        roundAngle(y),
      ]),
      distanceM: Math.round(distanceSumM / crests.length),
    };
  }

  // The first ray is repeated at 360°, which closes the panorama.
  const crestsByRay = [...sweep, sweep[0]!].map(listRidgeCrests);
  return linkCrests(crestsByRay)
    .filter(isSalient)
    .map(toRidgeLine)
    .filter((line) => line.points.length > 1);
}

function listRidgeCrests({ crests, gap }: SweptRay): Crest[] {
  return gap
    ? crests.filter((crest) => crest.distanceM < DATA_EDGE_FRACTION * gap.distanceM)
    : crests;
}

function isOnSkyline(crest: Crest): boolean {
  return crest.backgroundDistanceM === Infinity;
}

function isSalient({ crests }: CrestChain): boolean {
  const depthSum = crests.reduce(
    (sum, crest) => sum + 1 - crest.distanceM / crest.backgroundDistanceM,
    0,
  );
  return depthSum * HORIZON_STEP_DEG >= MIN_SALIENCE_DEG || crests.some(isOnSkyline);
}
