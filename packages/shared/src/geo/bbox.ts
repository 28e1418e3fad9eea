import { normalizeSignedAngle, toDegrees, toRadians } from "./angle";
import { EARTH_RADIUS_M, type LatLon } from "./sphere";

/** `west` is greater than `east` when the box crosses the antimeridian. */
export type Bbox = [west: number, south: number, east: number, north: number];

/** Returns the smallest box that contains the circle. */
export function getCircleBbox(center: LatLon, radiusM: number): Bbox {
  const arcRad = radiusM / EARTH_RADIUS_M;
  const south = Math.max(-90, center.lat - toDegrees(arcRad));
  const north = Math.min(90, center.lat + toDegrees(arcRad));
  if (south === -90 || north === 90) return [-180, south, 180, north];

  const halfWidthDeg = toDegrees(Math.asin(Math.sin(arcRad) / Math.cos(toRadians(center.lat))));
  return [
    normalizeSignedAngle(center.lon - halfWidthDeg),
    south,
    normalizeSignedAngle(center.lon + halfWidthDeg),
    north,
  ];
}
