import { clamp, lerp, smoothstep } from "../../math/interpolation";
import type { RgbaImage } from "../../terrain";
import { createRay } from "../ray";
import type { Scene } from "../scene";
import type { AngularBounds } from "../types";
import { createColor, type Color } from "./color";
import { createColumnCaster, type DepthColumn, type Silhouette } from "./depthColumn";
import { PIXELS_PER_DEGREE } from "./imageLayout";
import { applyHaze, createColumnView, shadeTerrain, type ColumnView } from "./shader";

const OUTLINE_COLOR = 0x1c2a3d;
const OUTLINE_OPACITY = 0.62;
const OUTLINE_WIDTH_PX = 1.4;
/** Terrain fades out from this fraction of the distance at which the data ends. */
const FADE_START = 0.85;

/** Draws the shaded terrain within `bounds`. The sky stays transparent. */
export function renderImage(scene: Scene, bounds: AngularBounds, magnification = 1): RgbaImage {
  const pxPerDeg = PIXELS_PER_DEGREE * magnification;
  const width = Math.round((bounds.endAzimuthDeg - bounds.startAzimuthDeg) * pxPerDeg);
  const height = Math.round((bounds.maxAltitudeDeg - bounds.minAltitudeDeg) * pxPerDeg);
  const image = { width, height, data: new Uint8ClampedArray(width * height * 4) };
  if (Number.isNaN(scene.eyeElevationM)) return image;

  const castColumn = createColumnCaster(scene, bounds.maxAltitudeDeg, height, pxPerDeg);
  for (let x = 0; x < width; x++) {
    const azimuthDeg = bounds.startAzimuthDeg + (x + 0.5) / pxPerDeg;
    const ray = createRay(scene.viewpoint, azimuthDeg);
    const view = createColumnView(scene, ray, azimuthDeg);
    const column = castColumn(view);
    drawSurface(image, x, view, column);
    // From far to near, so that a nearer edge covers a farther one in the same pixel.
    for (const silhouette of column.silhouettes.reverse()) {
      const opacity = getOpacity(column, silhouette.distanceM);
      antialiasEdge(image, x, view, silhouette, opacity);
      drawOutline(image, x, silhouette, opacity);
    }
  }
  return image;
}

function getOpacity({ endDistanceM }: DepthColumn, distanceM: number): number {
  return smoothstep(endDistanceM, FADE_START * endDistanceM, distanceM);
}

function drawSurface(image: RgbaImage, x: number, view: ColumnView, column: DepthColumn): void {
  const color = createColor(0);
  for (let y = 0; y < image.height; y++) {
    const distanceM = column.distancesM[y]!;
    if (distanceM === 0) continue;
    shadeTerrain(color, view, distanceM);
    compositePixel(image, x, y, color, getOpacity(column, distanceM));
  }
}

/** Mixes foreground and background by their coverage in the pixel that a silhouette crosses. */
function antialiasEdge(
  image: RgbaImage,
  x: number,
  view: ColumnView,
  silhouette: Silhouette,
  opacity: number,
): void {
  const row = Math.floor(silhouette.y);
  if (row < 0 || row >= image.height) return;

  const coverage = row + 1 - silhouette.y;
  const isForegroundDrawn = coverage >= 0.5;
  if (isForegroundDrawn && silhouette.backgroundDistanceM === Infinity) {
    image.data[(row * image.width + x) * 4 + 3]! *= coverage;
    return;
  }
  const color = createColor(0);
  shadeTerrain(
    color,
    view,
    isForegroundDrawn ? silhouette.backgroundDistanceM : silhouette.distanceM,
  );
  compositePixel(image, x, row, color, opacity * Math.min(coverage, 1 - coverage));
}

/** The more terrain a silhouette hides, the darker its outline. */
function drawOutline(image: RgbaImage, x: number, silhouette: Silhouette, opacity: number): void {
  const { y: topY, distanceM, backgroundDistanceM, clearanceM } = silhouette;
  const salience =
    smoothstep(0.01, 0.25, 1 - distanceM / backgroundDistanceM) * smoothstep(2, 25, clearanceM);
  const color = createColor(OUTLINE_COLOR);
  applyHaze(color, distanceM);

  const bottomY = topY + OUTLINE_WIDTH_PX;
  for (let y = Math.max(0, Math.floor(topY)); y < Math.min(image.height, bottomY); y++) {
    const coverage = clamp(bottomY, y, y + 1) - clamp(topY, y, y + 1);
    compositePixel(image, x, y, color, OUTLINE_OPACITY * opacity * salience * coverage);
  }
}

/** Composites `color` over a pixel, in straight alpha. */
function compositePixel(
  { data, width }: RgbaImage,
  x: number,
  y: number,
  color: Color,
  opacity: number,
): void {
  if (opacity === 0) return;
  const index = (y * width + x) * 4;
  const alpha = lerp(data[index + 3]! / 255, 1, opacity);
  const fraction = opacity / alpha;
  data[index] = lerp(data[index]!, color.red, fraction);
  data[index + 1] = lerp(data[index + 1]!, color.green, fraction);
  data[index + 2] = lerp(data[index + 2]!, color.blue, fraction);
  data[index + 3] = alpha * 255;
}
