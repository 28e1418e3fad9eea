import type { MercatorPoint } from "@toposcope/shared/geo";

export type Stretch = [start: MercatorPoint, middle: MercatorPoint, end: MercatorPoint];

/** The least ratio of a stretch's chord to its length. */
const MIN_STRAIGHTNESS = 0.96;

function getLength(start: MercatorPoint, end: MercatorPoint): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns points `spacing` apart along a line, one of them at its middle. */
export function resampleLine(points: MercatorPoint[], spacing: number): MercatorPoint[] {
  const segments = points.slice(1).map((end, index) => {
    const start = points[index]!;
    return { start, end, length: getLength(start, end) };
  });
  const samples: MercatorPoint[] = [];
  let offset = (segments.reduce((sum, { length }) => sum + length, 0) / 2) % spacing;

  for (const { start, end, length } of segments) {
    for (; offset < length; offset += spacing) {
      samples.push({
        x: start.x + ((end.x - start.x) * offset) / length,
        y: start.y + ((end.y - start.y) * offset) / length,
      });
    }
    offset -= length;
  }
  return samples;
}

/** Lists the stretches of `length` that can carry straight text, from the line's middle outward. */
export function findStraightStretches(points: MercatorPoint[], length: number): Stretch[] {
  const samples = resampleLine(points, length / 2);
  const middleIndex = (samples.length - 3) / 2;
  return samples
    .slice(2)
    .map((_, index) => index)
    .sort((first, second) => Math.abs(first - middleIndex) - Math.abs(second - middleIndex))
    .map((index) => samples.slice(index, index + 3) as Stretch)
    .filter(([start, , end]) => getLength(start, end) >= MIN_STRAIGHTNESS * length);
}
