import { CHANNEL_COUNT, type RgbImage } from "./downscale";

/** Rotates `image` clockwise by `rotationDeg`, a multiple of 90° from 0° to 270°. */
export function rotateImage(image: RgbImage, rotationDeg: number): RgbImage {
  if (rotationDeg === 0) return image;

  const { width, height } = image;
  const data = new Float32Array(image.data.length);
  let target = 0;
  for (let column = 0; column < width; column++) {
    for (let row = height - 1; row >= 0; row--) {
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        data[target++] = image.data[(row * width + column) * CHANNEL_COUNT + channel]!;
      }
    }
  }
  return rotateImage({ width: height, height: width, data }, rotationDeg - 90);
}
