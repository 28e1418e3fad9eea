import { lerp } from "../math";
import { normalizeAzimuth, normalizeSignedAngle, toDegrees, toRadians } from "./angle";

export interface LatLon {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;

/** Returns the great-circle distance. */
export function getDistanceM(from: LatLon, to: LatLon): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial great-circle azimuth, clockwise from true north. */
export function getAzimuthDeg(from: LatLon, to: LatLon): number {
  const fromLatRad = toRadians(from.lat);
  const toLatRad = toRadians(to.lat);
  const lonDeltaRad = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDeltaRad) * Math.cos(toLatRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
    Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(lonDeltaRad);
  return normalizeAzimuth(toDegrees(Math.atan2(east, north)));
}

/** Returns the point `distanceM` from `origin` on the great circle that starts at `azimuthDeg`. */
export function getDestination(origin: LatLon, azimuthDeg: number, distanceM: number): LatLon {
  const latRad = toRadians(origin.lat);
  const azimuthRad = toRadians(azimuthDeg);
  const arcRad = distanceM / EARTH_RADIUS_M;
  const sinLat =
    Math.sin(latRad) * Math.cos(arcRad) +
    Math.cos(latRad) * Math.sin(arcRad) * Math.cos(azimuthRad);
  const lonDeltaRad = Math.atan2(
    Math.sin(azimuthRad) * Math.sin(arcRad) * Math.cos(latRad),
    Math.cos(arcRad) - Math.sin(latRad) * sinLat,
  );
  return {
    lat: toDegrees(Math.asin(sinLat)),
    lon: normalizeSignedAngle(origin.lon + toDegrees(lonDeltaRad)),
  };
}

/** `fraction` is 0 at `from` and 1 at `to`. Takes the shorter way across the antimeridian. */
export function interpolatePosition(from: LatLon, to: LatLon, fraction: number): LatLon {
  return {
    lat: lerp(from.lat, to.lat, fraction),
    lon: normalizeSignedAngle(from.lon + normalizeSignedAngle(to.lon - from.lon) * fraction),
  };
}
