import { useEffect } from "react";

import { useServices } from "../providers/ServicesContext";
import { useMapStore } from "../stores/mapStore";
import { useIsScreenActive } from "./useIsScreenActive";

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

/** Today's steepness filter. Clears a filter of an earlier day. */
export function useSteepnessFilter() {
  const { clock } = useServices();
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (!isScreenActive) return;
    const expireFilter = () => useMapStore.getState().expireSteepnessFilter(clock.now());
    expireFilter();
    const timerId = setInterval(expireFilter, EXPIRY_CHECK_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [clock, isScreenActive]);

  return useMapStore((state) => state.steepnessFilter);
}
