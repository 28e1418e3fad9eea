import type { TileAddress } from "../tiles";
import type { ElevationGrid, PixelWindow } from "./elevationGrid";
import { TERRAIN_TILE_SIZE } from "./resolution";

const QUADRANT_SIZE = TERRAIN_TILE_SIZE / 2;
const KERNEL_RADIUS = 2;

/** Returns the pixels of the parent zoom that `upsampleQuadrant` needs to derive a tile. */
export function getParentWindow({ z, x, y }: TileAddress): PixelWindow {
  const size = QUADRANT_SIZE + 2 * KERNEL_RADIUS;
  const left = x * QUADRANT_SIZE - KERNEL_RADIUS;
  return { z: z - 1, left, top: y * QUADRANT_SIZE - KERNEL_RADIUS, width: size, height: size };
}

/** Reports whether the quadrant of a parent tile that covers `child` has any elevation. */
export function hasQuadrantData(parentElevationsM: Float32Array, child: TileAddress): boolean {
  const firstIndex = ((child.y % 2) * TERRAIN_TILE_SIZE + (child.x % 2)) * QUADRANT_SIZE;
  for (let row = 0; row < QUADRANT_SIZE; row++) {
    const start = firstIndex + row * TERRAIN_TILE_SIZE;
    if (!parentElevationsM.subarray(start, start + QUADRANT_SIZE).every(Number.isNaN)) return true;
  }
  return false;
}

/** Doubles the resolution of a parent window by Catmull-Rom interpolation. */
export function upsampleQuadrant({ elevationsM, width, height }: ElevationGrid): Float32Array {
  const widened = new Float32Array(TERRAIN_TILE_SIZE * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < TERRAIN_TILE_SIZE; x++) {
      const index = y * width + KERNEL_RADIUS + (x >> 1);
      widened[y * TERRAIN_TILE_SIZE + x] = interpolateQuarter(elevationsM, index, x & 1 ? 1 : -1);
    }
  }

  const tile = new Float32Array(TERRAIN_TILE_SIZE ** 2);
  for (let y = 0; y < TERRAIN_TILE_SIZE; y++) {
    const rowStart = (KERNEL_RADIUS + (y >> 1)) * TERRAIN_TILE_SIZE;
    const stride = y & 1 ? TERRAIN_TILE_SIZE : -TERRAIN_TILE_SIZE;
    for (let x = 0; x < TERRAIN_TILE_SIZE; x++) {
      tile[y * TERRAIN_TILE_SIZE + x] = interpolateQuarter(widened, rowStart + x, stride);
    }
  }
  return tile;
}

/**
 * Returns the value a quarter of the way from `index` to `index + stride`. Beside missing data it
 * returns the nearest value, so that a gap neither grows nor shrinks.
 */
function interpolateQuarter(values: Float32Array, index: number, stride: number): number {
  const nearest = values[index]!;
  const weightedSum =
    -9 * values[index - stride]! +
    111 * nearest +
    29 * values[index + stride]! -
    3 * values[index + 2 * stride]!;
  return Number.isNaN(weightedSum) ? nearest : weightedSum / 128;
}
