import type { ElevationGrid } from "../terrain";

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
