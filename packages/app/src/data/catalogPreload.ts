import type { TileAddress } from "@toposcope/shared/tiles";

import { updateSearchIndex } from "../db/map/searchIndex";
import type { AppData } from "./appData";

/** Stores and indexes catalogue tiles, so that their entries can be searched offline. */
export async function preloadCatalogTiles(appData: AppData, tiles: TileAddress[]): Promise<void> {
  await Promise.all(tiles.map((address) => appData.readTile("catalog", address)));
  await appData.responseCache.waitUntilIdle();
  await updateSearchIndex(appData.mapDatabase);
}
