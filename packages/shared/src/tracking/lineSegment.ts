import { EARTH_RADIUS_M, normalizeSignedAngle, toRadians, type LatLon } from "../geo";
import { clamp } from "../math";

const METERS_PER_DEGREE = toRadians(EARTH_RADIUS_M);

export interface Projection {
  /** 0 at the start of the line segment, 1 at its end. */
  fraction: number;
  /** From the point to its projection. */
  offsetM: number;
}

/** Finds the position between `start` and `end` nearest to `point`, in the plane tangent there. */
export function projectOntoSegment(point: LatLon, start: LatLon, end: LatLon): Projection {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(toRadians(point.lat));
  const pointX = normalizeSignedAngle(point.lon - start.lon) * metersPerLonDegree;
  const pointY = (point.lat - start.lat) * METERS_PER_DEGREE;
  const endX = normalizeSignedAngle(end.lon - start.lon) * metersPerLonDegree;
  const endY = (end.lat - start.lat) * METERS_PER_DEGREE;

  const squaredLength = endX * endX + endY * endY;
  const lineFraction = squaredLength === 0 ? 0 : (pointX * endX + pointY * endY) / squaredLength;
  const fraction = clamp(lineFraction, 0, 1);
  return { fraction, offsetM: Math.hypot(pointX - fraction * endX, pointY - fraction * endY) };
}
