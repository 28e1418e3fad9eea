import AsyncStorage from "@react-native-async-storage/async-storage";
import axios from "axios";
import { Paths } from "expo-file-system";
import { deleteDatabaseAsync } from "expo-sqlite";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { unavailableBilling } from "../billing";
import { systemClock } from "../clock";
import type { Services } from "../services";
import { openExpoDatabase } from "./expoDatabase";
import { nativeBackgroundLocation } from "./nativeBackgroundLocation";
import { NativeCameraFeed } from "./NativeCameraFeed";
import { createNativeConnectivity } from "./nativeConnectivity";
import { nativeDownloads } from "./nativeDownloads";
import { nativeFiles } from "./nativeFiles";
import { nativeHaptics } from "./nativeHaptics";
import { nativeLocation } from "./nativeLocation";
import { nativeLockScreen } from "./nativeLockScreen";
import { nativeOrientation } from "./nativeOrientation";
import { nativePermissions } from "./nativePermissions";
import { nativeSecureStorage } from "./nativeSecureStorage";
import { captureNativeView } from "./nativeViewCapture";
import { WebViewPageHost } from "./WebViewPageHost";

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    backgroundLocation: nativeBackgroundLocation,
    billing: unavailableBilling,
    CameraFeed: NativeCameraFeed,
    captureView: captureNativeView,
    clock: systemClock,
    connectivity: createNativeConnectivity(),
    deleteDatabase: deleteDatabaseAsync,
    downloads: nativeDownloads,
    files: nativeFiles,
    getFreeStorageBytes: () => Paths.availableDiskSpace,
    haptics: nativeHaptics,
    httpAdapter: axios.getAdapter("xhr"),
    keyValueStorage: AsyncStorage,
    location: nativeLocation,
    lockScreen: nativeLockScreen,
    openDatabase: openExpoDatabase,
    orientation: nativeOrientation,
    PageHost: WebViewPageHost,
    permissions: nativePermissions,
    SafeAreaProvider,
    secureStorage: nativeSecureStorage,
  };
}
