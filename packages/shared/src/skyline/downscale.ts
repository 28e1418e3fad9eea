import type { RgbaImage } from "../terrain";

export const CHANNEL_COUNT = 3;

/** Rows of red, green and blue from 0 to 255. Fractions keep the contrast of a ridge in haze. */
export interface RgbImage {
  width: number;
  height: number;
  data: Float32Array;
}

/** Box-filters `image` so that its longer side is at most `maxSidePx`. */
export function downscaleImage(image: RgbaImage, maxSidePx: number): RgbImage {
  const scale = Math.max(1, Math.max(image.width, image.height) / maxSidePx);
  const width = Math.max(1, Math.round(image.width / scale));
  const height = Math.max(1, Math.round(image.height / scale));
  const columnBounds = listBoxBounds(image.width, width);
  const rowBounds = listBoxBounds(image.height, height);
  const source = image.data;
  const data = new Float32Array(width * height * CHANNEL_COUNT);

  let target = 0;
  for (let row = 0; row < height; row++) {
    const top = rowBounds[row]!;
    const bottom = rowBounds[row + 1]!;
    for (let column = 0; column < width; column++) {
      const left = columnBounds[column]!;
      const right = columnBounds[column + 1]!;
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) {
          const offset = (y * image.width + x) * 4;
          red += source[offset]!;
          green += source[offset + 1]!;
          blue += source[offset + 2]!;
        }
      }
      const pixelCount = (bottom - top) * (right - left);
      data[target++] = red / pixelCount;
      data[target++] = green / pixelCount;
      data[target++] = blue / pixelCount;
    }
  }
  return { width, height, data };
}

function listBoxBounds(sourceSizePx: number, boxCount: number): Int32Array {
  return Int32Array.from({ length: boxCount + 1 }, (_, index) =>
    Math.round((index * sourceSizePx) / boxCount),
  );
}
