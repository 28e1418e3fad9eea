import { useQuery } from "@tanstack/react-query";
import type { LatLon } from "@toposcope/shared/geo";

import { useTerrainService } from "../providers/TerrainProvider";

/** `data` is null where the server has no terrain. */
export function useTerrainSample({ lat, lon }: LatLon, { keepsPreviousSample = false } = {}) {
  const terrainService = useTerrainService();
  return useQuery({
    queryKey: ["terrainSample", lat, lon],
    queryFn: async () => (await terrainService.sampleTerrain([{ lat, lon }]))[0] ?? null,
    placeholderData: (previousSample) => (keepsPreviousSample ? previousSample : undefined),
  });
}
