import type { LocationService, Position } from "@toposcope/app/src/services/locationService";
import { createApiClient, getCoverage } from "@toposcope/shared/api";
import { shallow } from "zustand/shallow";

import type { SimulatorState } from "../simulator/simulatorState";
import { updateSimulator, useSimulatorStore } from "../simulator/simulatorStore";

const DEFAULT_ACCURACY_M = 5;

export const simulatedLocation: LocationService = {
  watchPosition: (onPosition, onError) =>
    useSimulatorStore.subscribe(
      (state) => [state.gps, state.position ?? state.firstView],
      () => {
        const state = useSimulatorStore.getState();
        const position = getSimulatedPosition(state);
        if (state.gps === "disabled") onError(new Error("Location services are disabled"));
        if (state.gps === "available" && position) onPosition(position);
      },
      { equalityFn: shallow, fireImmediately: true },
    ),

  /** Simulates a user who switches location services on and returns. */
  openSettings: () => Promise.resolve(updateSimulator({ gps: "available" })),
};

export function getSimulatedPosition({ position, firstView }: SimulatorState): Position | null {
  const point = position ?? (firstView && { lat: firstView.lat, lon: firstView.lon });
  return point && { altitudeM: null, accuracyM: DEFAULT_ACCURACY_M, ...point };
}

/**
 * Bypasses the simulated network, because GPS works offline. When the server does not answer, the
 * first view of the previous launch stays.
 */
export async function loadFirstView(apiUrl: string): Promise<void> {
  const client = createApiClient({ baseURL: apiUrl });
  const { data: coverage } = await getCoverage({ client, throwOnError: false });
  if (coverage) updateSimulator({ firstView: coverage.firstView });
}
