import type { ElevationGrid } from "../terrain";

export function clamp(value: number, min: number, max: number): number {
  if (value < min) return min;
  return value > max ? max : value;
}

export function lerp(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Rises smoothly from 0 at `zeroAt` to 1 at `oneAt`. Either may be the greater. */
export function smoothstep(zeroAt: number, oneAt: number, value: number): number {
  const fraction = clamp((value - zeroAt) / (oneAt - zeroAt), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Interpolates 4 × 4 pixels by Catmull-Rom splines. Returns NaN when one is missing. */
export function sampleBicubic(grid: ElevationGrid, column: number, row: number): number {
  const { elevationsM, width } = grid;
  const x = column | 0;
  const y = row | 0;
  const index = y * width + x;
  return interpolateCubic(
    interpolateRow(elevationsM, index - width, column - x),
    interpolateRow(elevationsM, index, column - x),
    interpolateRow(elevationsM, index + width, column - x),
    interpolateRow(elevationsM, index + 2 * width, column - x),
    row - y,
  );
}

function interpolateRow(values: Float32Array, index: number, t: number): number {
  return interpolateCubic(
    values[index - 1]!,
    values[index]!,
    values[index + 1]!,
    values[index + 2]!,
    t,
  );
}

function interpolateCubic(a: number, b: number, c: number, d: number, t: number): number {
  return b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
}
