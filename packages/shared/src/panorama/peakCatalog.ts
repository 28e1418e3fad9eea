import type { CatalogEntry } from "../api";
import { getCircleBbox, type LatLon } from "../geo";
import { CATALOG_TILE_ZOOM, listTilesInBbox, type TileAddress, type TileReader } from "../tiles";
import { PANORAMA_RADIUS_M } from "./types";

export interface PeakCatalog {
  peaks: CatalogEntry[];
  /** False when a tile failed to load. */
  isComplete: boolean;
}

/** Loads the peaks of every catalogue tile in the bounding box of the panorama. */
export async function loadPeakCatalog(
  readTile: TileReader,
  viewpoint: LatLon,
): Promise<PeakCatalog> {
  const addresses = listTilesInBbox(getCircleBbox(viewpoint, PANORAMA_RADIUS_M), CATALOG_TILE_ZOOM);
  const results = await Promise.allSettled(
    addresses.map((address) => loadPeaks(readTile, address)),
  );
  return {
    peaks: results.flatMap((result) => (result.status === "fulfilled" ? result.value : [])),
    isComplete: results.every((result) => result.status === "fulfilled"),
  };
}

async function loadPeaks(readTile: TileReader, address: TileAddress): Promise<CatalogEntry[]> {
  const body = await readTile("catalog", address);
  if (!body) return [];
  const entries = JSON.parse(new TextDecoder().decode(body)) as CatalogEntry[];
  return entries.filter((entry) => entry.kind === "peak");
}
