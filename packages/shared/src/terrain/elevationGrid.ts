import { toMercator, type LatLon } from "../geo";
import type { TileAddress } from "../tiles";
import { TERRAIN_TILE_SIZE } from "./resolution";

/** A rectangle of the world's terrain pixels at zoom `z`. It may extend past the antimeridian. */
export interface PixelWindow {
  z: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface ElevationGrid extends PixelWindow {
  /** Row by row from the north-west. NaN marks missing data. */
  elevationsM: Float32Array;
}

/** A tile, and the position of its top left pixel relative to a window. */
export interface WindowTile {
  address: TileAddress;
  column: number;
  row: number;
}

/** Returns the pixels of a tile with `padding` more on every side. */
export function getTileWindow({ z, x, y }: TileAddress, padding: number): PixelWindow {
  const size = TERRAIN_TILE_SIZE + 2 * padding;
  const left = x * TERRAIN_TILE_SIZE - padding;
  return { z, left, top: y * TERRAIN_TILE_SIZE - padding, width: size, height: size };
}

export function listWindowTiles({ z, left, top, width, height }: PixelWindow): WindowTile[] {
  const tileCount = 2 ** z;
  const firstY = Math.max(0, Math.floor(top / TERRAIN_TILE_SIZE));
  const tiles: WindowTile[] = [];
  for (let y = firstY; y < tileCount && y * TERRAIN_TILE_SIZE < top + height; y++) {
    for (let x = Math.floor(left / TERRAIN_TILE_SIZE); x * TERRAIN_TILE_SIZE < left + width; x++) {
      tiles.push({
        address: { z, x: ((x % tileCount) + tileCount) % tileCount, y },
        column: x * TERRAIN_TILE_SIZE - left,
        row: y * TERRAIN_TILE_SIZE - top,
      });
    }
  }
  return tiles;
}

export function createEmptyGrid(window: PixelWindow): ElevationGrid {
  const { z, left, top, width, height } = window;
  return { z, left, top, width, height, elevationsM: new Float32Array(width * height).fill(NaN) };
}

export function copyTileToGrid(
  tileElevationsM: Float32Array,
  { column, row }: WindowTile,
  grid: ElevationGrid,
): void {
  const startX = Math.max(0, -column);
  const endX = Math.min(TERRAIN_TILE_SIZE, grid.width - column);
  const endY = Math.min(TERRAIN_TILE_SIZE, grid.height - row);
  for (let y = Math.max(0, -row); y < endY; y++) {
    grid.elevationsM.set(
      tileElevationsM.subarray(y * TERRAIN_TILE_SIZE + startX, y * TERRAIN_TILE_SIZE + endX),
      (row + y) * grid.width + column + startX,
    );
  }
}

/** Returns a point's position in a window. Pixel centres have integer coordinates. */
export function toGridPosition(window: PixelWindow, point: LatLon) {
  const worldSize = TERRAIN_TILE_SIZE * 2 ** window.z;
  const { x, y } = toMercator(point);
  return { column: x * worldSize - 0.5 - window.left, row: y * worldSize - 0.5 - window.top };
}

/** The four surrounding pixels must be inside the grid. Returns NaN when one is missing. */
export function sampleBilinear(grid: ElevationGrid, column: number, row: number): number {
  const { elevationsM, width } = grid;
  const x = column | 0;
  const y = row | 0;
  const index = y * width + x;
  const northWest = elevationsM[index]!;
  const southWest = elevationsM[index + width]!;
  const north = northWest + (elevationsM[index + 1]! - northWest) * (column - x);
  const south = southWest + (elevationsM[index + width + 1]! - southWest) * (column - x);
  return north + (south - north) * (row - y);
}
