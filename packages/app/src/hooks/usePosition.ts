import { useEffect } from "react";

import { useServices } from "../providers/ServicesContext";
import type { Position } from "../services/locationService";
import { usePositionStore } from "../stores/positionStore";
import { useIsScreenActive } from "./useIsScreenActive";
import { usePermission } from "./usePermission";

interface PositionResult {
  /** Null without the location permission, and until the first fix. */
  position: Position | null;
  /** Survives restarts, so it can be far out of date. */
  lastKnownPosition: Position | null;
  /** Set when the phone cannot obtain a position, as when location services are off. */
  error: Error | null;
}

/** Watches the position while the calling screen is active. Never asks for the permission. */
export function usePosition(): PositionResult {
  const { location } = useServices();
  const { isGranted } = usePermission("location");
  const isScreenActive = useIsScreenActive();
  const { position, lastKnownPosition, error, setPosition, setError } = usePositionStore();

  useEffect(() => {
    if (isGranted && isScreenActive) return location.watchPosition(setPosition, setError);
  }, [isGranted, isScreenActive, location, setError, setPosition]);

  if (!isGranted) return { position: null, lastKnownPosition, error: null };
  return { position, lastKnownPosition, error };
}
