import { useQuery } from "@tanstack/react-query";
import type { ChallengePeak } from "@toposcope/shared/api";

import { readAerialView } from "../../challenges/aerialViewCache";
import { useAppData } from "../../providers/AppDataContext";
import { useServices } from "../../providers/ServicesContext";
import { useTerrainService } from "../../providers/TerrainProvider";

/** The data is null where the server has no terrain. */
export function useAerialView(peaks: ChallengePeak[]) {
  const { mapDatabase } = useAppData();
  const { clock } = useServices();
  const { renderAerialView } = useTerrainService();
  const summits = peaks.flatMap(({ id, lat, lon, elevationM }) =>
    elevationM === null ? [] : { id, lat, lon, elevationM },
  );

  return useQuery({
    queryKey: ["aerialView", summits],
    queryFn: () => readAerialView({ clock, mapDatabase, renderAerialView }, summits),
    staleTime: Infinity,
  });
}
