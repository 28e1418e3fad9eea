import { fromMercator, toDegrees } from "../geo";
import { getTileBbox, type TileAddress } from "../tiles";
import { sampleBilinear, type ElevationGrid } from "./elevationGrid";
import type { ElevationLoader } from "./elevationLoader";
import { getCellSizeM, TERRAIN_TILE_SIZE } from "./resolution";

const SLOPE_SAMPLE_SPACING_M = 30;

/** Metres of rise per metre toward the east and toward the north. */
export interface Gradient {
  east: number;
  north: number;
}

/** 512 × 512 values each, row by row from the north-west. */
export interface SlopeTile {
  elevationsM: Float32Array;
  /** NaN where terrain within 30 m is missing. */
  slopesDeg: Float32Array;
  /** NaN where the slope is NaN or 0. */
  aspectsDeg: Float32Array;
}

/** Applies Horn's method to eight samples 30 m apart on the ground. */
export function computeGradient(
  grid: ElevationGrid,
  column: number,
  row: number,
  cellSizeM: number,
): Gradient {
  const step = SLOPE_SAMPLE_SPACING_M / cellSizeM;
  const northWest = sampleBilinear(grid, column - step, row - step);
  const north = sampleBilinear(grid, column, row - step);
  const northEast = sampleBilinear(grid, column + step, row - step);
  const west = sampleBilinear(grid, column - step, row);
  const east = sampleBilinear(grid, column + step, row);
  const southWest = sampleBilinear(grid, column - step, row + step);
  const south = sampleBilinear(grid, column, row + step);
  const southEast = sampleBilinear(grid, column + step, row + step);
  const divisorM = 8 * SLOPE_SAMPLE_SPACING_M;
  return {
    east: (northEast - northWest + 2 * (east - west) + (southEast - southWest)) / divisorM,
    north: (northWest - southWest + 2 * (north - south) + (northEast - southEast)) / divisorM,
  };
}

export function getSlopeDeg({ east, north }: Gradient): number {
  return toDegrees(Math.atan(Math.sqrt(east * east + north * north)));
}

/** Returns the downhill direction, clockwise from north, or NaN for level ground. */
export function getAspectDeg({ east, north }: Gradient): number {
  if (east === 0 && north === 0) return NaN;
  const uphillDeg = toDegrees(Math.atan2(east, north));
  return uphillDeg === 180 ? 0 : uphillDeg + 180;
}

/** Loads a tile with enough padding for `computeGradient` anywhere inside it. */
export function loadGradientGrid(
  loader: ElevationLoader,
  address: TileAddress,
): Promise<ElevationGrid | null> {
  const [, south, , north] = getTileBbox(address);
  const minCellSizeM = Math.min(getCellSizeM(south, address.z), getCellSizeM(north, address.z));
  return loader.loadPaddedTile(address, Math.ceil(SLOPE_SAMPLE_SPACING_M / minCellSizeM) + 1);
}

/**
 * Computes slope and aspect at every pixel centre, or null where the server has no terrain.
 * `address.z` must be at least `getDeepestTerrainZoom`: coarser tiles understate steepness.
 */
export async function loadSlopeTile(
  loader: ElevationLoader,
  address: TileAddress,
): Promise<SlopeTile | null> {
  const [elevationsM, grid] = await Promise.all([
    loader.loadTile(address),
    loadGradientGrid(loader, address),
  ]);
  if (!elevationsM || !grid) return null;

  const padding = (grid.width - TERRAIN_TILE_SIZE) / 2;
  const slopesDeg = new Float32Array(elevationsM.length);
  const aspectsDeg = new Float32Array(elevationsM.length);
  for (let row = 0; row < TERRAIN_TILE_SIZE; row++) {
    const y = (address.y + (row + 0.5) / TERRAIN_TILE_SIZE) / 2 ** address.z;
    const cellSizeM = getCellSizeM(fromMercator({ x: 0, y }).lat, address.z);
    for (let column = 0; column < TERRAIN_TILE_SIZE; column++) {
      const gradient = computeGradient(grid, column + padding, row + padding, cellSizeM);
      slopesDeg[row * TERRAIN_TILE_SIZE + column] = getSlopeDeg(gradient);
      aspectsDeg[row * TERRAIN_TILE_SIZE + column] = getAspectDeg(gradient);
    }
  }
  return { elevationsM, slopesDeg, aspectsDeg };
}
