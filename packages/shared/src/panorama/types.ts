import type { CatalogEntry } from "../api";
import type { LatLon } from "../geo";

// Azimuths are clockwise from true north. An altitude is the angle above the horizontal.
// Every type here is plain JSON, because it crosses the WebView bridge.

export const PANORAMA_RADIUS_M = 100_000;
/** About the angle that a terrain cell subtends beyond the nearest distance band. */
export const HORIZON_STEP_DEG = 0.15;

export interface VisiblePeak extends CatalogEntry {
  elevationM: number;
  azimuthDeg: number;
  /** The altitude of the summit as the ridge lines and images draw it. */
  altitudeDeg: number;
  distanceM: number;
}

export type RidgePoint = [azimuthDeg: number, altitudeDeg: number];

/** A silhouette against the sky or against more distant terrain. */
export interface RidgeLine {
  /** Azimuths ascend within [0, 360]: a ridge that crosses north is two lines. */
  points: RidgePoint[];
  /** The mean distance from the viewpoint. */
  distanceM: number;
}

/** `notCovered`: the server has no terrain there. `notLoaded`: it could not be fetched. */
export type TerrainGapCause = "notCovered" | "notLoaded";

/** Azimuths in which the terrain ends before the panorama's radius. */
export interface TerrainGap {
  /** 0 ≤ start < end ≤ 360: a gap that crosses north is two gaps. */
  startAzimuthDeg: number;
  endAzimuthDeg: number;
  /** Terrain is known up to this distance throughout the range. */
  distanceM: number;
  cause: TerrainGapCause;
}

export interface AngularBounds {
  startAzimuthDeg: number;
  endAzimuthDeg: number;
  minAltitudeDeg: number;
  maxAltitudeDeg: number;
}

/** Shaded terrain under a transparent sky. x is linear in azimuth and y in altitude. */
export interface PanoramaImage {
  bounds: AngularBounds;
  /** A `data:` URI. */
  uri: string;
}

export interface Panorama {
  viewpoint: LatLon;
  /**
   * Null when terrain is missing at the viewpoint. `gaps` then holds one gap of 360° at
   * distance 0, and the other lists are empty.
   */
  eyeElevationM: number | null;
  /** The peaks in line of sight, most important first. None lies behind a gap. */
  peaks: VisiblePeak[];
  /** False when a catalogue tile could not be fetched, so that `peaks` may lack entries. */
  isCatalogComplete: boolean;
  ridges: RidgeLine[];
  /** The altitude of the highest known terrain at azimuth `index × HORIZON_STEP_DEG`. */
  horizonAltitudesDeg: number[];
  gaps: TerrainGap[];
  /** The images that together form the shaded panorama. Neighbours overlap slightly. */
  imageBounds: AngularBounds[];
}

export interface PanoramaImageRequest {
  viewpoint: LatLon;
  /** An element of `Panorama.imageBounds`, or of `subdivideBounds` for the same `magnification`. */
  bounds: AngularBounds;
  /** Multiplies the resolution. Defaults to 1. */
  magnification?: number;
}
