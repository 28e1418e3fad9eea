import { toRadians } from "../geo";
import type { Point } from "./camera";
import { LABEL_SLANT_DEG } from "./labelSelection";

// All coordinates in this file are level coordinates.

export type LabelSide = "above" | "below";

export interface RowEntry {
  summit: Point;
  /** The vertical extent of the label from its root. */
  heightPx: number;
  /** The distance from the summit to the unobstructed area; 0 inside it. */
  outsidePx: number;
  isInView: boolean;
}

/** The y range that labels may occupy. */
export interface RowLimits {
  top: number;
  bottom: number;
}

/** Measured to the label's root, which is the centre of its rounded end. */
export const MIN_LEADER_PX = 14;
const LEADER_PX = 52;
const SIDE_HYSTERESIS_PX = 16;
/** The rate at which a summit that leaves the view releases the row, which keeps it continuous. */
const RELEASE_SLOPE = 1.5;
const MAX_LABEL_LENGTH_PX = 220;

const SIN_SLANT = Math.sin(toRadians(LABEL_SLANT_DEG));

export function getLabelHeightPx(lengthPx: number, thicknessPx: number): number {
  "worklet";
  return (lengthPx - thicknessPx) * SIN_SLANT + thicknessPx / 2;
}

/** Returns the greatest length that fits on one side of a summit anywhere in `areaHeightPx`. */
export function getMaxLabelLengthPx(areaHeightPx: number, thicknessPx: number): number {
  const heightPx = (areaHeightPx - SIDE_HYSTERESIS_PX) / 2 - MIN_LEADER_PX;
  return Math.min(MAX_LABEL_LENGTH_PX, (heightPx - thicknessPx / 2) / SIN_SLANT + thicknessPx);
}

function countFittingLabels(
  entries: RowEntry[],
  limits: RowLimits,
  side: LabelSide,
  leaderPx: number,
): number {
  "worklet";
  return entries.filter(({ summit, heightPx, isInView }) => {
    const clearancePx = side === "above" ? summit.y - limits.top : limits.bottom - summit.y;
    return isInView && clearancePx >= heightPx + leaderPx;
  }).length;
}

/** Labels stand above the summits, unless more of them fit below. */
export function chooseLabelSide(
  entries: RowEntry[],
  limits: RowLimits,
  previousSide: LabelSide,
): LabelSide {
  "worklet";
  const abovePenaltyPx = previousSide === "above" ? 0 : SIDE_HYSTERESIS_PX;
  const belowPenaltyPx = SIDE_HYSTERESIS_PX - abovePenaltyPx;
  const aboveCount = countFittingLabels(entries, limits, "above", MIN_LEADER_PX + abovePenaltyPx);
  const belowCount = countFittingLabels(entries, limits, "below", MIN_LEADER_PX + belowPenaltyPx);
  return belowCount > aboveCount ? "below" : "above";
}

/** Returns the y of the label roots: clear of every summit as far as `limits` allows. */
export function getRowY(entries: RowEntry[], limits: RowLimits, side: LabelSide): number {
  "worklet";
  // Offsets are measured from the screen's centre toward `side`.
  const sign = side === "above" ? -1 : 1;
  const limitOffset = side === "above" ? -limits.top : limits.bottom;
  let preferredOffset = -Infinity;
  let maxOffset = Infinity;
  for (const { summit, heightPx, outsidePx } of entries) {
    const fittingOffset = limitOffset - heightPx;
    const overflowPx = Math.max(0, sign * summit.y + MIN_LEADER_PX - fittingOffset);
    const releasePx = (outsidePx + overflowPx) * RELEASE_SLOPE;
    preferredOffset = Math.max(preferredOffset, sign * summit.y + LEADER_PX - releasePx);
    maxOffset = Math.min(maxOffset, fittingOffset + releasePx);
  }
  return sign * Math.min(preferredOffset, maxOffset);
}
