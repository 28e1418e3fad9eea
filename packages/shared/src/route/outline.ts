import simplify from "simplify-js";

import { normalizeSignedAngle, toMercator, type LatLon } from "../geo";

/** A line's shape with north up, centred in a square of side `OUTLINE_SIZE`. */
export type Outline = [x: number, y: number][];

export const OUTLINE_SIZE = 100;
const SIMPLIFY_TOLERANCE = 1;

/** Reduces a line of any length to the few dozen points that a thumbnail shows. */
export function createOutline(points: LatLon[]): Outline {
  const firstLon = points[0]?.lon ?? 0;
  // Longitudes relative to the first point keep a line across the antimeridian in one piece.
  const projected = points.map(({ lat, lon }) =>
    toMercator({ lat, lon: normalizeSignedAngle(lon - firstLon) }),
  );
  const xRange = getRange(projected.map(({ x }) => x));
  const yRange = getRange(projected.map(({ y }) => y));
  const scale = OUTLINE_SIZE / (Math.max(xRange.size, yRange.size) || 1);
  const scaled = projected.map(({ x, y }) => ({
    x: OUTLINE_SIZE / 2 + (x - xRange.center) * scale,
    y: OUTLINE_SIZE / 2 + (y - yRange.center) * scale,
  }));
  return simplify(scaled, SIMPLIFY_TOLERANCE).map(({ x, y }) => [Math.round(x), Math.round(y)]);
}

function getRange(values: number[]) {
  const min = values.reduce((result, value) => Math.min(result, value), Infinity);
  const max = values.reduce((result, value) => Math.max(result, value), -Infinity);
  return { center: (min + max) / 2, size: max - min };
}
