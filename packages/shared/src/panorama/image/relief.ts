import { lerp } from "../../math/interpolation";
import { sampleBilinear } from "../../terrain";
import { findBandIndex, getNextBandWeight, getRayColumn, getRayRow, type Ray } from "../ray";
import type { Scene, SceneBand } from "../scene";

const GRADIENT_RADIUS_CELLS = 0.5;
const CONVEXITY_RADIUS_CELLS = 3;

/** The shape of the ground at one point. */
export interface Relief {
  elevationM: number;
  /** Metres of rise per metre. */
  eastGradient: number;
  northGradient: number;
  /** The mean gradient up from the surroundings: positive on ridges, negative in gullies. */
  convexity: number;
  /** The sum of the elevation differences to the surroundings. 0 on water. */
  roughnessM: number;
}

export function sampleRelief(scene: Scene, ray: Ray, distanceM: number): Relief {
  const bandIndex = findBandIndex(scene, distanceM);
  const band = scene.bands[bandIndex]!;
  const relief = sampleBandRelief(band, ray, distanceM);
  const nextWeight = getNextBandWeight(band, distanceM);
  if (nextWeight === 0) return relief;

  const next = sampleBandRelief(scene.bands[bandIndex + 1]!, ray, distanceM);
  relief.eastGradient = lerp(relief.eastGradient, next.eastGradient, nextWeight);
  relief.northGradient = lerp(relief.northGradient, next.northGradient, nextWeight);
  relief.convexity = lerp(relief.convexity, next.convexity, nextWeight);
  return relief;
}

function sampleBandRelief(band: SceneBand, ray: Ray, distanceM: number): Relief {
  const { grid, cellSizeM } = band;
  const column = getRayColumn(band, ray, distanceM);
  const row = getRayRow(band, ray, distanceM);
  const elevationM = sampleBilinear(grid, column, row);
  const eastRiseM =
    sampleBilinear(grid, column + GRADIENT_RADIUS_CELLS, row) -
    sampleBilinear(grid, column - GRADIENT_RADIUS_CELLS, row);
  const northRiseM =
    sampleBilinear(grid, column, row - GRADIENT_RADIUS_CELLS) -
    sampleBilinear(grid, column, row + GRADIENT_RADIUS_CELLS);

  let dropSumM = 0;
  let roughnessM = Math.abs(eastRiseM) + Math.abs(northRiseM);
  for (let corner = 0; corner < 4; corner++) {
    const columnOffset = corner & 1 ? CONVEXITY_RADIUS_CELLS : -CONVEXITY_RADIUS_CELLS;
    const rowOffset = corner & 2 ? CONVEXITY_RADIUS_CELLS : -CONVEXITY_RADIUS_CELLS;
    const dropM = elevationM - sampleBilinear(grid, column + columnOffset, row + rowOffset) || 0;
    dropSumM += dropM;
    roughnessM += Math.abs(dropM);
  }

  // `|| 0` treats a missing neighbour, which is NaN, as level with the point.
  return {
    elevationM,
    eastGradient: eastRiseM / (2 * GRADIENT_RADIUS_CELLS * cellSizeM) || 0,
    northGradient: northRiseM / (2 * GRADIENT_RADIUS_CELLS * cellSizeM) || 0,
    convexity: dropSumM / (4 * Math.SQRT2 * CONVEXITY_RADIUS_CELLS * cellSizeM),
    roughnessM: roughnessM || 0,
  };
}
