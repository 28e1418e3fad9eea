import { skipToken, useQuery } from "@tanstack/react-query";

import { getRoute, listRoutes } from "../../db/user/routes";
import { useAppData } from "../../providers/AppDataContext";

/** The prefix of every query on the routes table. Invalidate it after a write. */
export const ROUTES_QUERY_KEY = ["routes"] as const;

export function useRouteSummaries() {
  const { userDatabase } = useAppData();
  return useQuery({
    queryKey: [...ROUTES_QUERY_KEY, "list"],
    queryFn: () => listRoutes(userDatabase),
  });
}

/** `data` is null for a route that does not exist. A null `routeId` disables the query. */
export function useRoute(routeId: string | null) {
  const { userDatabase } = useAppData();
  return useQuery({
    queryKey: [...ROUTES_QUERY_KEY, "detail", routeId],
    queryFn: routeId === null ? skipToken : () => getRoute(userDatabase, routeId),
    // A long route takes megabytes, so it is read again only after a write.
    staleTime: Infinity,
  });
}
