import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { searchCatalog, type CatalogEntry } from "@toposcope/shared/api";
import type { LatLon } from "@toposcope/shared/geo";
import { useDebounce } from "use-debounce";

import { listNearbyEntries, searchStoredEntries } from "../../db/map/searchQueries";
import { useAppData } from "../../providers/AppDataContext";
import { useCatalogPreload } from "./useCatalogPreload";

/** The API's limit of the `q` parameter. */
export const MAX_QUERY_LENGTH = 100;
const SERVER_DEBOUNCE_DELAY_MS = 200;

/** Results are never refetched by themselves, which could move a row under the finger. */
const STABLE_RESULT_OPTIONS = { staleTime: Infinity, gcTime: 0 };

export interface SearchResults {
  storedEntries: CatalogEntry[];
  /** The server's results that are not in `storedEntries`. They only ever follow those. */
  serverEntries: CatalogEntry[];
  isSearching: boolean;
  serverError: Error | null;
  retry: () => void;
}

/** Searches map.db on every change of `query`, and the server once typing pauses. */
export function useSearch(query: string, origin: LatLon | null): SearchResults {
  const { api, mapDatabase } = useAppData();
  const [debouncedQuery] = useDebounce(query, SERVER_DEBOUNCE_DELAY_MS);

  const stored = useQuery({
    queryKey: ["search", "stored", query],
    queryFn: () => searchStoredEntries(mapDatabase, query, origin),
    placeholderData: keepPreviousData,
    ...STABLE_RESULT_OPTIONS,
  });
  const server = useQuery({
    queryKey: ["search", "server", query],
    queryFn: async ({ signal }) => {
      const parameters = { q: query, ...(origin && coarsenPosition(origin)) };
      return (await searchCatalog({ client: api, query: parameters, signal })).data;
    },
    enabled: query === debouncedQuery,
    ...STABLE_RESULT_OPTIONS,
  });

  const storedEntries = stored.data ?? [];
  const storedIds = new Set(storedEntries.map((entry) => entry.id));
  const serverEntries = stored.isFetching ? [] : (server.data ?? []);
  return {
    storedEntries,
    serverEntries: serverEntries.filter((entry) => !storedIds.has(entry.id)),
    isSearching: stored.isFetching || server.isPending,
    serverError: server.error,
    retry: () => void server.refetch(),
  };
}

/** Lists what is stored around `origin` at once, and again when missing tiles have loaded. */
export function useNearbyEntries(origin: LatLon | null) {
  const { mapDatabase } = useAppData();
  const preload = useCatalogPreload([origin]);
  const { data, isFetching } = useQuery({
    queryKey: ["search", "nearby", origin && coarsenPosition(origin), preload.isLoading],
    queryFn: origin ? () => listNearbyEntries(mapDatabase, origin) : skipToken,
    placeholderData: keepPreviousData,
    ...STABLE_RESULT_OPTIONS,
  });
  return { entries: data ?? [], isLoading: isFetching || preload.isLoading };
}

/** Rounds to about 1 km. Ranking needs no more, so the exact position stays on the phone. */
function coarsenPosition({ lat, lon }: LatLon): LatLon {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}
