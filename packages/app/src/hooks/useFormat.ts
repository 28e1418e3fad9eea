import * as units from "@toposcope/shared/units";
import { useMemo } from "react";

import { useSettingsStore } from "../stores/settingsStore";

/** Formats measurements in the user's units: `format.elevation(2717).text`. */
export function useFormat() {
  const unitSystem = useSettingsStore((state) => state.unitSystem);

  return useMemo(
    () => ({
      unitSystem,
      bytes: units.formatBytes,
      compassPoint: units.formatCompassPoint,
      coordinates: units.formatCoordinates,
      depth: (depthCm: number) => units.formatDepth(depthCm, unitSystem),
      distance: (distanceM: number) => units.formatDistance(distanceM, unitSystem),
      duration: units.formatDuration,
      elapsedTime: units.formatElapsedTime,
      elevation: (elevationM: number) => units.formatElevation(elevationM, unitSystem),
      number: units.formatNumber,
      precipitation: (amountMm: number) => units.formatPrecipitation(amountMm, unitSystem),
      preciseDistance: (distanceM: number) => units.formatPreciseDistance(distanceM, unitSystem),
      speed: (speedKmh: number) => units.formatSpeed(speedKmh, unitSystem),
      temperature: (temperatureC: number) => units.formatTemperature(temperatureC, unitSystem),
    }),
    [unitSystem],
  );
}

export type Format = ReturnType<typeof useFormat>;
