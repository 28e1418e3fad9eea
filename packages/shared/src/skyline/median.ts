export function getMedian(values: number[]): number {
  return new Float64Array(values).sort()[Math.floor(values.length / 2)]!;
}
