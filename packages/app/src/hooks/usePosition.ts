import { useEffect } from "react";

import { useServices } from "../providers/ServicesContext";
import type { Position } from "../services/locationService";
import { usePositionStore } from "../stores/positionStore";
import { subscribeToPosition } from "../stores/positionWatch";
import { useIsScreenActive } from "./useIsScreenActive";
import { usePermission } from "./usePermission";

interface PositionResult {
  /** Null without the location permission, and until there is a current fix. */
  position: Position | null;
  /** Survives restarts, so it can be far out of date. */
  lastKnownPosition: Position | null;
  /** Set when the phone cannot obtain a position, as when location services are off. */
  error: Error | null;
}

/** Watches the position while the calling screen is active. Never asks for the permission. */
export function usePosition(): PositionResult {
  const { clock, location } = useServices();
  const { isGranted } = usePermission("location");
  const isScreenActive = useIsScreenActive();
  const { position, lastKnownPosition, error } = usePositionStore();

  useEffect(() => {
    if (isGranted && isScreenActive) return subscribeToPosition(location, clock);
  }, [clock, isGranted, isScreenActive, location]);

  if (!isGranted) return { position: null, lastKnownPosition, error: null };
  return { position, lastKnownPosition, error };
}
