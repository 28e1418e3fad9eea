import { normalizeSignedAngle, toRadians } from "../geo";
import {
  convertLevelToScreen,
  projectToLevel,
  type Direction,
  type Lens,
  type Point,
  type Size,
} from "./camera";
import {
  chooseLabelSide,
  getLabelHeightPx,
  getRowY,
  MIN_LEADER_PX,
  type LabelSide,
  type RowEntry,
  type RowLimits,
} from "./labelRow";
import { LABEL_SLANT_DEG, MAX_LABEL_COUNT, MIN_SPACING_SCALE } from "./labelSelection";
import type { Pose } from "./pose";

export interface Label extends Direction {
  id: string;
  lengthPx: number;
}

/** The parts of the screen that controls cover. */
export interface ControlInsets {
  top: number;
  bottom: number;
  /** A block at the right edge, directly above the bottom inset. */
  corner?: Size;
}

export interface LabelViewport {
  lens: Lens;
  insets: ControlInsets;
  thicknessPx: number;
}

/** Points are in screen coordinates. */
export interface LabelPlacement {
  summit: Point;
  /** The centre of the label's rounded end, where the leader line ends. */
  root: Point;
  isSummitInView: boolean;
  /** A hidden label keeps its placement, so that it can fade out in position. */
  isVisible: boolean;
}

export interface LabelLayout {
  /** By label id. */
  placements: Record<string, LabelPlacement>;
  /** Text starts at the root when above the summits, and ends there when below. */
  side: LabelSide;
  /** The clockwise rotation of the text on the screen. */
  rotationDeg: number;
  /** The visible label nearest the centre line. */
  focusedId: string | null;
}

interface LayoutEntry extends RowEntry {
  label: Label;
  screenSummit: Point;
}

export const EMPTY_LABEL_LAYOUT: LabelLayout = {
  placements: {},
  side: "above",
  rotationDeg: -LABEL_SLANT_DEG,
  focusedId: null,
};

/** A label appears this far inside a limit and disappears at it, so that jitter cannot toggle it. */
const HYSTERESIS_PX = 6;
const MAX_BEARING_DEG = 75;
const ROUNDING_TOLERANCE_PX = 0.01;

/** Returns the distance from a screen point to the nearest control; negative under one. */
function getClearancePx({ x, y }: Point, { lens, insets }: LabelViewport): number {
  "worklet";
  const { top, bottom, corner } = insets;
  const toRightPx = lens.width - x;
  const toBottomPx = lens.height - bottom - y;
  const toCornerPx = corner
    ? Math.max(toRightPx - corner.width, toBottomPx - corner.height)
    : Infinity;
  return Math.min(y - top, toBottomPx, toCornerPx);
}

/** Returns the extent of the unobstructed area along the world's vertical through the centre. */
function getRowLimits(rollDeg: number, { lens, insets }: LabelViewport): RowLimits {
  "worklet";
  const cosRoll = Math.cos(toRadians(rollDeg));
  const toSideEdgePx = lens.width / 2 / Math.abs(Math.sin(toRadians(rollDeg)));
  const toTopEdgePx = (lens.height / 2 - insets.top) / Math.abs(cosRoll);
  const toBottomEdgePx = (lens.height / 2 - insets.bottom) / Math.abs(cosRoll);
  return {
    top: HYSTERESIS_PX - Math.min(toSideEdgePx, cosRoll > 0 ? toTopEdgePx : toBottomEdgePx),
    bottom: Math.min(toSideEdgePx, cosRoll > 0 ? toBottomEdgePx : toTopEdgePx) - HYSTERESIS_PX,
  };
}

function applyHysteresis(clearancePx: number, wasInside: boolean | undefined): boolean {
  "worklet";
  return clearancePx + ROUNDING_TOLERANCE_PX >= (wasInside ? 0 : HYSTERESIS_PX);
}

function projectLabels(
  labels: Label[],
  pose: Pose,
  viewport: LabelViewport,
  previous: LabelLayout,
): LayoutEntry[] {
  "worklet";
  const entries: LayoutEntry[] = [];
  for (const label of labels) {
    const bearingDeg = normalizeSignedAngle(label.azimuthDeg - pose.azimuthDeg);
    if (Math.abs(bearingDeg) > MAX_BEARING_DEG) continue;
    const summit = projectToLevel(label, pose, viewport.lens);
    if (!summit) continue;

    const screenSummit = convertLevelToScreen(summit, pose.rollDeg, viewport.lens);
    const toSideEdgePx = Math.min(screenSummit.x, viewport.lens.width - screenSummit.x);
    const clearancePx = Math.min(toSideEdgePx, getClearancePx(screenSummit, viewport));
    entries.push({
      label,
      summit,
      screenSummit,
      heightPx: getLabelHeightPx(label.lengthPx, viewport.thicknessPx),
      outsidePx: Math.max(0, -clearancePx),
      isInView: applyHysteresis(clearancePx, previous.placements[label.id]?.isSummitInView),
    });
  }
  return entries;
}

/** Returns the level x at which the meridian of `azimuthDeg` crosses the row. */
function getRootX(azimuthDeg: number, rowY: number, pose: Pose, lens: Lens): number {
  "worklet";
  const bearingRad = toRadians(normalizeSignedAngle(azimuthDeg - pose.azimuthDeg));
  if (lens.projection === "equirectangular") return lens.focalPx * bearingRad;

  const pitchRad = toRadians(pose.pitchDeg);
  const scalePx = lens.focalPx * Math.cos(pitchRad) + rowY * Math.sin(pitchRad);
  return Math.max(scalePx, lens.focalPx * MIN_SPACING_SCALE) * Math.tan(bearingRad);
}

/** Returns the centre of the rounded end opposite `root`. */
export function getLabelTip(
  root: Point,
  axisLengthPx: number,
  { side, rotationDeg }: LabelLayout,
): Point {
  "worklet";
  const signedLengthPx = side === "above" ? axisLengthPx : -axisLengthPx;
  return {
    x: root.x + signedLengthPx * Math.cos(toRadians(rotationDeg)),
    y: root.y + signedLengthPx * Math.sin(toRadians(rotationDeg)),
  };
}

function findFocusedId(visibleEntries: LayoutEntry[], previousId: string | null): string | null {
  "worklet";
  let focusedId: string | null = null;
  let minOffsetPx = Infinity;
  for (const { label, summit } of visibleEntries) {
    const offsetPx = Math.abs(summit.x) - (label.id === previousId ? HYSTERESIS_PX : 0);
    if (offsetPx >= minOffsetPx) continue;
    minOffsetPx = offsetPx;
    focusedId = label.id;
  }
  return focusedId;
}

/**
 * Places the labels of `selectLabelledPeaks`, in its order, for one pose. `previous` is the result
 * for the preceding pose, or `EMPTY_LABEL_LAYOUT`.
 */
export function layOutLabels(
  labels: Label[],
  pose: Pose,
  viewport: LabelViewport,
  previous: LabelLayout,
): LabelLayout {
  "worklet";
  const { lens, thicknessPx } = viewport;
  const entries = projectLabels(labels, pose, viewport, previous);
  const limits = getRowLimits(pose.rollDeg, viewport);
  const side = chooseLabelSide(entries, limits, previous.side);
  const rowY = getRowY(entries, limits, side);
  const rotationDeg = -LABEL_SLANT_DEG - pose.rollDeg;
  const layout: LabelLayout = { placements: {}, side, rotationDeg, focusedId: null };

  const visibleEntries: LayoutEntry[] = [];
  for (const entry of entries) {
    const { label, summit, screenSummit, isInView, outsidePx } = entry;
    if (outsidePx > label.lengthPx) continue;

    const rootX = getRootX(label.azimuthDeg, rowY, pose, lens);
    const root = convertLevelToScreen({ x: rootX, y: rowY }, pose.rollDeg, lens);
    const tip = getLabelTip(root, label.lengthPx - thicknessPx, layout);
    const leaderPx = side === "above" ? summit.y - rowY : rowY - summit.y;
    // A label may cross a side edge, so that it stays for as long as its summit is in view.
    const clearancePx = Math.min(
      getClearancePx(root, viewport) - thicknessPx / 2,
      getClearancePx(tip, viewport) - thicknessPx / 2,
      leaderPx - MIN_LEADER_PX + HYSTERESIS_PX,
    );
    const isVisible =
      isInView &&
      visibleEntries.length < MAX_LABEL_COUNT &&
      applyHysteresis(clearancePx, previous.placements[label.id]?.isVisible);
    if (isVisible) visibleEntries.push(entry);
    layout.placements[label.id] = {
      summit: screenSummit,
      root,
      isSummitInView: isInView,
      isVisible,
    };
  }
  layout.focusedId = findFocusedId(visibleEntries, previous.focusedId);
  return layout;
}
