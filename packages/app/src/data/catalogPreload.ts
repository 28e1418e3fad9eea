import { getCircleBbox, type LatLon } from "@toposcope/shared/geo";
import { CATALOG_TILE_ZOOM, listTilesInBbox, type TileAddress } from "@toposcope/shared/tiles";

import { updateSearchIndex } from "../db/map/searchIndex";
import { SUGGESTION_RADIUS_M } from "../db/map/searchQueries";
import type { AppData } from "./appData";

export function listSurroundingCatalogTiles(center: LatLon): TileAddress[] {
  return listTilesInBbox(getCircleBbox(center, SUGGESTION_RADIUS_M), CATALOG_TILE_ZOOM);
}

/** Stores and indexes catalogue tiles, so that their entries can be searched offline. */
export async function preloadCatalogTiles(appData: AppData, tiles: TileAddress[]): Promise<void> {
  await Promise.all(tiles.map((address) => appData.readTile("catalog", address)));
  await appData.responseCache.waitUntilIdle();
  await updateSearchIndex(appData.mapDatabase);
}
