import { addProtocol } from "maplibre-gl";

import type { MapState } from "../mapProtocol";
import { TILE_PROTOCOL, type TileSourceId } from "../style/sources";
import type { AppTiles } from "./appTiles";

function parseTileUrl(url: string) {
  const [, sourceId, z, x, y] = url.split(/[/?]+/);
  return {
    sourceId: sourceId as TileSourceId,
    address: { z: Number(z), x: Number(x), y: Number(y) },
  };
}

async function loadTileData(
  tiles: AppTiles,
  url: string,
  state: MapState,
): Promise<ImageBitmap | ArrayBuffer> {
  const { sourceId, address } = parseTileUrl(url);
  const tile = await tiles.loadTile(sourceId, address, state);
  if (tile instanceof ArrayBuffer) return tile;
  return createImageBitmap(new ImageData(tile.data, tile.width, tile.height));
}

/** Answers MapLibre's tile requests from `tiles`. */
export function registerTileProtocol(
  tiles: AppTiles,
  getState: () => MapState,
  onFailure: () => void,
): void {
  addProtocol(TILE_PROTOCOL, async ({ url, type }) => {
    try {
      return { data: await loadTileData(tiles, url, getState()) };
    } catch (error) {
      // MapLibre has marked the tile as failed by the next task.
      setTimeout(onFailure);
      // With status 404, MapLibre draws an image tile's parent in its place.
      throw type === "image" ? Object.assign(new Error(String(error)), { status: 404 }) : error;
    }
  });
}
