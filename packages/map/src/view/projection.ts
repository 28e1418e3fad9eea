import { toDegrees, toMercator, toRadians, type MercatorPoint } from "@toposcope/shared/geo";
import { getCellSizeM } from "@toposcope/shared/terrain";

import type { MapCamera, MapPadding, ScreenPoint, ScreenRect } from "../mapProtocol";

export interface GroundPoint extends MercatorPoint {
  elevationM: number;
}

export interface Viewport {
  camera: MapCamera;
  centerElevationM: number;
  width: number;
  height: number;
  padding: MapPadding;
  verticalFieldOfViewDeg?: number;
}

export interface ProjectedPoint extends ScreenPoint {
  /** Depth in the scene, where the map's centre is at 1. */
  relativeDepth: number;
}

export interface Projection {
  eye: GroundPoint;
  /** Returns null for a point behind the camera. */
  projectPoint: (point: GroundPoint) => ProjectedPoint | null;
}

/** MapLibre's default, 36.87°. */
const DEFAULT_FIELD_OF_VIEW_DEG = 2 * toDegrees(Math.atan(1 / 3));

/** Returns the width of the world in screen points. */
export function getWorldSize(zoom: number): number {
  return 512 * 2 ** zoom;
}

export function getPaddedRect({ width, height, padding }: Viewport): ScreenRect {
  const { top, right, bottom, left } = padding;
  return { x: left, y: top, width: width - left - right, height: height - top - bottom };
}

/** MapLibre's perspective, for points of known elevation and for cameras other than the current. */
export function createProjection(viewport: Viewport): Projection {
  const { camera, centerElevationM, verticalFieldOfViewDeg = DEFAULT_FIELD_OF_VIEW_DEG } = viewport;
  const rect = getPaddedRect(viewport);
  const center = toMercator(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  const pixelSizeM = getCellSizeM(camera.center.lat, camera.zoom);
  const focalLength = viewport.height / 2 / Math.tan(toRadians(verticalFieldOfViewDeg / 2));
  const sinBearing = Math.sin(toRadians(camera.bearingDeg));
  const cosBearing = Math.cos(toRadians(camera.bearingDeg));
  const sinPitch = Math.sin(toRadians(camera.pitchDeg));
  const cosPitch = Math.cos(toRadians(camera.pitchDeg));

  return {
    eye: {
      x: center.x - (focalLength * sinPitch * sinBearing) / worldSize,
      y: center.y + (focalLength * sinPitch * cosBearing) / worldSize,
      elevationM: centerElevationM + focalLength * cosPitch * pixelSizeM,
    },
    projectPoint({ x, y, elevationM }) {
      const east = (x - center.x - Math.round(x - center.x)) * worldSize;
      const south = (y - center.y) * worldSize;
      const up = (elevationM - centerElevationM) / pixelSizeM;
      const right = east * cosBearing + south * sinBearing;
      const forward = east * sinBearing - south * cosBearing;
      const relativeDepth = 1 + (forward * sinPitch - up * cosPitch) / focalLength;
      if (relativeDepth <= 0) return null;

      return {
        x: rect.x + rect.width / 2 + right / relativeDepth,
        y: rect.y + rect.height / 2 - (forward * cosPitch + up * sinPitch) / relativeDepth,
        relativeDepth,
      };
    },
  };
}
