import { openExpoDatabase } from "@toposcope/app/src/services/native/expoDatabase";
import type { Services } from "@toposcope/app/src/services/services";

import { getApiUrl } from "../apiUrl";
import { attachSimulatorToWindow, useSimulatorStore } from "../simulator/simulatorStore";
import { attachArrowKeys } from "./arrowKeys";
import { browserFiles } from "./browserFiles";
import { SimulatedCameraFeed } from "./camera/SimulatedCameraFeed";
import { IframePageHost } from "./IframePageHost";
import { loadFirstView, simulatedLocation } from "./simulatedLocation";
import { simulatedConnectivity, simulatedHttpAdapter } from "./simulatedNetwork";
import { simulatedOrientation } from "./simulatedOrientation";
import { simulatedPermissions } from "./simulatedPermissions";
import { SimulatedSafeAreaProvider } from "./SimulatedSafeAreaProvider";

export function createBrowserServices(): Services {
  attachSimulatorToWindow();
  attachArrowKeys();
  const apiUrl = useSimulatorStore.getState().apiUrl ?? getApiUrl(window.location.hostname);
  void loadFirstView(apiUrl);

  return {
    apiUrl,
    CameraFeed: SimulatedCameraFeed,
    clock: { now: () => new Date(Date.now() + useSimulatorStore.getState().clockOffsetMs) },
    connectivity: simulatedConnectivity,
    files: browserFiles,
    haptics: { playEffect: () => undefined },
    httpAdapter: simulatedHttpAdapter,
    location: simulatedLocation,
    openDatabase: openExpoDatabase,
    orientation: simulatedOrientation,
    PageHost: IframePageHost,
    permissions: simulatedPermissions,
    SafeAreaProvider: SimulatedSafeAreaProvider,
  };
}
