import { projectToScreen, type Lens, type Pose } from "@toposcope/shared/finder";
import { toRadians } from "@toposcope/shared/geo";
import type { AngularBounds } from "@toposcope/shared/panorama";

export interface DecodedImage {
  bounds: AngularBounds;
  element: HTMLImageElement;
}

/** An image is drawn as a grid of cells, each small enough for an affine transform. */
const CELLS_PER_SIDE = 8;
/** Hides the seams between cells. */
const CELL_OVERLAP = 1.06;

function drawSky(context: CanvasRenderingContext2D, pose: Pose, lens: Lens): void {
  const horizonY = lens.focalPx * Math.tan(toRadians(pose.pitchDeg));
  const gradient = context.createLinearGradient(0, horizonY - lens.focalPx * 0.8, 0, horizonY);
  gradient.addColorStop(0, "#2f6cc4");
  gradient.addColorStop(0.65, "#84b1e4");
  gradient.addColorStop(1, "#dde9f5");

  const radius = Math.hypot(lens.width, lens.height) / 2;
  context.resetTransform();
  context.translate(lens.width / 2, lens.height / 2);
  context.rotate(-toRadians(pose.rollDeg));
  context.fillStyle = gradient;
  context.fillRect(-radius, -radius, 2 * radius, 2 * radius);
}

function drawTerrain(
  context: CanvasRenderingContext2D,
  { bounds, element }: DecodedImage,
  pose: Pose,
  lens: Lens,
): void {
  const cellWidth = element.width / CELLS_PER_SIDE;
  const cellHeight = element.height / CELLS_PER_SIDE;
  const cellWidthDeg = (bounds.endAzimuthDeg - bounds.startAzimuthDeg) / CELLS_PER_SIDE;
  const cellHeightDeg = (bounds.maxAltitudeDeg - bounds.minAltitudeDeg) / CELLS_PER_SIDE;

  function projectCorner(column: number, row: number) {
    const azimuthDeg = bounds.startAzimuthDeg + column * cellWidthDeg;
    return projectToScreen(
      { azimuthDeg, altitudeDeg: bounds.maxAltitudeDeg - row * cellHeightDeg },
      pose,
      lens,
    );
  }

  for (let row = 0; row < CELLS_PER_SIDE; row++) {
    for (let column = 0; column < CELLS_PER_SIDE; column++) {
      const origin = projectCorner(column, row);
      const right = projectCorner(column + 1, row);
      const below = projectCorner(column, row + 1);
      if (!origin || !right || !below) continue;

      const { x, y } = origin;
      context.setTransform(right.x - x, right.y - y, below.x - x, below.y - y, x, y);
      context.scale(CELL_OVERLAP, CELL_OVERLAP);
      context.drawImage(
        element,
        column * cellWidth,
        row * cellHeight,
        cellWidth * CELL_OVERLAP,
        cellHeight * CELL_OVERLAP,
        0,
        0,
        1,
        1,
      );
    }
  }
}

/** Draws the equirectangular panorama images as a perspective camera sees them. */
export function drawCameraFrame(
  context: CanvasRenderingContext2D,
  images: DecodedImage[],
  pose: Pose,
  lens: Lens,
): void {
  drawSky(context, pose, lens);
  for (const image of images) drawTerrain(context, image, pose, lens);
}

export function drawFog(context: CanvasRenderingContext2D, lens: Lens): void {
  context.resetTransform();
  context.fillStyle = "#aab3bd";
  context.fillRect(0, 0, lens.width, lens.height);
}
