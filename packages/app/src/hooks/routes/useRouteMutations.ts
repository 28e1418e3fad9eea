import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { Route, RoutePlan } from "@toposcope/shared/route";
import { randomUUID } from "expo-crypto";

import { deleteRoute, listRoutes, renameRoute, saveRoute } from "../../db/user/routes";
import { useAppData } from "../../providers/AppDataContext";
import { useServices } from "../../providers/ServicesContext";
import { useAccessGate } from "../useAccessGate";
import { ROUTES_QUERY_KEY } from "./useRoutes";

/**
 * Returns a function that resolves to whether a route may be saved, opening the paywall at the
 * free limit. Replacing a stored route adds none, so it is always allowed.
 */
export function useRouteLimitGate() {
  const { userDatabase } = useAppData();
  const requestAccess = useAccessGate();

  return async (replacedRouteId?: string): Promise<boolean> => {
    const routes = await listRoutes(userDatabase);
    if (routes.some(({ id }) => id === replacedRouteId)) return true;
    return requestAccess({ feature: "saveRoute", savedRouteCount: routes.length });
  };
}

/** Resolves to the route's id. Callers pass `useRouteLimitGate` first. */
export function useSaveRoute() {
  const { userDatabase } = useAppData();
  const { clock } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn({
      id = randomUUID(),
      name,
      plan,
    }: {
      id?: string;
      name: string;
      plan: RoutePlan;
    }) {
      const now = clock.now().toISOString();
      await saveRoute(userDatabase, { ...plan, id, name, createdAt: now, updatedAt: now });
      return id;
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ROUTES_QUERY_KEY }),
  });
}

export function useRenameRoute({ id }: Route) {
  const { userDatabase } = useAppData();
  const { clock } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (name: string) =>
      renameRoute(userDatabase, { id, name, updatedAt: clock.now().toISOString() }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ROUTES_QUERY_KEY }),
  });
}

/** `onDeleted` runs before the queries refetch, which unmounts the route's screen. */
export function useDeleteRoute({ id }: Route, onDeleted: () => void) {
  const { userDatabase } = useAppData();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => deleteRoute(userDatabase, id),
    onSuccess() {
      onDeleted();
      return queryClient.invalidateQueries({ queryKey: ROUTES_QUERY_KEY });
    },
  });
}
