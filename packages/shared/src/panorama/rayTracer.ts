import { sampleBilinear } from "../terrain";
import { getEyeLevelM, getRayColumn, getRayRow, IGNORED_END_DISTANCE_M, type Ray } from "./ray";
import { getGapCause, type Scene, type SceneBand } from "./scene";
import type { TerrainGapCause } from "./types";

/** A crest is reported when the next visible terrain is this many times as distant. */
const MIN_OCCLUSION_RATIO = 1.03;

/** The last visible sample before hidden terrain or the end of the ray. */
export interface Crest {
  distanceM: number;
  tangent: number;
  /** The distance of the next visible terrain. Infinity on the skyline. */
  backgroundDistanceM: number;
}

export interface RayTrace {
  ray: Ray;
  /** From near to far, so that tangents ascend. The last is on the skyline. */
  crests: Crest[];
  /** Set when missing terrain ended the ray. `distanceM` is that of the last step before it. */
  gap: { distanceM: number; cause: TerrainGapCause } | null;
}

/** Returns the distance from a sample to the next. */
export type StepFunction = (cellSizeM: number, distanceM: number) => number;

export interface RayTracerOptions {
  getStepM: StepFunction;
  /**
   * The most that the tangent at one distance rises from a ray to the next. A sample is skipped
   * when an earlier ray found the terrain there too low to have risen into view.
   */
  maxTangentDelta: number;
}

/** The distances at which every ray samples one band. */
interface StepTable {
  band: SceneBand;
  /** The last distance of the preceding band. */
  previousDistanceM: number;
  distancesM: Float64Array;
  eyeLevelsM: Float64Array;
  /** The last tangent sampled at each distance, minus the `totalTangentDelta` of that ray. */
  tangentBounds: Float64Array;
}

export function createRayTracer(scene: Scene, { getStepM, maxTangentDelta }: RayTracerOptions) {
  const stepTables = createStepTables(scene, getStepM);
  let totalTangentDelta = 0;

  return (ray: Ray, maxDistanceM: number): RayTrace => {
    totalTangentDelta += maxTangentDelta;
    const trace: RayTrace = { ray, crests: [], gap: null };
    for (const table of stepTables) {
      if (!trace.gap) extendTrace(trace, table, maxDistanceM, totalTangentDelta);
    }
    return trace;
  };
}

function createStepTables(scene: Scene, getStepM: StepFunction): StepTable[] {
  let distanceM = IGNORED_END_DISTANCE_M;
  let lastDistanceM = 0;
  return scene.bands.map((band) => {
    const previousDistanceM = lastDistanceM;
    const bandDistancesM: number[] = [];
    for (; distanceM <= band.endDistanceM; distanceM += getStepM(band.cellSizeM, distanceM)) {
      bandDistancesM.push(distanceM);
      lastDistanceM = distanceM;
    }
    const distancesM = Float64Array.from(bandDistancesM);
    return {
      band,
      previousDistanceM,
      distancesM,
      eyeLevelsM: distancesM.map((stepDistanceM) => getEyeLevelM(scene, stepDistanceM)),
      tangentBounds: new Float64Array(distancesM.length).fill(Infinity),
    };
  });
}

/** Continues a trace through one band. Its last crest is always the highest terrain so far. */
function extendTrace(
  trace: RayTrace,
  table: StepTable,
  maxDistanceM: number,
  totalTangentDelta: number,
): void {
  const { band, distancesM, eyeLevelsM, tangentBounds } = table;
  const { ray, crests } = trace;
  const { grid } = band;
  let crest = crests.length > 0 ? crests[crests.length - 1] : undefined;
  let horizonTangent = crest ? crest.tangent : -Infinity;
  let previousVisibleStep = -2;

  for (let step = 0; step < distancesM.length; step++) {
    step = findIndexAbove(tangentBounds, horizonTangent - totalTangentDelta, step);
    const distanceM = distancesM[step]!;
    if (distanceM > maxDistanceM) return;

    const column = getRayColumn(band, ray, distanceM);
    const row = getRayRow(band, ray, distanceM);
    const tangent = (sampleBilinear(grid, column, row) - eyeLevelsM[step]!) / distanceM;
    if (Number.isNaN(tangent)) {
      const lastKnownDistanceM = distancesM[step - 1] ?? table.previousDistanceM;
      trace.gap = { distanceM: lastKnownDistanceM, cause: getGapCause(band, column, row) };
      return;
    }
    tangentBounds[step] = tangent - totalTangentDelta;
    if (tangent <= horizonTangent) continue;

    const isContiguous = step === previousVisibleStep + 1;
    if (crest && (isContiguous || distanceM < MIN_OCCLUSION_RATIO * crest.distanceM)) {
      crest.distanceM = distanceM;
      crest.tangent = tangent;
    } else {
      if (crest) crest.backgroundDistanceM = distanceM;
      crest = { distanceM, tangent, backgroundDistanceM: Infinity };
      crests.push(crest);
    }
    horizonTangent = tangent;
    previousVisibleStep = step;
  }
}

/** Returns the first index from `startIndex` whose value exceeds `threshold`, else the last. */
function findIndexAbove(values: Float64Array, threshold: number, startIndex: number): number {
  const lastIndex = values.length - 1;
  let index = startIndex;
  while (index < lastIndex && values[index]! <= threshold) index++;
  return index;
}
