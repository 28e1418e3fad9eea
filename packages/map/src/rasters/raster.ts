import { clamp, lerp } from "@toposcope/shared/math";
import type { RgbaImage } from "@toposcope/shared/terrain";
import type { TileAddress } from "@toposcope/shared/tiles";

import type { Rgb } from "../style/color";

export function createImage(size: number): RgbaImage {
  return { width: size, height: size, data: new Uint8ClampedArray(size * size * 4) };
}

export function setPixel({ data }: RgbaImage, index: number, color: Rgb, opacity: number): void {
  data[index * 4] = color[0];
  data[index * 4 + 1] = color[1];
  data[index * 4 + 2] = color[2];
  data[index * 4 + 3] = opacity * 255;
}

export function createSolidImage(color: Rgb, opacity: number): RgbaImage {
  const image = createImage(1);
  setPixel(image, 0, color, opacity);
  return image;
}

/** Interpolates a square grid bilinearly, and extends its edge values outward. */
export function sampleClamped(
  values: Float32Array,
  size: number,
  column: number,
  row: number,
): number {
  const x = clamp(column, 0, size - 1);
  const y = clamp(row, 0, size - 1);
  const left = Math.min(size - 2, x | 0);
  const top = Math.min(size - 2, y | 0);
  const index = top * size + left;
  const north = lerp(values[index]!, values[index + 1]!, x - left);
  const south = lerp(values[index + size]!, values[index + size + 1]!, x - left);
  return lerp(north, south, y - top);
}

export function getAncestor({ z, x, y }: TileAddress, ancestorZoom: number): TileAddress {
  return { z: ancestorZoom, x: x >> (z - ancestorZoom), y: y >> (z - ancestorZoom) };
}

/** Lists the tiles that cover `address` at a deeper zoom, row by row from the north-west. */
export function listDescendants({ z, x, y }: TileAddress, descendantZoom: number): TileAddress[] {
  const scale = 2 ** (descendantZoom - z);
  return Array.from({ length: scale * scale }, (_, index) => ({
    z: descendantZoom,
    x: x * scale + (index % scale),
    y: y * scale + Math.floor(index / scale),
  }));
}

/** Interpolates the part of an ancestor's grid that covers `address` to `size` × `size` values. */
export function magnifyGrid(
  ancestorValues: Float32Array,
  ancestorZoom: number,
  address: TileAddress,
  size: number,
): Float32Array {
  const ancestorSize = Math.sqrt(ancestorValues.length);
  const scale = 2 ** (address.z - ancestorZoom);
  const step = ancestorSize / scale / size;
  const left = ((address.x % scale) * size + 0.5) * step - 0.5;
  const top = ((address.y % scale) * size + 0.5) * step - 0.5;

  const values = new Float32Array(size * size);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const x = left + column * step;
      values[row * size + column] = sampleClamped(
        ancestorValues,
        ancestorSize,
        x,
        top + row * step,
      );
    }
  }
  return values;
}
