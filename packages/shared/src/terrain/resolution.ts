import { toRadians } from "../geo";

/** Pixels along each side of a terrain tile. */
export const TERRAIN_TILE_SIZE = 512;

const EQUATOR_LENGTH_M = 40_075_016.686;
const MAX_DEEPEST_CELL_SIZE_M = 30;

/** Returns the ground width of a terrain pixel. */
export function getCellSizeM(lat: number, z: number): number {
  return (EQUATOR_LENGTH_M * Math.cos(toRadians(lat))) / (TERRAIN_TILE_SIZE * 2 ** z);
}

/** Returns the first zoom whose cell is at most 30 m wide. The server stores no deeper tile. */
export function getDeepestTerrainZoom(lat: number): number {
  return Math.max(0, Math.ceil(Math.log2(getCellSizeM(lat, 0) / MAX_DEEPEST_CELL_SIZE_M)));
}
