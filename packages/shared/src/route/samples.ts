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
