import { useEffect, useState } from "react";
import { useDebounce } from "use-debounce";

import { useServices } from "../../providers/ServicesContext";
import type { CompassAccuracy } from "../../services/orientationService";

/** Android reports the lowest accuracy until its sensors have started. */
const DEBOUNCE_MS = 1500;

export function useIsCompassPoor(isEnabled: boolean): boolean {
  const { orientation } = useServices();
  const [accuracy, setAccuracy] = useState<CompassAccuracy>("good");
  const [settledAccuracy] = useDebounce(accuracy, DEBOUNCE_MS);

  useEffect(() => {
    if (isEnabled) return orientation.watchCompassAccuracy(setAccuracy);
  }, [isEnabled, orientation]);

  return isEnabled && settledAccuracy === "poor";
}
