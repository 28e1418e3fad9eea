import { addProtocol, setMaxParallelImageRequests } from "maplibre-gl";

import type { MapState } from "../mapProtocol";
import { TILE_PROTOCOL, type TileSourceId } from "../style/sources";
import { createBatcher } from "./batching";
import type { TileProvider } from "./tileProvider";

const MAX_BATCH_DELAY_MS = 2500;
const MAX_BATCH_SIZE = 128;

function parseTileUrl(url: string) {
  const [, sourceId, z, x, y] = url.split(/[/?]+/);
  return {
    sourceId: sourceId as TileSourceId,
    address: { z: Number(z), x: Number(x), y: Number(y) },
  };
}

async function loadTileData(
  tiles: TileProvider,
  url: string,
  state: MapState,
): Promise<ImageBitmap | ArrayBuffer> {
  const { sourceId, address } = parseTileUrl(url);
  const tile = await tiles.loadTile(sourceId, address, state);
  if (tile instanceof ArrayBuffer) return tile;
  return createImageBitmap(new ImageData(tile.data, tile.width, tile.height));
}

/** Answers MapLibre's tile requests in batches: each arrival redraws the terrain's textures. */
export function registerTileProtocol(
  tiles: TileProvider,
  getState: () => MapState,
  onFailure: () => void,
): void {
  const batchLoad = createBatcher(MAX_BATCH_DELAY_MS);
  setMaxParallelImageRequests(MAX_BATCH_SIZE);

  addProtocol(TILE_PROTOCOL, async ({ url, type }) => {
    try {
      return { data: await batchLoad(loadTileData(tiles, url, getState())) };
    } catch (error) {
      onFailure();
      // With status 404, MapLibre draws an image tile's parent in its place.
      throw type === "image" ? Object.assign(new Error(String(error)), { status: 404 }) : error;
    }
  });
}
