import type { Services } from "@toposcope/app/src/services/services";

import { loadFirstView, simulatedLocation } from "../browser/simulatedLocation";
import { simulatedConnectivity, simulatedHttpAdapter } from "../browser/simulatedNetwork";
import { simulatedOrientation } from "../browser/simulatedOrientation";
import { simulatedPermissions } from "../browser/simulatedPermissions";
import { useSimulatorStore } from "../simulator/simulatorStore";

/** The browser preview's stand-ins that use no browser API, for the Developer screen to control. */
export function createSimulatedDevice(apiUrl: string) {
  void loadFirstView(apiUrl);

  return {
    connectivity: simulatedConnectivity,
    getFreeStorageBytes: () => useSimulatorStore.getState().freeStorageBytes,
    httpAdapter: simulatedHttpAdapter,
    location: simulatedLocation,
    orientation: simulatedOrientation,
    permissions: simulatedPermissions,
  } satisfies Partial<Services>;
}
