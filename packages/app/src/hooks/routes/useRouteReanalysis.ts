import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { Route } from "@toposcope/shared/route";

import { replaceRoutePlan } from "../../db/user/routes";
import { useAppData } from "../../providers/AppDataContext";
import { useTerrainService } from "../../providers/TerrainProvider";
import { useIsScreenActive } from "../useIsScreenActive";
import { ROUTES_QUERY_KEY } from "./useRoutes";

/**
 * Completes a route that was saved without terrain, whenever its screen becomes active and on
 * reconnection. Until that succeeds, the route shows its steepness as unknown.
 */
export function useRouteReanalysis(route: Route): void {
  const { userDatabase } = useAppData();
  const terrainService = useTerrainService();
  const queryClient = useQueryClient();
  const isScreenActive = useIsScreenActive();

  useQuery({
    queryKey: ["routeReanalysis", route.id, route.updatedAt],
    async queryFn() {
      const plan = await terrainService.completeAnalysis(route);
      if (plan) {
        await replaceRoutePlan(userDatabase, route, plan);
        await queryClient.invalidateQueries({ queryKey: ROUTES_QUERY_KEY });
      }
      return null;
    },
    enabled: isScreenActive && route.unknownSlopeM > 0,
  });
}
