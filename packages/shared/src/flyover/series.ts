import { clamp } from "../math";

/** Averages over `radius` values to either side with a Hann window. The ends are repeated. */
export function smoothSeries(values: number[], radius: number): number[] {
  return values.map((_, index) => {
    let sum = 0;
    for (let offset = -radius; offset <= radius; offset++) {
      const weight = (1 + Math.cos((Math.PI * offset) / (radius + 1))) / (2 * radius + 2);
      sum += weight * values[clamp(index + offset, 0, values.length - 1)]!;
    }
    return sum;
  });
}

/** Returns a smooth series that exceeds `limits` nowhere. */
export function smoothBelowLimits(limits: number[], radius: number): number[] {
  const minima = limits.map((_, index) =>
    Math.min(...limits.slice(Math.max(0, index - radius), index + radius + 1)),
  );
  return smoothSeries(minima, radius);
}

/** Finds the two items around `position`, a fraction of a list of at least two items. */
export function findInterval<Item>(items: Item[], position: number) {
  const exactIndex = clamp(position, 0, 1) * (items.length - 1);
  const index = Math.min(Math.floor(exactIndex), items.length - 2);
  return { start: items[index]!, end: items[index + 1]!, fraction: exactIndex - index };
}
