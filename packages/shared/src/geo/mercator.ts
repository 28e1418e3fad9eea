import { clamp } from "../math";
import { toDegrees, toRadians } from "./angle";
import type { LatLon } from "./sphere";

/** Web Mercator coordinates from (0, 0) in the north-west to (1, 1) in the south-east. */
export interface MercatorPoint {
  x: number;
  y: number;
}

const MAX_MERCATOR_LAT = 85.051128;

export function toMercator({ lat, lon }: LatLon): MercatorPoint {
  const latRad = toRadians(clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT));
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI) };
}

export function fromMercator({ x, y }: MercatorPoint): LatLon {
  return { lat: toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))), lon: (x - 0.5) * 360 };
}
