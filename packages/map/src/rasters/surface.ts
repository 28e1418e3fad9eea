import { smoothstep } from "@toposcope/shared/math";
import {
  createAsyncCache,
  getTileWindow,
  TERRAIN_TILE_SIZE,
  type ElevationGrid,
  type ElevationLoader,
} from "@toposcope/shared/terrain";
import { formatTileKey, type TileAddress } from "@toposcope/shared/tiles";

import { getAncestor, magnifyGrid } from "./raster";

/** The ground that the map draws: real terrain, continued smoothly where terrain is missing. */
export interface SurfaceTile {
  elevationsM: Float32Array;
  /** 0 on real terrain, rising to 1 beyond its edge. Null when no terrain is missing. */
  haze: Float32Array | null;
}

export type SurfaceLoader = (address: TileAddress) => Promise<SurfaceTile>;

const FADE_WIDTH_PX = 24;
const PARENT_BLEND_WIDTH_PX = 3;

/** At this zoom missing ground descends to sea level, over at most 30 km. */
const BASE_ZOOM = 6;

const DIFFUSION_PASS_COUNT = 100;
const MAX_CACHED_TILE_COUNT = 24;

/**
 * Gives each missing pixel of `grid` the nearest elevation, and returns the distances to those.
 * This is a two-pass chamfer distance transform.
 */
function fillFromNearest({ elevationsM, width, height }: ElevationGrid): Float32Array {
  const distancesPx = elevationsM.map((elevationM) => (Number.isNaN(elevationM) ? Infinity : 0));

  function relaxPixel(index: number, neighborIndex: number, stepPx: number): void {
    const distancePx = distancesPx[neighborIndex]! + stepPx;
    if (distancePx >= distancesPx[index]!) return;
    distancesPx[index] = distancePx;
    elevationsM[index] = elevationsM[neighborIndex]!;
  }

  for (const direction of [1, -1]) {
    for (let row = 1; row < height - 1; row++) {
      for (let column = 1; column < width - 1; column++) {
        const offset = row * width + column;
        const index = direction === 1 ? offset : elevationsM.length - 1 - offset;
        if (distancesPx[index] === 0) continue;
        relaxPixel(index, index - direction, 1);
        relaxPixel(index, index - direction * width, 1);
        relaxPixel(index, index - direction * (width + 1), Math.SQRT2);
        relaxPixel(index, index - direction * (width - 1), Math.SQRT2);
      }
    }
  }
  return distancesPx;
}

/** Blurs the filled pixels, which would otherwise extend each ridge at the edge into a stripe. */
function diffuseFill({ elevationsM, width }: ElevationGrid, distancesPx: Float32Array): void {
  const indexes: number[] = [];
  distancesPx.forEach((distancePx, index) => {
    if (distancePx > 0 && distancePx <= FADE_WIDTH_PX) indexes.push(index);
  });

  for (let pass = 0; pass < DIFFUSION_PASS_COUNT; pass++) {
    for (const index of indexes) {
      const rowSumM = elevationsM[index - 1]! + elevationsM[index + 1]!;
      const meanM = (rowSumM + elevationsM[index - width]! + elevationsM[index + width]!) / 4;
      // The grid's outermost pixels are never filled.
      if (!Number.isNaN(meanM)) elevationsM[index] = meanM;
    }
  }
}

/** Overwrites `baseElevationsM` with the real terrain, and blends the two beside its edge. */
function blendIntoBase(grid: ElevationGrid, baseElevationsM: Float32Array): SurfaceTile {
  const elevationsM = baseElevationsM;
  const haze = new Float32Array(elevationsM.length).fill(1);
  if (grid.elevationsM.every(Number.isNaN)) return { elevationsM, haze };

  const blendWidthPx = grid.z <= BASE_ZOOM ? FADE_WIDTH_PX : PARENT_BLEND_WIDTH_PX;
  const distancesPx = fillFromNearest(grid);
  if (grid.z <= BASE_ZOOM) diffuseFill(grid, distancesPx);
  for (let row = 0; row < TERRAIN_TILE_SIZE; row++) {
    for (let column = 0; column < TERRAIN_TILE_SIZE; column++) {
      const gridIndex = (row + FADE_WIDTH_PX) * grid.width + column + FADE_WIDTH_PX;
      const distancePx = distancesPx[gridIndex]!;
      if (distancePx >= FADE_WIDTH_PX) continue;

      const index = row * TERRAIN_TILE_SIZE + column;
      const weight = 1 - smoothstep(0, blendWidthPx, distancePx);
      elevationsM[index] =
        weight * grid.elevationsM[gridIndex]! + (1 - weight) * elevationsM[index]!;
      haze[index] = 1 - (1 - distancePx / FADE_WIDTH_PX) ** 2;
    }
  }
  return { elevationsM, haze };
}

/**
 * Beyond the edge of coverage, each zoom blends from the nearest real elevation into its parent's
 * surface. The ground therefore has no step at the edge, and real elevations are never changed.
 */
export function createSurfaceLoader(elevationLoader: ElevationLoader): SurfaceLoader {
  const getCachedTile = createAsyncCache<SurfaceTile>(MAX_CACHED_TILE_COUNT);

  async function loadBaseElevations(address: TileAddress): Promise<Float32Array> {
    if (address.z <= BASE_ZOOM) return new Float32Array(TERRAIN_TILE_SIZE ** 2);
    const parent = await loadSurface(getAncestor(address, address.z - 1));
    return magnifyGrid(parent.elevationsM, address.z - 1, address, TERRAIN_TILE_SIZE);
  }

  async function loadSurface(address: TileAddress): Promise<SurfaceTile> {
    const elevationsM = await elevationLoader.loadTile(address);
    if (elevationsM && !elevationsM.includes(NaN)) return { elevationsM, haze: null };

    return getCachedTile(formatTileKey(address), async () => {
      const [grid, baseElevationsM] = await Promise.all([
        elevationLoader.loadWindow(getTileWindow(address, FADE_WIDTH_PX)),
        loadBaseElevations(address),
      ]);
      return blendIntoBase(grid, baseElevationsM);
    });
  }

  return loadSurface;
}
