import { sampleBilinear } from "../terrain";
import { getEyeLevelM, getRayColumn, getRayRow, IGNORED_END_DISTANCE_M, type Ray } from "./ray";
import { getGapCause, type Scene } from "./scene";
import type { TerrainGapCause } from "./types";

/** A step is one cell, but at most this fraction of the distance. */
const MAX_RELATIVE_STEP = 0.08;
/** A crest is reported when the next visible terrain is this many times as distant. */
const MIN_OCCLUSION_RATIO = 1.02;

/** The last visible sample before hidden terrain or the end of the ray. */
export interface Crest {
  distanceM: number;
  tangent: number;
  /** The distance of the next visible terrain. Infinity on the skyline. */
  backgroundDistanceM: number;
}

export interface RayTrace {
  /** From near to far, so that tangents ascend. The last is on the skyline. */
  crests: Crest[];
  /** The first missing terrain, at which the ray ended. */
  gap: { distanceM: number; cause: TerrainGapCause } | null;
}

export type RayTracer = (ray: Ray, maxDistanceM: number) => RayTrace;

export function getStepM(cellSizeM: number, distanceM: number): number {
  return Math.min(cellSizeM, MAX_RELATIVE_STEP * distanceM);
}

/** Precomputes what the samples of every ray have in common. */
function createStepTables(scene: Scene) {
  let distanceM = IGNORED_END_DISTANCE_M;
  return scene.bands.map((band) => {
    const bandDistancesM: number[] = [];
    for (; distanceM <= band.endDistanceM; distanceM += getStepM(band.cellSizeM, distanceM)) {
      bandDistancesM.push(distanceM);
    }
    const distancesM = Float64Array.from(bandDistancesM);
    return { band, distancesM, eyeLevelsM: distancesM.map((d) => getEyeLevelM(scene, d)) };
  });
}

export function createRayTracer(scene: Scene): RayTracer {
  const stepTables = createStepTables(scene);

  return (ray, maxDistanceM) => {
    const crests: Crest[] = [];
    let gap: RayTrace["gap"] = null;
    let tangent = -Infinity;
    let visibleDistanceM = Infinity;

    for (const { band, distancesM, eyeLevelsM } of stepTables) {
      for (let step = 0; step < distancesM.length && !gap; step++) {
        const distanceM = distancesM[step]!;
        if (distanceM > maxDistanceM) break;

        const column = getRayColumn(band, ray, distanceM);
        const row = getRayRow(band, ray, distanceM);
        const heightM = sampleBilinear(band.grid, column, row) - eyeLevelsM[step]!;
        if (heightM <= tangent * distanceM) continue;
        if (Number.isNaN(heightM)) {
          gap = { distanceM, cause: getGapCause(band, column, row) };
          break;
        }

        if (
          distanceM > visibleDistanceM * MIN_OCCLUSION_RATIO &&
          visibleDistanceM !== distancesM[step - 1]
        ) {
          crests.push({ distanceM: visibleDistanceM, tangent, backgroundDistanceM: distanceM });
        }
        tangent = heightM / distanceM;
        visibleDistanceM = distanceM;
      }
    }

    if (tangent > -Infinity) {
      crests.push({ distanceM: visibleDistanceM, tangent, backgroundDistanceM: Infinity });
    }
    return { crests, gap };
  };
}
