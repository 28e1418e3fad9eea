import { normalizeAzimuth, type LatLon } from "../geo";

const COMPASS_POINTS = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");

/** Returns the nearest point of a compass rose with `pointCount` points. */
export function formatCompassPoint(azimuthDeg: number, pointCount: 8 | 16 = 16): string {
  const pointIndex = Math.round((normalizeAzimuth(azimuthDeg) / 360) * pointCount) % pointCount;
  return COMPASS_POINTS[pointIndex * (COMPASS_POINTS.length / pointCount)]!;
}

/** Five decimals resolve about one metre: "47.31280° N, 11.38630° E". */
export function formatCoordinates({ lat, lon }: LatLon): string {
  const latitude = `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? "S" : "N"}`;
  const longitude = `${Math.abs(lon).toFixed(5)}° ${lon < 0 ? "W" : "E"}`;
  return `${latitude}, ${longitude}`;
}
