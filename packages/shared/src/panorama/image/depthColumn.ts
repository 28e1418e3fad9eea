import { toRadians } from "../../geo";
import { clamp, lerp, smoothstep } from "../../math/interpolation";
import {
  findBandIndex,
  getTangent,
  IGNORED_END_DISTANCE_M,
  MAX_TERRAIN_GRADIENT,
  sampleSurface,
  toAltitudeDeg,
} from "../ray";
import type { Scene } from "../scene";
import { PANORAMA_RADIUS_M } from "../types";
import { sampleGroundTexture } from "./groundTexture";
import type { ColumnView } from "./shader";

const FIRST_DISTANCE_M = 3;
const MAX_RELATIVE_STEP = 0.015;
const STEP_CELLS = 0.5;
const MAX_DISPLACEMENT_DISTANCE_M = 2500;
const MIN_EYE_CLEARANCE_M = 6;
const DISPLACEMENT_SCALE = 0.6;

/** The upper edge of terrain that hides what is behind it. */
export interface Silhouette {
  /** Pixels from the top edge of the image, with a fraction. */
  y: number;
  distanceM: number;
  /** Infinity on the skyline. */
  backgroundDistanceM: number;
  /** The greatest height of the line of sight above the hidden ground. */
  clearanceM: number;
}

export interface DepthColumn {
  /** The distance of the terrain at each pixel centre, from the top. 0 is sky. */
  distancesM: Float32Array;
  silhouettes: Silhouette[];
  /** Where the terrain ends, if the ray got that far: at a gap or at the panorama's radius. */
  endDistanceM: number;
}

/** Returns a function that casts one column of an image whose top edge is at `maxAltitudeDeg`. */
export function createColumnCaster(
  scene: Scene,
  maxAltitudeDeg: number,
  height: number,
  pxPerDeg: number,
) {
  const rowTangents = Float64Array.from({ length: height }, (_, row) =>
    Math.tan(toRadians(maxAltitudeDeg - (row + 0.5) / pxPerDeg)),
  );
  const toY = (tangent: number) => (maxAltitudeDeg - toAltitudeDeg(tangent)) * pxPerDeg;

  return (view: ColumnView): DepthColumn => {
    const distancesM = new Float32Array(height);
    const silhouettes: Silhouette[] = [];
    let row = height - 1;
    let previousDistanceM = FIRST_DISTANCE_M;
    let previousTangent = getDrawnTangent(view, previousDistanceM);
    let crestDistanceM = previousDistanceM;
    let crestTangent = previousTangent;
    let maxClearanceM = 0;

    while (previousDistanceM < PANORAMA_RADIUS_M) {
      const clearanceM = (crestTangent - previousTangent) * previousDistanceM;
      maxClearanceM = Math.max(maxClearanceM, clearanceM);
      const distanceM = getNextDistanceM(scene, previousDistanceM, clearanceM);
      const tangent = getDrawnTangent(view, distanceM);
      if (Number.isNaN(tangent)) break;

      if (tangent > crestTangent) {
        if (crestDistanceM !== previousDistanceM) {
          silhouettes.push({
            y: toY(crestTangent),
            distanceM: crestDistanceM,
            backgroundDistanceM: distanceM,
            clearanceM: maxClearanceM,
          });
        }
        for (; row >= 0 && rowTangents[row]! <= tangent; row--) {
          const fraction = (rowTangents[row]! - previousTangent) / (tangent - previousTangent);
          distancesM[row] = lerp(previousDistanceM, distanceM, clamp(fraction, 0, 1));
        }
        if (row < 0) return { distancesM, silhouettes, endDistanceM: PANORAMA_RADIUS_M };
        crestDistanceM = distanceM;
        crestTangent = tangent;
        maxClearanceM = 0;
      }
      previousDistanceM = distanceM;
      previousTangent = tangent;
    }

    silhouettes.push({
      y: toY(crestTangent),
      distanceM: crestDistanceM,
      backgroundDistanceM: Infinity,
      clearanceM: Infinity,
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

function getDrawnTangent(view: ColumnView, distanceM: number): number {
  const { scene, ray } = view;
  const elevationM = sampleSurface(scene, ray, distanceM);
  const tangent = Math.min(
    getTangent(scene, elevationM, distanceM),
    getMaxTangent(view, distanceM),
  );
  return tangent + getDisplacementM(view, elevationM, distanceM) / distanceM;
}

/** The ground that lines of sight ignore is drawn low enough to hide nothing behind it. */
function getMaxTangent({ scene, ray }: ColumnView, distanceM: number): number {
  if (distanceM >= IGNORED_END_DISTANCE_M) return Infinity;
  const limitElevationM = sampleSurface(scene, ray, IGNORED_END_DISTANCE_M);
  const clearanceM = MIN_EYE_CLEARANCE_M * (1 - distanceM / IGNORED_END_DISTANCE_M);
  return getTangent(scene, limitElevationM, IGNORED_END_DISTANCE_M) - clearanceM / distanceM;
}

/** Roughens near ground above the tree line, where the model's cells would be smooth domes. */
function getDisplacementM(view: ColumnView, elevationM: number, distanceM: number): number {
  const heightM = elevationM - Math.max(0, view.treeLineM);
  if (distanceM >= MAX_DISPLACEMENT_DISTANCE_M || heightM <= 0) return 0;

  const weight =
    smoothstep(MAX_DISPLACEMENT_DISTANCE_M, 0, distanceM) * smoothstep(0, 300, heightM);
  const texture = sampleGroundTexture(
    view.viewEast * distanceM,
    view.viewNorth * distanceM,
    distanceM,
  );
  return DISPLACEMENT_SCALE * weight * texture.heightM;
}
