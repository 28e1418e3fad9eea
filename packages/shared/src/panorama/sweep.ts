import { toRadians } from "../geo";
import { clamp } from "../math/interpolation";
import {
  createRay,
  findBandIndex,
  getTangent,
  IGNORED_END_DISTANCE_M,
  MAX_TERRAIN_GRADIENT,
  sampleSurface,
  type Ray,
} from "./ray";
import { createRayTracer, type Crest, type RayTrace } from "./rayTracer";
import type { Scene } from "./scene";
import { HORIZON_STEP_DEG, PANORAMA_RADIUS_M } from "./types";

const RAY_COUNT = Math.round(360 / HORIZON_STEP_DEG);
const STEP_CELLS = 2;
/** Limits of a step, as fractions of its distance. */
const MIN_RELATIVE_STEP = 0.01;
const MAX_RELATIVE_STEP = 0.12;

/** The most that the tangent at one distance changes from a swept ray to the next. */
export const MAX_TANGENT_DELTA = MAX_TERRAIN_GRADIENT * toRadians(HORIZON_STEP_DEG);

/** Traces a ray at each azimuth `index × HORIZON_STEP_DEG`. */
export function sweepHorizon(scene: Scene): RayTrace[] {
  const traceRay = createRayTracer(scene, {
    getStepM,
    maxTangentDelta: MAX_TANGENT_DELTA,
  });
  return Array.from({ length: RAY_COUNT }, (_, index) => {
    const ray = createRay(scene.viewpoint, index * HORIZON_STEP_DEG);
    const { crests, gap } = traceRay(ray, PANORAMA_RADIUS_M);
    return { ray, crests: refineCrests(scene, ray, crests), gap };
  });
}

function getStepM(cellSizeM: number, distanceM: number): number {
  return clamp(
    STEP_CELLS * cellSizeM,
    MIN_RELATIVE_STEP * distanceM,
    MAX_RELATIVE_STEP * distanceM,
  );
}

/** Raises each crest to the drawn surface, and drops those that a nearer one then hides. */
function refineCrests(scene: Scene, ray: Ray, crests: Crest[]): Crest[] {
  let previous: Crest | undefined;
  return crests.filter((crest) => {
    crest.tangent = findMaxTangent(scene, ray, crest.distanceM) || crest.tangent;
    if (previous && crest.tangent <= previous.tangent) {
      previous.backgroundDistanceM = crest.backgroundDistanceM;
      return false;
    }
    previous = crest;
    return true;
  });
}

/** Returns the highest tangent within a step of `crestDistanceM`, or NaN beside a gap. */
function findMaxTangent(scene: Scene, ray: Ray, crestDistanceM: number): number {
  const band = scene.bands[findBandIndex(scene, crestDistanceM)]!;
  const stepM = getStepM(band.cellSizeM, crestDistanceM);
  const near = getSurfaceTangent(scene, ray, crestDistanceM - stepM / 2);
  const middle = getSurfaceTangent(scene, ray, crestDistanceM);
  const far = getSurfaceTangent(scene, ray, crestDistanceM + stepM / 2);
  if (middle >= near && middle >= far) return getParabolaMaximum(near, middle, far);

  const outer = getSurfaceTangent(scene, ray, crestDistanceM + (far > near ? stepM : -stepM));
  return getParabolaMaximum(middle, Math.max(near, far), outer);
}

/** Returns the maximum of the parabola through three evenly spaced values, between the outer two. */
function getParabolaMaximum(first: number, middle: number, last: number): number {
  const concavity = 2 * middle - first - last;
  if (Math.abs(last - first) >= 2 * concavity) return Math.max(first, last);
  return middle + ((last - first) * (last - first)) / (8 * concavity);
}

function getSurfaceTangent(scene: Scene, ray: Ray, unclampedDistanceM: number): number {
  const distanceM = clamp(unclampedDistanceM, IGNORED_END_DISTANCE_M, PANORAMA_RADIUS_M);
  return getTangent(scene, sampleSurface(scene, ray, distanceM), distanceM);
}
