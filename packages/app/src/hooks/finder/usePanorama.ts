import { skipToken, useQuery } from "@tanstack/react-query";
import { getDistanceM, type LatLon } from "@toposcope/shared/geo";
import type { Panorama } from "@toposcope/shared/panorama";
import { useState } from "react";

import { useTerrainService } from "../../providers/TerrainProvider";

/** The previous panorama stays on screen during a computation, if it is from this close by. */
const MAX_PLACEHOLDER_DISTANCE_M = 500;
const CACHE_TIME_MS = 30_000;

export interface PanoramaState {
  viewpoint: LatLon | null;
  panorama: Panorama | undefined;
  error: Error | null;
  /** Reports that an image of the panorama failed, so that `error` and `retry` cover it. */
  setImageError: (error: Error) => void;
  retry: () => void;
}

/** Returns false when terrain or peaks could not be fetched, so that a retry can find more. */
export function isPanoramaComplete({ gaps, isCatalogComplete }: Panorama): boolean {
  return isCatalogComplete && gaps.every((gap) => gap.cause !== "notLoaded");
}

export function usePanorama(viewpoint: LatLon | null): PanoramaState {
  const terrainService = useTerrainService();
  const [imageError, setImageError] = useState<Error | null>(null);

  const query = useQuery<Panorama>({
    queryKey: ["panorama", viewpoint],
    queryFn: viewpoint ? () => terrainService.computePanorama(viewpoint) : skipToken,
    staleTime: ({ state }) => (state.data && isPanoramaComplete(state.data) ? Infinity : 0),
    gcTime: CACHE_TIME_MS,
    // Images are cached by the identity of their bounds, which must not outlive a computation.
    structuralSharing: false,
    placeholderData: (previous) =>
      previous &&
      viewpoint &&
      getDistanceM(previous.viewpoint, viewpoint) < MAX_PLACEHOLDER_DISTANCE_M
        ? previous
        : undefined,
  });

  function retry() {
    setImageError(null);
    void query.refetch();
  }

  return {
    viewpoint,
    panorama: query.data,
    error: query.error ?? imageError,
    setImageError,
    retry,
  };
}
