import type { AxiosAdapter } from "axios";
import type { ComponentType, PropsWithChildren } from "react";

import type { OpenDatabase } from "../db/database";
import type { BackgroundLocationService } from "./backgroundLocationService";
import type { Billing } from "./billing";
import type { CameraFeedProps } from "./cameraFeed";
import type { Clock } from "./clock";
import type { ConnectivityService } from "./connectivityService";
import type { DownloadService } from "./downloadService";
import type { FileService } from "./fileService";
import type { HapticsService } from "./hapticsService";
import type { KeyValueStorage } from "./keyValueStorage";
import type { LocationService } from "./locationService";
import type { LockScreenService } from "./lockScreenService";
import type { OrientationService } from "./orientationService";
import type { PageHostProps } from "./pageHost";
import type { PermissionService } from "./permissionService";
import type { CaptureView } from "./viewCapture";

/** Every device dependency of the app. Components read it with `useServices`. */
export interface Services {
  /** Base URL of the Toposcope server, as configured. Build URLs from `AppData.apiUrl`. */
  apiUrl: string;
  backgroundLocation: BackgroundLocationService;
  billing: Billing;
  CameraFeed: ComponentType<CameraFeedProps>;
  captureView: CaptureView;
  clock: Clock;
  connectivity: ConnectivityService;
  deleteDatabase: (fileName: string) => Promise<void>;
  downloads: DownloadService;
  files: FileService;
  /** A screen that Settings links to. Only the development entry point has one. */
  DeveloperScreen?: ComponentType;
  getFreeStorageBytes: () => number;
  haptics: HapticsService;
  /** Transport of every API request. */
  httpAdapter: AxiosAdapter;
  /** AsyncStorage, for the data layer, which imports nothing from React Native. */
  keyValueStorage: KeyValueStorage;
  location: LocationService;
  lockScreen: LockScreenService;
  openDatabase: OpenDatabase;
  orientation: OrientationService;
  PageHost: ComponentType<PageHostProps>;
  permissions: PermissionService;
  /** Supplies the values of `useSafeAreaInsets`. */
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  /** The keychain. Reads reject while it is locked. */
  secureStorage: KeyValueStorage;
}
