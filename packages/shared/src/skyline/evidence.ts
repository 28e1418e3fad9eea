import { CHANNEL_COUNT, type RgbImage } from "./downscale";

/** Column-major maps. Row `y` is the boundary between the pixel rows `y − 1` and `y`. */
export interface Evidence {
  width: number;
  height: number;
  /** The colour difference across the boundary, in 8-bit levels. */
  contrasts: Float32Array;
  /**
   * The magnitude, up to 1, is high at a sharp edge beneath a smooth area. The sign is negative at
   * an inverted edge, which has more blue below than above: sunlit snow, or the top of a cloud.
   */
  edgeScores: Float32Array;
  /** The number of textured pixels above the boundary. Sky has few. */
  clutterCounts: Float32Array;
}

/** The contrast at which an edge beneath a smooth area scores 0.5. */
const HALF_SCORE_CONTRAST = 2.5;
const TEXTURE_WEIGHT = 3;
/** The weight of the newest row in the moving average of the texture. */
const TEXTURE_SMOOTHING = 0.2;
/** An edge's own blur reaches this far, and does not count as texture above it. */
const EDGE_RADIUS_PX = 3;
/** The contrast at which a pixel counts as half textured. */
const HALF_CLUTTER_CONTRAST = 12;
/** An edge counts only if the colour is still different this far below it. */
const MAX_CABLE_WIDTH_PX = 5;

/** Rows above `topRow` are known to be sky, and have no edges or clutter. */
export function computeEvidence(image: RgbImage, topRow = 0): Evidence {
  const { width, height, data } = image;
  const contrasts = new Float32Array(width * height);
  const edgeScores = new Float32Array(width * height);
  const clutterCounts = new Float32Array(width * height);
  const stride = width * CHANNEL_COUNT;
  const firstRow = topRow + 2;

  for (let column = 0; column < width; column++) {
    let texture = 0;
    let clutterCount = 0;
    for (let row = firstRow; row < height - 1; row++) {
      const index = column * height + row;
      const offset = row * stride + column * CHANNEL_COUNT;
      const red = getVerticalDifference(data, offset, stride);
      const green = getVerticalDifference(data, offset + 1, stride);
      const blue = getVerticalDifference(data, offset + 2, stride);
      const contrast = Math.sqrt((red * red + green * green + blue * blue) / CHANNEL_COUNT);
      contrasts[index] = contrast;
      if (row < firstRow + EDGE_RADIUS_PX) {
        texture = contrast;
        continue;
      }

      const contrastAbove = contrasts[index - EDGE_RADIUS_PX]!;
      texture += TEXTURE_SMOOTHING * (contrastAbove - texture);
      clutterCount += contrastAbove ** 2 / (contrastAbove ** 2 + HALF_CLUTTER_CONTRAST ** 2);
      const lowerOffset = offset + Math.min(MAX_CABLE_WIDTH_PX, height - 1 - row) * stride;
      const step = Math.min(contrast, getColorDistance(data, offset - 2 * stride, lowerOffset));
      const score = step / (step + HALF_SCORE_CONTRAST + TEXTURE_WEIGHT * texture);
      edgeScores[index] = blue > 0 ? score : -score;
      clutterCounts[index] = clutterCount;
    }
    clutterCounts[(column + 1) * height - 1] = clutterCount;
  }
  return { width, height, contrasts, edgeScores, clutterCounts };
}

function getColorDistance(data: Float32Array, offset: number, otherOffset: number): number {
  return (
    Math.abs(data[offset]! - data[otherOffset]!) +
    Math.abs(data[offset + 1]! - data[otherOffset + 1]!) +
    Math.abs(data[offset + 2]! - data[otherOffset + 2]!)
  );
}

/** Returns the weighted mean of two rows above `offset` minus that of two rows from `offset`. */
function getVerticalDifference(data: Float32Array, offset: number, stride: number): number {
  const inner = data[offset - stride]! - data[offset]!;
  const outer = data[offset - 2 * stride]! - data[offset + stride]!;
  return (2 * inner + outer) / 3;
}
