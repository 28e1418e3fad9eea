import type { SnowDepth } from "@toposcope/shared/api";
import { SNOW_TILE_ZOOM } from "@toposcope/shared/forecast";
import { smoothstep } from "@toposcope/shared/math";
import type { RgbaImage } from "@toposcope/shared/terrain";
import type { TileAddress } from "@toposcope/shared/tiles";

import { MIN_SNOW_DEPTH_ZOOM, NO_DATA_COLOR, SNOW_DEPTH_STOPS } from "../mapProtocol";
import { createColorRamp, parseColor } from "../style/color";
import {
  createImage,
  createSolidImage,
  getAncestor,
  listDescendants,
  magnifyGrid,
  setPixel,
} from "./raster";

/** Resolves to null when the tile is unavailable. */
export type SnowTileReader = (address: TileAddress) => Promise<SnowDepth | null>;

const SIZE = 256;
const OPACITY = 0.55;
const NO_DATA_OPACITY = 0.3;
const FULL_OPACITY_DEPTH_CM = 10;
const NO_DATA_RGB = parseColor(NO_DATA_COLOR);
const getDepthColor = createColorRamp(SNOW_DEPTH_STOPS);

/** `address.z` is at least `SNOW_TILE_ZOOM`. NaN marks missing data. */
async function loadDepths(readSnowTile: SnowTileReader, address: TileAddress, size: number) {
  const snow = await readSnowTile(getAncestor(address, SNOW_TILE_ZOOM));
  if (!snow) return new Float32Array(size * size).fill(NaN);
  const depthsCm = Float32Array.from(snow.depthCm, (depthCm) => depthCm ?? NaN);
  return magnifyGrid(depthsCm, SNOW_TILE_ZOOM, address, size);
}

export async function paintSnowDepth(
  readSnowTile: SnowTileReader,
  address: TileAddress,
): Promise<RgbaImage> {
  if (address.z < Math.floor(MIN_SNOW_DEPTH_ZOOM)) {
    return createSolidImage(NO_DATA_RGB, NO_DATA_OPACITY);
  }

  const parts = listDescendants(address, Math.max(address.z, SNOW_TILE_ZOOM));
  const partsPerRow = Math.sqrt(parts.length);
  const partSize = SIZE / partsPerRow;
  const grids = await Promise.all(parts.map((part) => loadDepths(readSnowTile, part, partSize)));

  const image = createImage(SIZE);
  for (let row = 0; row < SIZE; row++) {
    for (let column = 0; column < SIZE; column++) {
      const grid = grids[Math.floor(row / partSize) * partsPerRow + Math.floor(column / partSize)]!;
      const depthCm = grid[(row % partSize) * partSize + (column % partSize)]!;
      const index = row * SIZE + column;
      if (Number.isNaN(depthCm)) {
        setPixel(image, index, NO_DATA_RGB, NO_DATA_OPACITY);
        continue;
      }
      const opacity = OPACITY * smoothstep(0, FULL_OPACITY_DEPTH_CM, depthCm);
      setPixel(image, index, getDepthColor(depthCm), opacity);
    }
  }
  return image;
}
