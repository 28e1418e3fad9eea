import type { AxiosAdapter } from "axios";
import type { ComponentType, PropsWithChildren } from "react";

import type { OpenDatabase } from "../db/database";
import type { CameraFeedProps } from "./cameraFeed";
import type { Clock } from "./clock";
import type { ConnectivityService } from "./connectivityService";
import type { FileService } from "./fileService";
import type { HapticsService } from "./hapticsService";
import type { LocationService } from "./locationService";
import type { OrientationService } from "./orientationService";
import type { PageHostProps } from "./pageHost";
import type { PermissionService } from "./permissionService";

/** Every device dependency of the app. Components read it with `useServices`. */
export interface Services {
  /** Base URL of the Toposcope server. */
  apiUrl: string;
  CameraFeed: ComponentType<CameraFeedProps>;
  clock: Clock;
  connectivity: ConnectivityService;
  files: FileService;
  haptics: HapticsService;
  /** Transport of every API request. */
  httpAdapter: AxiosAdapter;
  location: LocationService;
  openDatabase: OpenDatabase;
  orientation: OrientationService;
  PageHost: ComponentType<PageHostProps>;
  permissions: PermissionService;
  /** Supplies the values of `useSafeAreaInsets`. */
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}
