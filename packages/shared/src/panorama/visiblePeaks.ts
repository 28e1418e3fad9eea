import type { CatalogEntry } from "../api";
import { getAzimuthDeg, getDistanceM } from "../geo";
import {
  createRay,
  getTangent,
  IGNORED_END_DISTANCE_M,
  roundAngle,
  sampleSurface,
  toAltitudeDeg,
} from "./ray";
import { createRayTracer, type Crest, type RayTrace, type RayTracerOptions } from "./rayTracer";
import type { Scene } from "./scene";
import { MAX_TANGENT_DELTA } from "./sweep";
import { HORIZON_STEP_DEG, PANORAMA_RADIUS_M, type VisiblePeak } from "./types";

/** The viewer stands on a nearer summit, and its azimuth is position error. */
const MIN_PEAK_DISTANCE_M = 100;
const EXHAUSTIVE_TRACE: RayTracerOptions = {
  getStepM: (cellSizeM) => cellSizeM,
  // No two tangents differ by this much, so no sample is skipped.
  maxTangentDelta: 1000,
};
/** The sweep's crests are on the bicubic surface, which can be this much above the bilinear one. */
const CREST_TOLERANCE_M = 4;
/** A swept crest beyond this fraction of a peak's distance can be the peak itself. */
const SUMMIT_CREST_FRACTION = 0.98;
/** Terrain this close to a peak is the mountain's own shoulder. */
const SHOULDER_RADIUS_M = 300;
/** A mountain is named when its shoulder hides no more than this height of its top. */
const MAX_SHOULDER_OCCLUSION_M = 20;

/** Returns the peaks in line of sight, most important first. */
export function findVisiblePeaks(
  scene: Scene,
  peaks: CatalogEntry[],
  sweep: RayTrace[],
): VisiblePeak[] {
  const traceRay = createRayTracer(scene, EXHAUSTIVE_TRACE);

  function toVisiblePeak(peak: CatalogEntry): VisiblePeak | null {
    const distanceM = getDistanceM(scene.viewpoint, peak);
    if (distanceM < MIN_PEAK_DISTANCE_M || distanceM > PANORAMA_RADIUS_M) return null;

    const azimuthDeg = getAzimuthDeg(scene.viewpoint, peak);
    const ray = createRay(scene.viewpoint, azimuthDeg);
    const surfaceElevationM = sampleSurface(scene, ray, distanceM);
    if (Number.isNaN(surfaceElevationM)) return null;

    // The catalogue's elevation is the target, because elevation models read summits low.
    const elevationM = peak.elevationM ?? Math.round(surfaceElevationM);
    const tangent = getTangent(scene, elevationM, distanceM);
    const maxDistanceM = distanceM - IGNORED_END_DISTANCE_M;
    // The sweep rules out most peaks without a trace of their own.
    const nearestTrace = sweep[Math.round(azimuthDeg / HORIZON_STEP_DEG) % sweep.length]!;
    if (isClearlyHidden(nearestTrace, tangent, distanceM - SHOULDER_RADIUS_M)) return null;
    const { crests, gap } = traceRay(ray, maxDistanceM);
    const horizonTangent = crests[crests.length - 1]?.tangent ?? -Infinity;
    if (gap || crests.some((crest) => isHiddenByCrest(crest, tangent, distanceM))) return null;

    // A summit that the model places behind a ridge is drawn on that ridge.
    const drawnTangent = Math.max(getTangent(scene, surfaceElevationM, distanceM), horizonTangent);
    return {
      ...peak,
      // Left out, so that thousands of peaks fit in one bridge message.
      alternateNames: undefined,
      elevationM,
      azimuthDeg: roundAngle(azimuthDeg) % 360,
      altitudeDeg: roundAngle(toAltitudeDeg(drawnTangent)),
      distanceM: Math.round(distanceM),
    };
  }

  return peaks
    .map(toVisiblePeak)
    .filter((peak) => peak !== null)
    .sort((a, b) => b.importance - a.importance);
}

function isHiddenByCrest(crest: Crest, tangent: number, distanceM: number): boolean {
  const isShoulder = distanceM - crest.distanceM <= Math.min(SHOULDER_RADIUS_M, distanceM / 2);
  return (crest.tangent - tangent) * distanceM > (isShoulder ? MAX_SHOULDER_OCCLUSION_M : 0);
}

function isClearlyHidden({ crests }: RayTrace, tangent: number, maxDistanceM: number): boolean {
  return crests.some(
    (crest) =>
      crest.distanceM <= SUMMIT_CREST_FRACTION * maxDistanceM &&
      crest.tangent - CREST_TOLERANCE_M / crest.distanceM > tangent + MAX_TANGENT_DELTA / 2,
  );
}
