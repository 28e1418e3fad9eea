import { formatTileKey, getTileBbox, type TileAddress, type TileReader } from "../tiles";
import { createAsyncCache } from "./asyncCache";
import {
  copyTileToGrid,
  createEmptyGrid,
  getTileWindow,
  listWindowTiles,
  type ElevationGrid,
  type PixelWindow,
} from "./elevationGrid";
import { getDeepestTerrainZoom, TERRAIN_TILE_SIZE } from "./resolution";
import { decodeTerrarium, type ImageDecoder } from "./terrarium";
import { getParentWindow, hasQuadrantData, upsampleQuadrant } from "./upsample";

export interface ElevationLoader {
  /**
   * Returns 512 × 512 elevations, which the caller must not modify. A tile that the server does
   * not store is interpolated from its nearest stored ancestor. Resolves to null where the server
   * has no terrain, and rejects when `readTile` does.
   */
  loadTile: (address: TileAddress) => Promise<Float32Array | null>;
  /** As `loadTile`, with `padding` pixels of its neighbours: NaN where those cannot be loaded. */
  loadPaddedTile: (address: TileAddress, padding: number) => Promise<ElevationGrid | null>;
  /** Never rejects: the pixels of a tile that cannot be loaded are NaN. */
  loadWindow: (window: PixelWindow) => Promise<ElevationGrid>;
}

export interface ElevationLoaderOptions {
  readTile: TileReader;
  decodeImage: ImageDecoder;
  /** A decoded tile takes 1 MB. */
  maxCachedTileCount?: number;
}

export function createElevationLoader({
  readTile,
  decodeImage,
  maxCachedTileCount = 64,
}: ElevationLoaderOptions): ElevationLoader {
  const getCachedTile = createAsyncCache<Float32Array | null>(maxCachedTileCount);

  function loadTile(address: TileAddress): Promise<Float32Array | null> {
    return getCachedTile(formatTileKey(address), async () => {
      const bytes = exceedsDeepestZoom(address) ? null : await readTile("terrain", address);
      return bytes ? decodeTile(address, bytes) : deriveTile(address);
    });
  }

  async function decodeTile(address: TileAddress, bytes: Uint8Array): Promise<Float32Array> {
    const image = await decodeImage(bytes);
    if (image.width !== TERRAIN_TILE_SIZE || image.height !== TERRAIN_TILE_SIZE) {
      throw new Error(
        `Terrain tile ${formatTileKey(address)} is ${image.width} × ${image.height} pixels, ` +
          `expected ${TERRAIN_TILE_SIZE} × ${TERRAIN_TILE_SIZE}`,
      );
    }
    return decodeTerrarium(image);
  }

  async function deriveTile(address: TileAddress): Promise<Float32Array | null> {
    if (address.z === 0) return null;
    const parent = await loadTile({ z: address.z - 1, x: address.x >> 1, y: address.y >> 1 });
    if (!parent || !hasQuadrantData(parent, address)) return null;
    return upsampleQuadrant(await loadWindow(getParentWindow(address)));
  }

  async function loadWindow(window: PixelWindow): Promise<ElevationGrid> {
    const grid = createEmptyGrid(window);
    await Promise.allSettled(
      listWindowTiles(window).map(async (tile) => {
        const elevationsM = await loadTile(tile.address);
        if (elevationsM) copyTileToGrid(elevationsM, tile, grid);
      }),
    );
    return grid;
  }

  async function loadPaddedTile(address: TileAddress, padding: number) {
    if (!(await loadTile(address))) return null;
    return loadWindow(getTileWindow(address, padding));
  }

  return { loadTile, loadPaddedTile, loadWindow };
}

function exceedsDeepestZoom(address: TileAddress): boolean {
  const [, south, , north] = getTileBbox(address);
  return address.z > Math.max(getDeepestTerrainZoom(south), getDeepestTerrainZoom(north));
}
