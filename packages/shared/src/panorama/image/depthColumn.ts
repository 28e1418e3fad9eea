import { toRadians } from "../../geo";
import { clamp, lerp } from "../interpolation";
import {
  findBandIndex,
  getTangent,
  IGNORED_END_DISTANCE_M,
  MAX_TERRAIN_GRADIENT,
  sampleSurface,
  toAltitudeDeg,
  type Ray,
} from "../ray";
import type { Scene } from "../scene";
import { PANORAMA_RADIUS_M } from "../types";
import { PIXELS_PER_DEGREE } from "./imageLayout";

const FIRST_DISTANCE_M = 2;
const MAX_RELATIVE_STEP = 0.015;
const STEP_CELLS = 0.5;

/** The upper edge of terrain that hides what is behind it. */
export interface Silhouette {
  /** Pixels from the top edge of the image, with a fraction. */
  y: number;
  distanceM: number;
  /** Infinity on the skyline. */
  backgroundDistanceM: number;
}

export interface DepthColumn {
  /** The distance of the terrain at each pixel centre, from the top. 0 is sky. */
  distancesM: Float32Array;
  silhouettes: Silhouette[];
  /** Where the terrain ends, if the ray got that far: at a gap or at the panorama's radius. */
  endDistanceM: number;
}

/** Returns a function that casts one column of an image whose top edge is at `maxAltitudeDeg`. */
export function createColumnCaster(scene: Scene, maxAltitudeDeg: number, height: number) {
  const rowTangents = Float64Array.from({ length: height }, (_, row) =>
    Math.tan(toRadians(maxAltitudeDeg - (row + 0.5) / PIXELS_PER_DEGREE)),
  );
  const toY = (tangent: number) => (maxAltitudeDeg - toAltitudeDeg(tangent)) * PIXELS_PER_DEGREE;

  return (ray: Ray): DepthColumn => {
    const distancesM = new Float32Array(height);
    const silhouettes: Silhouette[] = [];
    let row = height - 1;
    let previousDistanceM = FIRST_DISTANCE_M;
    let previousTangent = getDrawnTangent(scene, ray, previousDistanceM);
    let crestDistanceM = previousDistanceM;
    let crestTangent = previousTangent;

    while (previousDistanceM < PANORAMA_RADIUS_M) {
      const clearanceM = (crestTangent - previousTangent) * previousDistanceM;
      const distanceM = getNextDistanceM(scene, previousDistanceM, clearanceM);
      const tangent = getDrawnTangent(scene, ray, distanceM);
      if (Number.isNaN(tangent)) break;

      if (tangent > crestTangent) {
        if (crestDistanceM !== previousDistanceM) {
          silhouettes.push({
            y: toY(crestTangent),
            distanceM: crestDistanceM,
            backgroundDistanceM: distanceM,
          });
        }
        for (; row >= 0 && rowTangents[row]! <= tangent; row--) {
          const fraction = (rowTangents[row]! - previousTangent) / (tangent - previousTangent);
          distancesM[row] = lerp(previousDistanceM, distanceM, clamp(fraction, 0, 1));
        }
        if (row < 0) return { distancesM, silhouettes, endDistanceM: PANORAMA_RADIUS_M };
        crestDistanceM = distanceM;
        crestTangent = tangent;
      }
      previousDistanceM = distanceM;
      previousTangent = tangent;
    }

    silhouettes.push({
      y: toY(crestTangent),
      distanceM: crestDistanceM,
      backgroundDistanceM: Infinity,
    });
    return { distancesM, silhouettes, endDistanceM: previousDistanceM };
  };
}

function getNextDistanceM(scene: Scene, distanceM: number, clearanceM: number): number {
  const { cellSizeM } = scene.bands[findBandIndex(scene, distanceM)]!;
  const minStepM = Math.min(STEP_CELLS * cellSizeM, MAX_RELATIVE_STEP * distanceM);
  return Math.min(
    PANORAMA_RADIUS_M,
    distanceM + Math.max(minStepM, clearanceM / MAX_TERRAIN_GRADIENT),
  );
}

/** The ground that lines of sight ignore is drawn low enough to hide nothing behind it. */
function getDrawnTangent(scene: Scene, ray: Ray, distanceM: number): number {
  const tangent = getTangent(scene, sampleSurface(scene, ray, distanceM), distanceM);
  if (distanceM >= IGNORED_END_DISTANCE_M) return tangent;

  const limitTangent = getDrawnTangent(scene, ray, IGNORED_END_DISTANCE_M);
  return Math.min(tangent, limitTangent - 0.1 * (IGNORED_END_DISTANCE_M / distanceM - 1));
}
