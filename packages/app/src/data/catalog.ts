import { getCatalogTile, type ApiClient, type CatalogEntry } from "@toposcope/shared/api";
import type { Bbox, LatLon } from "@toposcope/shared/geo";
import { CATALOG_TILE_ZOOM, listTilesInBbox } from "@toposcope/shared/tiles";

/**
 * Lists the summits, huts, cable cars and places in `bbox`, most important first. Rejects when
 * one of the tiles is neither stored nor reachable.
 */
export async function readCatalog(client: ApiClient, bbox: Bbox): Promise<CatalogEntry[]> {
  const responses = await Promise.all(
    listTilesInBbox(bbox, CATALOG_TILE_ZOOM).map(({ x, y }) =>
      getCatalogTile({ client, path: { x, y } }),
    ),
  );

  return responses
    .flatMap((response) => response.data)
    .filter((entry) => isInBbox(entry, bbox))
    .sort((first, second) => second.importance - first.importance);
}

function isInBbox({ lat, lon }: LatLon, [west, south, east, north]: Bbox): boolean {
  const isInLongitudeRange = west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
  return isInLongitudeRange && lat >= south && lat <= north;
}
