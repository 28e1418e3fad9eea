import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Services } from "@toposcope/app/src/services/services";
import { deleteDatabaseAsync } from "expo-sqlite";

import { getApiUrl } from "../apiUrl";
import { FakeBilling } from "../billing/FakeBilling";
import { DeveloperScreen } from "../developer/DeveloperScreen";
import { simulatedClock } from "../simulator/simulatedClock";
import { attachSimulatorToWindow, useSimulatorStore } from "../simulator/simulatorStore";
import { attachArrowKeys } from "./arrowKeys";
import { browserDownloads } from "./browserDownloads";
import { browserFiles } from "./browserFiles";
import { captureBrowserView } from "./browserViewCapture";
import { SimulatedCameraFeed } from "./camera/SimulatedCameraFeed";
import { IframePageHost } from "./IframePageHost";
import {
  attachBackgroundToWindow,
  simulatedBackgroundLocation,
  simulatedLockScreen,
} from "./simulatedBackground";
import { attachDatabaseToWindow, openSimulatedDatabase } from "./simulatedDatabase";
import { applyFontScale } from "./simulatedFontScale";
import { loadFirstView, simulatedLocation } from "./simulatedLocation";
import { simulatedConnectivity, simulatedHttpAdapter } from "./simulatedNetwork";
import { simulatedOrientation } from "./simulatedOrientation";
import { simulatedPermissions } from "./simulatedPermissions";
import { SimulatedSafeAreaProvider } from "./SimulatedSafeAreaProvider";
import { startSimulatedWalk } from "./simulatedWalk";

export function createBrowserServices(): Services {
  attachSimulatorToWindow();
  attachBackgroundToWindow();
  attachDatabaseToWindow();
  attachArrowKeys();
  const { fontScale } = useSimulatorStore.getState();
  if (fontScale !== 1) applyFontScale(fontScale);
  const apiUrl = useSimulatorStore.getState().apiUrl ?? getApiUrl(window.location.hostname);
  void loadFirstView(apiUrl);

  const services: Services = {
    apiUrl,
    backgroundLocation: simulatedBackgroundLocation,
    billing: new FakeBilling(simulatedClock),
    CameraFeed: SimulatedCameraFeed,
    captureView: captureBrowserView,
    clock: simulatedClock,
    connectivity: simulatedConnectivity,
    deleteDatabase: deleteDatabaseAsync,
    DeveloperScreen,
    downloads: browserDownloads,
    files: browserFiles,
    getFreeStorageBytes: () => useSimulatorStore.getState().freeStorageBytes,
    haptics: { playEffect: () => undefined },
    httpAdapter: simulatedHttpAdapter,
    keyValueStorage: AsyncStorage,
    location: simulatedLocation,
    lockScreen: simulatedLockScreen,
    openDatabase: openSimulatedDatabase,
    orientation: simulatedOrientation,
    PageHost: IframePageHost,
    permissions: simulatedPermissions,
    SafeAreaProvider: SimulatedSafeAreaProvider,
    secureStorage: AsyncStorage,
  };
  startSimulatedWalk(services);
  return services;
}
