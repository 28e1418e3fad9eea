import { FREE_VIEW_RADIUS_M, isActionAllowed } from "@toposcope/shared/entitlement";
import type { Panorama } from "@toposcope/shared/panorama";
import { useMemo } from "react";

import { useEntitlement } from "./useEntitlement";

/** Returns the visible peaks that the plan lets the Finder name, and the number of the others. */
export function useUnlockedPeaks(panorama: Panorama | undefined) {
  const isUnlimited = isActionAllowed(useEntitlement(), { feature: "distantPeaks" });

  return useMemo(() => {
    const visiblePeaks = panorama?.peaks ?? [];
    const peaks = visiblePeaks.filter(
      ({ distanceM }) => isUnlimited || distanceM <= FREE_VIEW_RADIUS_M,
    );
    return { peaks, lockedPeakCount: visiblePeaks.length - peaks.length };
  }, [isUnlimited, panorama]);
}
