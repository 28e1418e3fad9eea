import type { Unsubscribe } from "./unsubscribe";

/** The system grants "backgroundLocation" only after "location". */
export type PermissionKind = "camera" | "location" | "backgroundLocation" | "notifications";

/** A "denied" permission can be requested again; only the system settings grant a "blocked" one. */
export type PermissionState = "undetermined" | "granted" | "denied" | "blocked";

export interface PermissionService {
  getState: (kind: PermissionKind) => Promise<PermissionState>;
  /** Shows the system prompt and resolves to the resulting state. */
  request: (kind: PermissionKind) => Promise<PermissionState>;
  openSettings: () => Promise<void>;
  /** Calls `listener` whenever a state may have changed outside the app. */
  subscribe: (listener: () => void) => Unsubscribe;
}
