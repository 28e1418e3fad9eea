import simplify from "simplify-js";

import { linkCrests, type CrestChain } from "./crestChains";
import { getEyeLevelM, roundAngle, sampleSurface, toAltitudeDeg } from "./ray";
import type { Crest, RayTrace } from "./rayTracer";
import type { Scene } from "./scene";
import { HORIZON_STEP_DEG, type RidgeLine } from "./types";

const SIMPLIFICATION_TOLERANCE_DEG = 0.025;
/** Reached by a ridge 0.6° wide whose background is twice as distant. */
const MIN_SALIENCE_DEG = 0.3;
/** A crest that hides a shallower dip is noise of the elevation model on level ground. */
const MIN_CLEARANCE_M = 25;

/** Returns the skyline, and the ridges beneath it that stand out from their background. */
export function extractRidges(scene: Scene, sweep: RayTrace[]): RidgeLine[] {
  // The first ray is repeated at 360°, which closes the panorama.
  const crestsByRay = [...sweep, sweep[0]!].map(listRidgeCrests);
  return linkCrests(crestsByRay)
    .filter((chain) => isSalient(scene, sweep, chain))
    .map((chain) =>
      toRidgeLine(chain, crestsByRay[chain.firstRayIndex + chain.crests.length] ?? []),
    )
    .filter((line) => line.points.length > 1);
}

/** Leaves out a crest that is only the edge of the data. */
function listRidgeCrests({ crests, gap }: RayTrace): Crest[] {
  return gap ? crests.filter((crest) => crest.distanceM < gap.distanceM) : crests;
}

function isOnSkyline(crest: Crest): boolean {
  return crest.backgroundDistanceM === Infinity;
}

function isSalient(
  scene: Scene,
  sweep: RayTrace[],
  { firstRayIndex, crests }: CrestChain,
): boolean {
  if (crests.some(isOnSkyline)) return true;

  let salienceDeg = 0;
  return crests.some(({ distanceM, backgroundDistanceM, tangent }, index) => {
    const { ray } = sweep[(firstRayIndex + index) % sweep.length]!;
    const midDistanceM = (distanceM + backgroundDistanceM) / 2;
    const sightLineM = getEyeLevelM(scene, midDistanceM) + tangent * midDistanceM;
    if (sightLineM - sampleSurface(scene, ray, midDistanceM) < MIN_CLEARANCE_M) return false;

    salienceDeg += HORIZON_STEP_DEG * (1 - distanceM / backgroundDistanceM);
    return salienceDeg >= MIN_SALIENCE_DEG;
  });
}

function toRidgeLine({ firstRayIndex, crests }: CrestChain, nextRayCrests: Crest[]): RidgeLine {
  // A line that ends on the skyline is extended to the line that continues the skyline.
  const extension = isOnSkyline(crests[crests.length - 1]!)
    ? nextRayCrests.filter(isOnSkyline)
    : [];
  const points = [...crests, ...extension].map((crest, index) => ({
    x: (firstRayIndex + index) * HORIZON_STEP_DEG,
    y: toAltitudeDeg(crest.tangent),
  }));
  const simplifiedPoints = simplify(points, SIMPLIFICATION_TOLERANCE_DEG, true);
  return {
    points: simplifiedPoints.map(({ x, y }) => [roundAngle(x), roundAngle(y)]),
    distanceM: Math.round(crests.reduce((sum, crest) => sum + crest.distanceM, 0) / crests.length),
  };
}
