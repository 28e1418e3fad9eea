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
import type { RayTrace, RayTracer } from "./rayTracer";
import type { Scene } from "./scene";
import { HORIZON_STEP_DEG, PANORAMA_RADIUS_M, type VisiblePeak } from "./types";

/** The viewer stands on a nearer summit, and its azimuth is position error. */
const MIN_PEAK_DISTANCE_M = 100;
/** Exceeds what a 70° slope changes between a peak's azimuth and the nearest swept ray. */
const SWEEP_TANGENT_MARGIN = 0.003;

/** Returns the peaks in line of sight, most important first. */
export function findVisiblePeaks(
  scene: Scene,
  peaks: CatalogEntry[],
  sweep: RayTrace[],
  traceRay: RayTracer,
): VisiblePeak[] {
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
    if (isOccluded(nearestTrace, tangent + SWEEP_TANGENT_MARGIN, maxDistanceM)) return null;
    const trace = traceRay(ray, maxDistanceM);
    if (trace.gap || isOccluded(trace, tangent, maxDistanceM)) return null;

    // A summit that the model places behind a ridge is drawn on that ridge.
    const drawnTangent = Math.max(
      getTangent(scene, surfaceElevationM, distanceM),
      ...trace.crests.map((crest) => crest.tangent),
    );
    return {
      ...peak,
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

function isOccluded({ crests }: RayTrace, tangent: number, maxDistanceM: number): boolean {
  return crests.some((crest) => crest.distanceM <= maxDistanceM && crest.tangent > tangent);
}
