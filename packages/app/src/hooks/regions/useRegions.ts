import { useQuery } from "@tanstack/react-query";
import type { MapArea } from "@toposcope/map/mapProtocol";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useAppData } from "../../providers/AppDataContext";
import { useServices } from "../../providers/ServicesContext";
import type { OfflineRegion } from "../../regions/region";
import type { RegionManager } from "../../regions/regionManager";
import { getSharedRegionManager } from "../../regions/sharedRegionManager";

export function useRegionManager(): RegionManager {
  return getSharedRegionManager(useServices(), useAppData());
}

/** Loads the stored regions once, which also resumes their downloads. */
export function useRegionLoading() {
  const manager = useRegionManager();
  return useQuery({
    queryKey: ["regions", "loading"],
    queryFn: () => manager.loadRegions().then(() => null),
    staleTime: Infinity,
  });
}

/** Newest first, and null until they have loaded. Renders the caller on each downloaded part. */
export function useRegions(): OfflineRegion[] | null {
  return useStore(useRegionManager().store, (state) => state.regions);
}

/** The outlines of the regions that work offline. */
export function useRegionAreas(): MapArea[] {
  const bboxes = useStore(
    useRegionManager().store,
    useShallow(({ regions }) =>
      (regions ?? []).filter((region) => region.updatedAt).map((region) => region.bbox),
    ),
  );
  return bboxes.map((bbox) => ({ bbox }));
}
