import { useQuery } from "@tanstack/react-query";

import { useServices } from "../../providers/ServicesContext";

const REFRESH_INTERVAL_MS = 2000;

/** Follows downloads, and the user's return from freeing storage in another app. */
export function useFreeStorageBytes(): number {
  const { getFreeStorageBytes } = useServices();
  return useQuery({
    queryKey: ["freeStorageBytes"],
    queryFn: getFreeStorageBytes,
    initialData: getFreeStorageBytes,
    refetchInterval: REFRESH_INTERVAL_MS,
  }).data;
}
