import axios from "axios";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { systemClock } from "../clock";
import type { Services } from "../services";
import { openExpoDatabase } from "./expoDatabase";
import { createNativeConnectivity } from "./nativeConnectivity";
import { nativeHaptics } from "./nativeHaptics";
import { nativeLocation } from "./nativeLocation";
import { nativePermissions } from "./nativePermissions";
import { WebViewPageHost } from "./WebViewPageHost";

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    clock: systemClock,
    connectivity: createNativeConnectivity(),
    haptics: nativeHaptics,
    httpAdapter: axios.getAdapter("xhr"),
    location: nativeLocation,
    openDatabase: openExpoDatabase,
    PageHost: WebViewPageHost,
    permissions: nativePermissions,
    SafeAreaProvider,
  };
}
