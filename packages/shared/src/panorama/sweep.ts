import {
  createRay,
  findBandIndex,
  getTangent,
  IGNORED_END_DISTANCE_M,
  sampleSurface,
  type Ray,
} from "./ray";
import { getStepM, type Crest, type RayTrace, type RayTracer } from "./rayTracer";
import type { Scene } from "./scene";
import { HORIZON_STEP_DEG, PANORAMA_RADIUS_M } from "./types";

export const RAY_COUNT = Math.round(360 / HORIZON_STEP_DEG);

export interface SweptRay extends RayTrace {
  ray: Ray;
}

/** Traces a ray at each azimuth `index × HORIZON_STEP_DEG`. */
export function sweepHorizon(scene: Scene, traceRay: RayTracer): SweptRay[] {
  return Array.from({ length: RAY_COUNT }, (_, index) => {
    const ray = createRay(scene.viewpoint, index * HORIZON_STEP_DEG);
    const { crests, gap } = traceRay(ray, PANORAMA_RADIUS_M);
    return { ray, crests, gap };
  });
}

/**
 * Returns the highest tangent of the drawn surface between a crest's neighbouring samples.
 * Without this search, a ridge that runs across the sample distances is scalloped.
 */
export function refineCrestTangent(scene: Scene, ray: Ray, crest: Crest): number {
  const { cellSizeM } = scene.bands[findBandIndex(scene, crest.distanceM)]!;
  const offsetM = getStepM(cellSizeM, crest.distanceM) / 2;
  const near = getSurfaceTangent(scene, ray, crest.distanceM - offsetM);
  const middle = getSurfaceTangent(scene, ray, crest.distanceM);
  const far = getSurfaceTangent(scene, ray, crest.distanceM + offsetM);
  if (Number.isNaN(near + far)) return middle;

  // The vertex of the parabola through the three samples, if it lies between them.
  const concavity = 2 * middle - near - far;
  if (Math.abs(far - near) >= 2 * concavity) return Math.max(near, far);
  return middle + (far - near) ** 2 / (8 * concavity);
}

function getSurfaceTangent(scene: Scene, ray: Ray, requestedDistanceM: number): number {
  const distanceM = Math.max(IGNORED_END_DISTANCE_M, requestedDistanceM);
  return getTangent(scene, sampleSurface(scene, ray, distanceM), distanceM);
}
