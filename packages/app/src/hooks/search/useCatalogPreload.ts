import { useQuery } from "@tanstack/react-query";
import type { LatLon } from "@toposcope/shared/geo";
import { CATALOG_TILE_ZOOM, listTilesAround } from "@toposcope/shared/tiles";

import { preloadCatalogTiles } from "../../data/catalogPreload";
import { SUGGESTION_RADIUS_M } from "../../db/map/searchQueries";
import { useAppData } from "../../providers/AppDataContext";

/** Stores the catalogue around `points` for offline use. A failure is retried on reconnection. */
export function useCatalogPreload(
  points: (LatLon | null)[],
  radiusM = SUGGESTION_RADIUS_M,
): { isLoading: boolean } {
  const appData = useAppData();
  const knownPoints = points.filter((point) => point !== null);
  const tiles = listTilesAround(knownPoints, radiusM, CATALOG_TILE_ZOOM);
  const { isLoading } = useQuery({
    queryKey: ["catalogPreload", tiles],
    queryFn: () => preloadCatalogTiles(appData, tiles).then(() => null),
    enabled: tiles.length > 0,
  });
  return { isLoading };
}
