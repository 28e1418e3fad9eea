import { useQuery } from "@tanstack/react-query";

import { useRegionLoading, useRegionManager } from "../../hooks/regions/useRegions";
import { useIsOnline } from "../../hooks/useIsOnline";

const RESUME_INTERVAL_MS = 15_000;
const CONDITIONS_INTERVAL_MS = 5 * 60_000;

/** Resumes downloads and refreshes conditions: at launch, on reconnection and at intervals. */
export function RegionMonitor() {
  const manager = useRegionManager();
  const isOnline = useIsOnline();
  const enabled = useRegionLoading().isSuccess && isOnline;

  useQuery({
    queryKey: ["regions", "resumption"],
    queryFn() {
      manager.resumeDownloads();
      return null;
    },
    refetchInterval: RESUME_INTERVAL_MS,
    enabled,
  });
  useQuery({
    queryKey: ["regions", "conditions"],
    queryFn: () => manager.refreshConditions().then(() => null),
    refetchInterval: CONDITIONS_INTERVAL_MS,
    enabled,
  });
  return null;
}
