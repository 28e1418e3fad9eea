// The end-to-end tests import this file, so it must not depend on React Native.
import type {
  PermissionKind,
  PermissionState,
} from "@toposcope/app/src/services/permissionService";
import type { FirstView } from "@toposcope/shared/api";
import type { LatLon } from "@toposcope/shared/geo";

import { buildPurchases, type FakePurchase } from "../billing/fakePurchases";

/** The localStorage key of the state. Its value is a `SimulatorPatch` as JSON. */
export const SIMULATOR_STORAGE_KEY = "toposcope.simulator";

export interface SimulatedPose {
  /** From true north. Null faces the first view's bearing. */
  azimuthDeg: number | null;
  pitchDeg: number;
  rollDeg: number;
  compassAccuracy: "good" | "poor";
  /** The azimuth that the compass reports, minus the true one. */
  compassErrorDeg: number;
  /** The pitch that the sensors report, minus the true one. */
  pitchErrorDeg: number;
  /** Read when the Finder first opens. */
  hasCompass: boolean;
}

/** The simulated phone and app store. */
export interface SimulatorState {
  /** Read at launch. Null uses the page's host. */
  apiUrl: string | null;
  clockOffsetMs: number;
  /** The server's first view, loaded at launch. */
  firstView: FirstView | null;
  /** While set, the clock stands at this time. */
  fixedTimeMs: number | null;
  /** The system's text size. Read at launch, by a browser. */
  fontScale: number;
  /** At 0, every database write fails. */
  freeStorageBytes: number;
  /** "searching" delivers no fix; "disabled" reports that location services are off. */
  gps: "available" | "searching" | "disabled";
  /** Hides the terrain from the camera. */
  isFoggy: boolean;
  /** While false, every API request fails. */
  isOnline: boolean;
  /** While true, the app sees `purchases` only after a restore, as on a new phone. */
  needsRestore: boolean;
  /** The state that a request for each permission results in. */
  permissionAnswers: Record<PermissionKind, Exclude<PermissionState, "undetermined">>;
  permissions: Record<PermissionKind, PermissionState>;
  pose: SimulatedPose;
  /** Null stands at the first view. */
  position: (LatLon & { altitudeM?: number | null; accuracyM?: number }) | null;
  /** What the store account has bought. */
  purchases: FakePurchase[];
  /** Read at launch by a phone, which otherwise uses its own sensors, permissions and network. */
  simulatesDevice: boolean;
  /** The result of the next purchase. "unavailable" fails every billing call. */
  storeAnswer: "purchased" | "pending" | "cancelled" | "failed" | "unavailable";
}

export const DEFAULT_SIMULATOR_STATE: SimulatorState = {
  apiUrl: null,
  clockOffsetMs: 0,
  firstView: null,
  fixedTimeMs: null,
  fontScale: 1,
  freeStorageBytes: 41e9,
  gps: "available",
  isFoggy: false,
  isOnline: true,
  needsRestore: false,
  permissionAnswers: {
    camera: "granted",
    location: "granted",
    backgroundLocation: "granted",
    notifications: "granted",
  },
  permissions: {
    camera: "granted",
    location: "granted",
    backgroundLocation: "granted",
    notifications: "granted",
  },
  pose: {
    azimuthDeg: null,
    pitchDeg: 0,
    rollDeg: 0,
    compassAccuracy: "good",
    compassErrorDeg: 0,
    pitchErrorDeg: 0,
    hasCompass: true,
  },
  position: null,
  purchases: buildPurchases("lifetime", new Date()),
  simulatesDevice: false,
  storeAnswer: "purchased",
};

type MergedField = "permissionAnswers" | "permissions" | "pose";

/** A patch replaces fields, except that it can set single properties of a `MergedField`. */
export type SimulatorPatch = Partial<Omit<SimulatorState, MergedField>> & {
  [Field in MergedField]?: Partial<SimulatorState[Field]>;
};

export function applySimulatorPatch(state: SimulatorState, patch: SimulatorPatch): SimulatorState {
  return {
    ...state,
    ...patch,
    permissionAnswers: { ...state.permissionAnswers, ...patch.permissionAnswers },
    permissions: { ...state.permissions, ...patch.permissions },
    pose: { ...state.pose, ...patch.pose },
  };
}

declare global {
  interface Window {
    /** Controls the simulated phone from Playwright or the browser's console. */
    toposcopeSimulator: {
      getState: () => SimulatorState;
      update: (patch: SimulatorPatch) => void;
    };
  }
}
