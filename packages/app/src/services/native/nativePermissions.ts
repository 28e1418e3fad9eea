import { PermissionStatus, type PermissionResponse } from "expo";
import { Camera } from "expo-camera";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { AppState, Linking } from "react-native";

import type { PermissionKind, PermissionService, PermissionState } from "../permissionService";
import { requestNotificationPermission } from "./nativeLockScreen";

interface NativePermission {
  get: () => Promise<PermissionResponse>;
  request: () => Promise<PermissionResponse>;
}

const NATIVE_PERMISSIONS: Record<PermissionKind, NativePermission> = {
  camera: {
    get: Camera.getCameraPermissionsAsync,
    request: Camera.requestCameraPermissionsAsync,
  },
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
  backgroundLocation: {
    get: Location.getBackgroundPermissionsAsync,
    request: Location.requestBackgroundPermissionsAsync,
  },
  notifications: {
    get: Notifications.getPermissionsAsync,
    request: requestNotificationPermission,
  },
};

export const nativePermissions: PermissionService = {
  getState: async (kind) => toPermissionState(await NATIVE_PERMISSIONS[kind].get()),
  request: async (kind) => toPermissionState(await NATIVE_PERMISSIONS[kind].request()),
  openSettings: () => Linking.openSettings(),
  // Neither platform reports a change, but the user has to leave the app to make one.
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") listener();
    });
    return () => subscription.remove();
  },
};

function toPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  if (status === PermissionStatus.GRANTED) return "granted";
  if (status === PermissionStatus.UNDETERMINED) return "undetermined";
  return canAskAgain ? "denied" : "blocked";
}
