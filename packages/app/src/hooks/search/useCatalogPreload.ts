import { useQuery } from "@tanstack/react-query";
import type { LatLon } from "@toposcope/shared/geo";

import { listSurroundingCatalogTiles, preloadCatalogTiles } from "../../data/catalogPreload";
import { useAppData } from "../../providers/AppDataContext";

/** Makes the surroundings of `center` searchable offline. A failure is retried on reconnection. */
export function useCatalogPreload(center: LatLon | null): { isLoading: boolean } {
  const appData = useAppData();
  const tiles = center ? listSurroundingCatalogTiles(center) : [];
  const { isLoading } = useQuery({
    queryKey: ["catalogPreload", tiles],
    queryFn: () => preloadCatalogTiles(appData, tiles).then(() => null),
    enabled: center !== null,
  });
  return { isLoading };
}
