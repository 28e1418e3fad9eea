import { onlineManager, QueryClient } from "@tanstack/react-query";

import type { Unsubscribe } from "../services/unsubscribe";
import type { Revalidation } from "./responseCache";

/**
 * The key of a query that reads through map.db. It starts with the API path that the query reads,
 * or with a prefix of its paths: `["/peaks/osm-node-1"]`, `["/tiles/catalog", bbox]`.
 */
export type ApiQueryKey = readonly [pathPrefix: `/${string}`, ...parameters: unknown[]];

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read local data first, so they run offline too. A failure shows at once and is
      // retried by the user, on reconnection, or when the app returns to the foreground.
      queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
      mutations: { networkMode: "always" },
    },
  });
}

/** Refetches the queries that show a revalidated response, or its age. */
export function invalidateApiQueries(queryClient: QueryClient, { path, hasChanged }: Revalidation) {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey: [pathPrefix], meta }) =>
      typeof pathPrefix === "string" &&
      path.startsWith(pathPrefix) &&
      (hasChanged || meta?.exposesAge === true),
  });
}

/** Calls `listener` on reconnection and before any query runs, which includes a user's retry. */
export function subscribeToAttempts(queryClient: QueryClient, listener: () => void): Unsubscribe {
  const unsubscribeFromQueries = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === "updated" && event.action.type === "fetch") listener();
  });
  const unsubscribeFromConnectivity = onlineManager.subscribe((isOnline) => {
    if (isOnline) listener();
  });
  return () => {
    unsubscribeFromQueries();
    unsubscribeFromConnectivity();
  };
}
