import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { MIN_WAYPOINT_COUNT, type PlannedRoute, type RouteRequest } from "@toposcope/shared/route";
import type { TerrainService } from "@toposcope/shared/terrainService";

import { useTerrainService } from "../../providers/TerrainProvider";

/** A result can take megabytes, and each edit makes another. */
const RESULT_RETENTION_MS = 20_000;

export type PlannedRouteState = ReturnType<typeof usePlannedRoute>;

/** Plans the request. The previous route stays available while the next one is computed. */
export function usePlannedRoute({ waypoints, profile }: RouteRequest) {
  const terrainService = useTerrainService();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["plannedRoute", waypoints, profile],
    queryFn: () => planRequest(terrainService, { waypoints, profile }),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: ({ state }) => (isIncomplete(state.data?.result) ? 0 : Infinity),
    gcTime: RESULT_RETENTION_MS,
  });

  return {
    result: waypoints.length >= MIN_WAYPOINT_COUNT ? (data?.result ?? null) : null,
    /** A waypoint that has not been snapped yet is where the user put it. */
    snappedWaypoints: waypoints.map(
      (waypoint) => data?.snappedWaypoints.get(JSON.stringify(waypoint)) ?? waypoint,
    ),
    isPlanning: isFetching,
    error,
    retry: () => void refetch(),
  };
}

/** A route that lacked trails or terrain is planned again on reconnection. */
function isIncomplete(result: PlannedRoute | null | undefined): boolean {
  return result ? !result.isOptimal || result.plan.unknownSlopeM > 0 : false;
}

async function planRequest(service: TerrainService, request: RouteRequest) {
  const { waypoints, profile } = request;
  const result = waypoints.length >= MIN_WAYPOINT_COUNT ? await service.planRoute(request) : null;
  const snapped =
    result?.plan.waypoints ??
    (await Promise.all(waypoints.map((waypoint) => service.snapWaypoint({ waypoint, profile }))));
  return {
    result,
    snappedWaypoints: new Map(
      waypoints.map((waypoint, index) => [JSON.stringify(waypoint), snapped[index]]),
    ),
  };
}
