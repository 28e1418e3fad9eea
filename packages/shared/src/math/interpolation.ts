export function clamp(value: number, min: number, max: number): number {
  "worklet";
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
