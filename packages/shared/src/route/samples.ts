import { getDistanceM, type LatLon } from "../geo";
import type { ElevationSample } from "./route";

/** Points that are nearer to each other than this add nothing visible to a line on the map. */
export const MIN_LINE_SPACING_M = 5;

interface Measured {
  distanceM: number;
}

/** Returns the index of the first sample at or after `distanceM`, or the last index. */
export function findSampleIndex(samples: Measured[], distanceM: number): number {
  let low = 0;
  let high = samples.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (samples[middle]!.distanceM < distanceM) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the first sample at or after `distanceM`, or the last one. */
export function findSampleAt<Sample extends Measured>(
  samples: Sample[],
  distanceM: number,
): Sample | undefined {
  return samples[findSampleIndex(samples, distanceM)];
}

/** Keeps both ends of a line, and between them points at least `spacingM` apart. */
export function thinPoints<Point extends LatLon>(
  points: Point[],
  spacingM = MIN_LINE_SPACING_M,
  measureDistanceM: (from: Point, to: Point) => number = getDistanceM,
): Point[] {
  let lastKept = points[0]!;
  return points.filter((point, index) => {
    const isEnd = index === 0 || index === points.length - 1;
    if (!isEnd && measureDistanceM(lastKept, point) < spacingM) return false;
    lastKept = point;
    return true;
  });
}

/** Keeps the first sample of each pixel column of a chart, with the column's steepest slope. */
export function mergeSamplesByColumn(samples: ElevationSample[], columnWidthM: number) {
  const columns: ElevationSample[] = [];
  let columnEndM = 0;
  for (const sample of samples) {
    const column = columns.at(-1);
    if (!column || sample.distanceM >= columnEndM) {
      columns.push({ ...sample });
      columnEndM = (Math.round(sample.distanceM / columnWidthM) + 0.5) * columnWidthM;
    } else if ((sample.slopeDeg ?? 0) > (column.slopeDeg ?? 0)) {
      column.slopeDeg = sample.slopeDeg;
    }
  }
  return columns;
}
