import { Fragment } from "react";

import { unavailableBilling } from "../src/services/billing";
import type {
  PermissionKind,
  PermissionService,
  PermissionState,
} from "../src/services/permissionService";
import type { Services } from "../src/services/services";
import { createFakeServer, TEST_API_URL } from "./fakeServer";
import { createMemoryStorage } from "./memoryStorage";
import { openNodeDatabase } from "./nodeDatabase";
import { buildLockScreen, FakeBackgroundLocation } from "./trackingHarness";

const doNothing = () => undefined;

/** An online phone with every permission, no position, empty databases and a fixed clock. */
export function buildServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: TEST_API_URL,
    backgroundLocation: new FakeBackgroundLocation(),
    billing: unavailableBilling,
    CameraFeed: () => null,
    captureView: () => Promise.resolve("file:///capture.jpg"),
    clock: { now: () => new Date("2027-01-15T12:00:00Z") },
    connectivity: buildConnectivity(true),
    deleteDatabase: () => Promise.resolve(),
    downloads: { downloadToCache: ({ fileName }) => Promise.resolve(`file:///${fileName}`) },
    files: {
      pickDocument: () => Promise.resolve(null),
      shareText: () => Promise.resolve(),
      shareFile: () => Promise.resolve(),
    },
    getFreeStorageBytes: () => 40e9,
    haptics: { playEffect: doNothing },
    httpAdapter: createFakeServer().adapter,
    keyValueStorage: createMemoryStorage(),
    location: { watchPosition: () => doNothing, openSettings: () => Promise.resolve() },
    lockScreen: buildLockScreen(),
    openDatabase: () => openNodeDatabase(":memory:"),
    orientation: {
      isAvailable: () => Promise.resolve(true),
      watchPose: () => doNothing,
      watchCompassAccuracy: () => doNothing,
    },
    PageHost: () => null,
    permissions: buildPermissions(),
    SafeAreaProvider: Fragment,
    secureStorage: createMemoryStorage(),
    ...overrides,
  };
}

export function buildConnectivity(isOnline: boolean): Services["connectivity"] {
  return {
    subscribe(listener) {
      listener(isOnline);
      return doNothing;
    },
  };
}

/** A permission that `states` omits is granted, and so is every request. */
export function buildPermissions(
  states: Partial<Record<PermissionKind, PermissionState>> = {},
): PermissionService {
  const currentStates = { ...states };

  return {
    getState: (kind) => Promise.resolve(currentStates[kind] ?? "granted"),
    request(kind) {
      currentStates[kind] = "granted";
      return Promise.resolve("granted");
    },
    openSettings: () => Promise.resolve(),
    subscribe: () => doNothing,
  };
}
