import { registerHeadlessTask } from "@toposcope/app/src/services/native/nativeBackgroundLocation";
import { createNativeServices } from "@toposcope/app/src/services/native/nativeServices";
import type { Services } from "@toposcope/app/src/services/services";
import { processHeadlessFix } from "@toposcope/app/src/tracking/sharedInstances";
import Constants from "expo-constants";

import { getApiUrl } from "../apiUrl";

export function createPhoneServices(): Services {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error("hostUri is unset: open this build from `npm run dev`");

  const services = createNativeServices(getApiUrl(new URL(`http://${hostUri}`).hostname));
  registerHeadlessTask((fix) => processHeadlessFix(services, fix));
  return services;
}
