import { clamp } from "@toposcope/shared/math";

export type Rgb = [red: number, green: number, blue: number];

/** Ascending values, each with a `#rrggbb` colour. */
export type ColorStops = [value: number, color: string][];

export function parseColor(hexColor: string): Rgb {
  const code = parseInt(hexColor.slice(1), 16);
  return [code >> 16, (code >> 8) & 255, code & 255];
}

export function multiplyColors(hexColor: string, hexFactor: string): string {
  const factors = parseColor(hexFactor);
  const channels = parseColor(hexColor).map((value, index) => (value * factors[index]!) / 255);
  return `#${channels.map((value) => Math.round(value).toString(16).padStart(2, "0")).join("")}`;
}

function interpolateStops(stops: ColorStops, value: number): Rgb {
  const endIndex = stops.findIndex(([stopValue]) => stopValue >= value);
  const [endValue, endColor] = stops[endIndex]!;
  const [startValue, startColor] = stops[endIndex - 1] ?? [-1, endColor];
  const fraction = (value - startValue) / (endValue - startValue);
  const end = parseColor(endColor);
  return parseColor(startColor).map(
    (start, index) => start + (end[index]! - start) * fraction,
  ) as Rgb;
}

/** Returns a gradient tabulated at whole values from 0 to the last stop, and constant beyond. */
export function createColorRamp(stops: ColorStops): (value: number) => Rgb {
  const maxValue = stops[stops.length - 1]![0];
  const colors = Array.from({ length: maxValue + 1 }, (_, value) => interpolateStops(stops, value));
  return (value) => colors[clamp(value | 0, 0, maxValue)]!;
}
