import { registerHeadlessTask } from "@toposcope/app/src/services/native/nativeBackgroundLocation";
import { createNativeServices } from "@toposcope/app/src/services/native/nativeServices";
import type { Services } from "@toposcope/app/src/services/services";
import { processHeadlessFix } from "@toposcope/app/src/tracking/sharedTracking";
import Constants from "expo-constants";
import Storage from "expo-sqlite/kv-store";

import { getApiUrl } from "../apiUrl";
import { FakeBilling } from "../billing/FakeBilling";
import { DeveloperScreen } from "../developer/DeveloperScreen";
import { simulatedClock } from "../simulator/simulatedClock";
import { persistSimulator, useSimulatorStore } from "../simulator/simulatorStore";
import { createSimulatedDevice } from "./simulatedDevice";

export function createPhoneServices(): Services {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error("hostUri is unset: open this build from `npm run dev`");

  const apiUrl = getApiUrl(new URL(`http://${hostUri}`).hostname);
  persistSimulator({
    getItem: (key) => Storage.getItemSync(key),
    setItem: (key, value) => Storage.setItemSync(key, value),
  });

  const services: Services = {
    ...createNativeServices(apiUrl),
    ...(useSimulatorStore.getState().simulatesDevice && createSimulatedDevice(apiUrl)),
    billing: new FakeBilling(simulatedClock),
    clock: simulatedClock,
    DeveloperScreen,
  };
  registerHeadlessTask((fix) => processHeadlessFix(services, fix));
  return services;
}
