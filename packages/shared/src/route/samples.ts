import type { ElevationSample } from "./route";

/** Returns the first sample at or after `distanceM`, or the last one. */
export function findSampleAt<Sample extends ElevationSample>(
  samples: Sample[],
  distanceM: number,
): Sample | undefined {
  let low = 0;
  let high = samples.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (samples[middle]!.distanceM < distanceM) low = middle + 1;
    else high = middle;
  }
  return samples[low];
}
