import { clamp } from "@toposcope/shared/math";
import { getDeepestTerrainZoom, TERRAIN_TILE_SIZE } from "@toposcope/shared/terrain";
import { getTileBbox, type TileAddress } from "@toposcope/shared/tiles";

const SIZE = TERRAIN_TILE_SIZE;

/** Larger deviations are ridges and gullies, which stay sharp. */
const MAX_CHANGE_M = 2.5;

/** Averages each value with two others `radius` along its row, and transposes the result. */
function smoothRows(values: Float32Array, radius: number): Float32Array {
  const smoothed = new Float32Array(values.length);
  for (let row = 0; row < SIZE; row++) {
    for (let column = 0; column < SIZE; column++) {
      // A kernel that stays symmetric at the border keeps slopes, and so leaves no seam.
      const offset = Math.min(radius, column, SIZE - 1 - column);
      const index = row * SIZE + column;
      const changeM = (values[index - offset]! - 2 * values[index]! + values[index + offset]!) / 3;
      smoothed[column * SIZE + row] = values[index]! + clamp(changeM, -MAX_CHANGE_M, MAX_CHANGE_M);
    }
  }
  return smoothed;
}

/** Removes the terraces and resampling stripes of the deepest tiles, which shading would show. */
export function smoothForShading(elevationsM: Float32Array, address: TileAddress): Float32Array {
  const [, south] = getTileBbox(address);
  const radius = 2 ** (address.z - getDeepestTerrainZoom(south));
  return radius < 1 ? elevationsM : smoothRows(smoothRows(elevationsM, radius), radius);
}
