import axios from "axios";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { systemClock } from "../clock";
import type { Services } from "../services";
import { openExpoDatabase } from "./expoDatabase";
import { NativeCameraFeed } from "./NativeCameraFeed";
import { createNativeConnectivity } from "./nativeConnectivity";
import { nativeFiles } from "./nativeFiles";
import { nativeHaptics } from "./nativeHaptics";
import { nativeLocation } from "./nativeLocation";
import { nativeOrientation } from "./nativeOrientation";
import { nativePermissions } from "./nativePermissions";
import { WebViewPageHost } from "./WebViewPageHost";

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    CameraFeed: NativeCameraFeed,
    clock: systemClock,
    connectivity: createNativeConnectivity(),
    files: nativeFiles,
    haptics: nativeHaptics,
    httpAdapter: axios.getAdapter("xhr"),
    location: nativeLocation,
    openDatabase: openExpoDatabase,
    orientation: nativeOrientation,
    PageHost: WebViewPageHost,
    permissions: nativePermissions,
    SafeAreaProvider,
  };
}
