import type { MercatorPoint } from "@toposcope/shared/geo";
import { TERRAIN_TILE_SIZE } from "@toposcope/shared/terrain";
import type { TileAddress } from "@toposcope/shared/tiles";

import { sampleClamped } from "../rasters/raster";

/** The mesh has a vertex at every second terrain pixel. */
const SIZE = TERRAIN_TILE_SIZE / 2;
const MAX_TILE_COUNT = 160;

function getTileId(z: number, x: number, y: number): number {
  return ((1 << z) + y) * (1 << z) + x;
}

/**
 * Samples the ground that is drawn, synchronously. Label placement takes thousands of samples,
 * and MapLibre's `queryTerrainElevation` recomputes the visible tiles for each one.
 */
export class HeightField {
  private readonly tiles = new Map<number, Float32Array>();
  private maxZoom = 0;

  addTile({ z, x, y }: TileAddress, elevationsM: Float32Array): void {
    const vertices = new Float32Array(SIZE * SIZE);
    for (let row = 0; row < SIZE; row++) {
      for (let column = 0; column < SIZE; column++) {
        vertices[row * SIZE + column] = elevationsM[2 * (row * TERRAIN_TILE_SIZE + column)]!;
      }
    }
    const tileId = getTileId(z, x, y);
    this.tiles.delete(tileId);
    this.tiles.set(tileId, vertices);
    if (this.tiles.size > MAX_TILE_COUNT) this.tiles.delete(this.tiles.keys().next().value!);
    this.maxZoom = Math.max(this.maxZoom, z);
  }

  /** Uses the deepest tile that has loaded, and returns 0 where there is none. */
  getElevationM({ x, y }: MercatorPoint): number {
    for (let z = this.maxZoom; z >= 0; z--) {
      const tileX = (x - Math.floor(x)) * (1 << z);
      const tileY = y * (1 << z);
      const vertices = this.tiles.get(getTileId(z, tileX | 0, tileY | 0));
      if (vertices) return sampleClamped(vertices, SIZE, (tileX % 1) * SIZE, (tileY % 1) * SIZE);
    }
    return 0;
  }
}
