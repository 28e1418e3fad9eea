import { HORIZON_STEP_DEG, type AngularBounds } from "../types";

/** Two pixels a point when 34° span a screen of 390 points. */
export const PIXELS_PER_DEGREE = 24;

// An image has at most 364 × 484 pixels: even uncompressed, its base64 form is under 1 MB.
const SECTOR_WIDTH_DEG = 15;
const MAX_IMAGE_HEIGHT_DEG = 20;
/** Hides the seam where the positions of two images are rounded differently on screen. */
const OVERLAP_DEG = 2 / PIXELS_PER_DEGREE;

/** The lower edge of the shaded panorama. */
export const MIN_IMAGE_ALTITUDE_DEG = -50;
const SKYLINE_MARGIN_DEG = 0.5;

/** Divides each sector into images, from its skyline down to `MIN_IMAGE_ALTITUDE_DEG`. */
export function listImageBounds(horizonAltitudesDeg: number[]): AngularBounds[] {
  const imageBounds: AngularBounds[] = [];
  for (let azimuthDeg = 0; azimuthDeg < 360; azimuthDeg += SECTOR_WIDTH_DEG) {
    const sectorAltitudesDeg = horizonAltitudesDeg.slice(
      Math.round(azimuthDeg / HORIZON_STEP_DEG),
      Math.round((azimuthDeg + SECTOR_WIDTH_DEG) / HORIZON_STEP_DEG) + 1,
    );
    let topDeg = Math.ceil(Math.max(...sectorAltitudesDeg) + SKYLINE_MARGIN_DEG);
    for (; topDeg > MIN_IMAGE_ALTITUDE_DEG; topDeg -= MAX_IMAGE_HEIGHT_DEG) {
      imageBounds.push({
        startAzimuthDeg: azimuthDeg - OVERLAP_DEG,
        endAzimuthDeg: azimuthDeg + SECTOR_WIDTH_DEG + OVERLAP_DEG,
        minAltitudeDeg:
          Math.max(MIN_IMAGE_ALTITUDE_DEG, topDeg - MAX_IMAGE_HEIGHT_DEG) - OVERLAP_DEG,
        maxAltitudeDeg: topDeg + OVERLAP_DEG,
      });
    }
  }
  return imageBounds;
}

/** Divides an image into those that cover it at `magnification`, each of about the same size in pixels. */
export function subdivideBounds(bounds: AngularBounds, magnification: number): AngularBounds[] {
  const leftDeg = bounds.startAzimuthDeg + OVERLAP_DEG;
  const topDeg = bounds.maxAltitudeDeg - OVERLAP_DEG;
  const widthDeg = SECTOR_WIDTH_DEG / magnification;
  const heightDeg = (topDeg - bounds.minAltitudeDeg - OVERLAP_DEG) / magnification;
  const overlapDeg = OVERLAP_DEG / magnification;
  return Array.from({ length: magnification ** 2 }, (_, index) => {
    const column = index % magnification;
    const row = Math.floor(index / magnification);
    return {
      startAzimuthDeg: leftDeg + column * widthDeg - overlapDeg,
      endAzimuthDeg: leftDeg + (column + 1) * widthDeg + overlapDeg,
      minAltitudeDeg: topDeg - (row + 1) * heightDeg - overlapDeg,
      maxAltitudeDeg: topDeg - row * heightDeg + overlapDeg,
    };
  });
}
