import { normalizeAzimuth, normalizeSignedAngle, toRadians } from "../geo";
import type { VisiblePeak } from "../panorama";

/** The angle of every label above the horizon. */
export const LABEL_SLANT_DEG = 74;
export const MAX_LABEL_COUNT = 30;
/**
 * Meridians converge when the camera pitches. Labels follow them down to this fraction of their
 * spacing at zero pitch; beyond it their leader lines lean instead.
 */
export const MIN_SPACING_SCALE = 0.95;

const LABEL_GAP_PX = 2;
/** The importance that a peak gains at a tenth of the distance. */
const NEARNESS_WEIGHT = 0.12;

/** A mountain that fills the view outranks a more important one that is a speck beside it. */
function getPriority({ importance, distanceM }: VisiblePeak): number {
  return importance - NEARNESS_WEIGHT * Math.log10(distanceM);
}

/** The tie-breakers make the order independent of the input order. */
function compareByPriority(a: VisiblePeak, b: VisiblePeak): number {
  return getPriority(b) - getPriority(a) || b.elevationM - a.elevationM || (a.id < b.id ? -1 : 1);
}

/** Returns the least distance between the axes of two labels whose azimuths differ by `angleDeg`. */
function getAxisDistancePx(angleDeg: number, focalPx: number): number {
  return toRadians(angleDeg) * focalPx * MIN_SPACING_SCALE * Math.sin(toRadians(LABEL_SLANT_DEG));
}

/**
 * Returns the peaks that get a label, most important first. Labels are parallel and start on one
 * line, so overlap depends only on azimuth. The selection therefore holds for every pose, and
 * moving the phone cannot make labels displace each other.
 */
export function selectLabelledPeaks(
  peaks: VisiblePeak[],
  focalPx: number,
  thicknessPx: number,
): VisiblePeak[] {
  const spacingDeg = (thicknessPx + LABEL_GAP_PX) / getAxisDistancePx(1, focalPx);
  const selectedPeaks: VisiblePeak[] = [];
  for (const peak of [...peaks].sort(compareByPriority)) {
    const isOverlapping = selectedPeaks.some(
      (other) => Math.abs(normalizeSignedAngle(peak.azimuthDeg - other.azimuthDeg)) < spacingDeg,
    );
    if (!isOverlapping) selectedPeaks.push(peak);
  }
  return selectedPeaks;
}

/** Returns the distances from the axis of the label of `peak` to those of its two neighbours. */
export function getNeighborDistancesPx(
  peak: VisiblePeak,
  labelledPeaks: VisiblePeak[],
  focalPx: number,
): { left: number; right: number } {
  const clockwiseAnglesDeg = labelledPeaks
    .filter((other) => other !== peak)
    .map((other) => normalizeAzimuth(other.azimuthDeg - peak.azimuthDeg));
  return {
    left: getAxisDistancePx(360 - Math.max(...clockwiseAnglesDeg), focalPx),
    right: getAxisDistancePx(Math.min(...clockwiseAnglesDeg), focalPx),
  };
}
