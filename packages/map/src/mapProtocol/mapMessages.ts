import type { SnowDepth } from "@toposcope/shared/api";
import type { Bbox, LatLon } from "@toposcope/shared/geo";
import type { TileAddress } from "@toposcope/shared/tiles";

import type { TileMethods } from "../bridge";
import type { MapSelection, MapState, ScreenPoint } from "./mapState";

export const DEFAULT_PITCH_DEG = 72;

export interface MapCamera {
  center: LatLon;
  zoom: number;
  bearingDeg: number;
  /** 0 looks straight down. */
  pitchDeg: number;
}

export interface MapView {
  camera: MapCamera;
  /** Contains the visible ground, up to the horizon. */
  bbox: Bbox;
}

/** Omitted camera fields keep their values. */
export interface CameraMove extends Partial<MapCamera> {
  durationMs?: number;
}

export interface FitOptions extends Omit<CameraMove, "center" | "zoom"> {
  maxZoom?: number;
}

export interface MapDataStatus {
  hasFailedTiles: boolean;
  hasTerrainAtCenter: boolean;
}

/** The methods that the map page serves. `start` comes first, once. */
export interface MapMethods {
  start: (params: { state: MapState; camera: MapCamera }) => Promise<void>;
  updateState: (changes: Partial<MapState>) => Promise<void>;
  moveCamera: (move: CameraMove) => Promise<void>;
  fitPoints: (params: FitOptions & { points: LatLon[] }) => Promise<void>;
  /** Resolves to null for a point behind the camera. */
  projectPoint: (point: LatLon) => Promise<ScreenPoint | null>;
  retryFailedTiles: () => Promise<void>;
}

export interface SnowMethods {
  readSnowTile: (address: TileAddress) => Promise<SnowDepth>;
}

/** The methods that the app serves to the map page. */
export type MapAppMethods = TileMethods & SnowMethods;

export type MapEvent =
  | { type: "drawn" }
  | { type: "idle"; view: MapView; status: MapDataStatus }
  | { type: "cameraChange"; view: MapView; isMoving: boolean; isGesture: boolean }
  | { type: "tap"; point: LatLon; target: MapSelection | null }
  | { type: "longPress"; point: LatLon }
  | { type: "markerTap"; markerId: string }
  | { type: "markerDrag"; markerId: string; point: LatLon }
  | { type: "contextLost" };

/** The `name` of the error with which `start` rejects on a device without WebGL. */
export const WEBGL_ERROR_NAME = "WebGlUnavailableError";
