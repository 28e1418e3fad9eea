/** sRGB channels from 0 to 255. */
export interface Color {
  red: number;
  green: number;
  blue: number;
}

export function createColor(hex: number): Color {
  return { red: hex >> 16, green: (hex >> 8) & 255, blue: hex & 255 };
}

/** Moves `color` toward `target` in place: an image shades too many pixels to allocate for each. */
export function blendColor(color: Color, target: Color, fraction: number): void {
  color.red += (target.red - color.red) * fraction;
  color.green += (target.green - color.green) * fraction;
  color.blue += (target.blue - color.blue) * fraction;
}
