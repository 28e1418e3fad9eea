import {
  createAsyncCache,
  getDeepestTerrainZoom,
  getSlopeBand,
  loadSlopeTile,
  TERRAIN_TILE_SIZE,
  type ElevationLoader,
  type RgbaImage,
  type SlopeTile,
} from "@toposcope/shared/terrain";
import { formatTileKey, getTileBbox, type TileAddress } from "@toposcope/shared/tiles";

import {
  MIN_STEEPNESS_ZOOM,
  NO_DATA_COLOR,
  STEEPNESS_COLORS,
  type SteepnessFilter,
} from "../mapProtocol";
import { parseColor, type Rgb } from "../style/color";
import { createImage, getAncestor, listDescendants, magnifyGrid, setPixel } from "./raster";

/** 512 × 512 values each. */
export interface SteepnessTile {
  /** NaN where no slope is computed. */
  slopesDeg: Float32Array;
  /** 1 where the ground matches the filter and 0 elsewhere, interpolated in between. */
  filterMatches: Float32Array;
}

/** Resolves to null where no slope is computed, as where terrain is missing or unavailable. */
export type SteepnessLoader = (
  address: TileAddress,
  filter: SteepnessFilter | null,
) => Promise<SteepnessTile | null>;

const SIZE = TERRAIN_TILE_SIZE;
const MAX_CACHED_TILE_COUNT = 24;
const OPACITY = 0.55;
const FILTERED_OUT_OPACITY = 0.16;
const NO_DATA_RGB = parseColor(NO_DATA_COLOR);
const HATCH_RGB = parseColor("#d1d5db");
const HATCH_PERIOD_PX = 16;
const BAND_RGBS = new Map(
  Object.entries(STEEPNESS_COLORS).map(([band, color]) => [band, parseColor(color)]),
);

function matchesFilter(filter: SteepnessFilter, elevationM: number, aspectDeg: number): boolean {
  const { aspectSectors, minElevationM, maxElevationM } = filter;
  if (minElevationM !== null && elevationM < minElevationM) return false;
  if (maxElevationM !== null && elevationM > maxElevationM) return false;
  return aspectSectors.length === 0 || aspectSectors.includes(Math.round(aspectDeg / 45) % 8);
}

function applyFilter(tile: SlopeTile, filter: SteepnessFilter | null): SteepnessTile {
  const { slopesDeg, aspectsDeg, elevationsM } = tile;
  const filterMatches = filter
    ? aspectsDeg.map((aspectDeg, index) => +matchesFilter(filter, elevationsM[index]!, aspectDeg))
    : new Float32Array(slopesDeg.length).fill(1);
  return { slopesDeg, filterMatches };
}

/** Halves four tiles into one. A pixel takes the steepest of its four: a mean hides narrow faces. */
function mergeQuadrants(quadrants: (SteepnessTile | null)[]): SteepnessTile {
  const slopesDeg = new Float32Array(SIZE * SIZE).fill(NaN);
  const filterMatches = new Float32Array(SIZE * SIZE);

  quadrants.forEach((quadrant, quadrantIndex) => {
    if (!quadrant) return;
    const origin = (((quadrantIndex >> 1) * SIZE + (quadrantIndex & 1)) * SIZE) / 2;
    for (let row = 0; row < SIZE; row++) {
      for (let column = 0; column < SIZE; column++) {
        const slopeDeg = quadrant.slopesDeg[row * SIZE + column]!;
        const index = origin + (row >> 1) * SIZE + (column >> 1);
        if (Number.isNaN(slopesDeg[index]) || slopeDeg > slopesDeg[index]!) {
          slopesDeg[index] = slopeDeg;
        }
        filterMatches[index] ||= quadrant.filterMatches[row * SIZE + column]!;
      }
    }
  });
  return { slopesDeg, filterMatches };
}

/** Every zoom takes its slopes from the deepest terrain tiles, because coarser ones understate. */
export function createSteepnessLoader(elevationLoader: ElevationLoader): SteepnessLoader {
  const getCachedTile = createAsyncCache<SlopeTile | null>(MAX_CACHED_TILE_COUNT);

  const loadSteepness: SteepnessLoader = async (address, filter) => {
    if (address.z < Math.floor(MIN_STEEPNESS_ZOOM)) return null;

    const [, south, , north] = getTileBbox(address);
    const deepestZoom = Math.max(getDeepestTerrainZoom(south), getDeepestTerrainZoom(north));
    if (address.z < deepestZoom) {
      const children = listDescendants(address, address.z + 1);
      return mergeQuadrants(
        await Promise.all(children.map((child) => loadSteepness(child, filter))),
      );
    }

    const deepestAddress = getAncestor(address, deepestZoom);
    const slopeTile = await getCachedTile(formatTileKey(deepestAddress), () =>
      loadSlopeTile(elevationLoader, deepestAddress),
    ).catch(() => null);
    if (!slopeTile) return null;

    const tile = applyFilter(slopeTile, filter);
    if (address.z === deepestZoom) return tile;
    return {
      slopesDeg: magnifyGrid(tile.slopesDeg, deepestZoom, address, SIZE),
      filterMatches: magnifyGrid(tile.filterMatches, deepestZoom, address, SIZE),
    };
  };

  return loadSteepness;
}

/** Stripes tell the grey from shaded rock and from the dark theme's ground. */
function getHatchColor(index: number): Rgb {
  const diagonal = (index % SIZE) + Math.floor(index / SIZE);
  return diagonal % HATCH_PERIOD_PX < HATCH_PERIOD_PX / 2 ? NO_DATA_RGB : HATCH_RGB;
}

/** Ground without a computed slope is hatched in grey, because clear ground reads as safe. */
export function paintSteepness(tile: SteepnessTile | null): RgbaImage {
  const image = createImage(SIZE);
  for (let index = 0; index < SIZE * SIZE; index++) {
    const slopeDeg = tile?.slopesDeg[index] ?? NaN;
    if (!tile || Number.isNaN(slopeDeg)) {
      setPixel(image, index, getHatchColor(index), OPACITY);
      continue;
    }
    const color = BAND_RGBS.get(getSlopeBand(slopeDeg));
    const opacity = tile.filterMatches[index]! >= 0.5 ? OPACITY : FILTERED_OUT_OPACITY;
    if (color) setPixel(image, index, color, opacity);
  }
  return image;
}
