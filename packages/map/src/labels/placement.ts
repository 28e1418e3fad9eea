import { clamp } from "@toposcope/shared/math";

import type { ScreenPoint, ScreenRect } from "../mapProtocol";
import type { ProjectedPoint } from "../view/projection";
import { containsPoint, containsRect, expandRect, intersectsRect } from "../view/screenRect";
import type { Label, LabelMetrics } from "./label";
import { findTextOffsetY } from "./markerAvoidance";
import type { Scene } from "./scene";

export interface LabelPose extends ProjectedPoint {
  scale: number;
  angleRad: number;
}

interface PosedLabel {
  label: Label;
  pose: LabelPose;
}

export interface PlacedLabel extends PosedLabel {
  rect: ScreenRect;
  /** Moves the text clear of a marker. The symbol stays at the anchor. */
  textOffsetY: number;
  /** For a peak, the number of unlabelled summits around it. */
  hiddenSummitCount: number;
}

export interface PlacementOptions {
  scene: Scene;
  /** Labels lie wholly inside this rectangle. */
  frame: ScreenRect;
  coveredRects: ScreenRect[];
  /** The centres of the markers. */
  markerPoints: ScreenPoint[];
  measureLabel: (label: Label) => LabelMetrics;
  /** Labels that already show need less room, so that they do not flicker as the map moves. */
  visibleKeys: ReadonlySet<string>;
}

const GAP = 14;
const VISIBLE_LABEL_GAP = 8;
const CONTROL_GAP = 4;
const MIN_REPEAT_DISTANCE = 260;
const MIN_SCALE = 0.84;

/** Priority lost with each doubling of the distance beyond the map's centre. */
const DEPTH_PENALTY = 0.25;

function getMaxRelativeDepth({ style, baseline }: Label): number {
  if (baseline) return 1.25;
  return style === "peak" || style === "town" ? 4 : 1.7;
}

export function getLabelPose({ anchor, baseline }: Label, scene: Scene): LabelPose | null {
  const point = scene.projectPoint(anchor);
  if (!point) return null;

  const scale = clamp(point.relativeDepth ** -0.25, MIN_SCALE, 1);
  const [start, end] = baseline?.map(scene.projectPoint) ?? [];
  const angleRad = start && end ? Math.atan((end.y - start.y) / (end.x - start.x)) : 0;
  return { ...point, scale, angleRad };
}

function getLabelRect({ x, y, scale, angleRad }: LabelPose, metrics: LabelMetrics): ScreenRect {
  const cos = Math.cos(angleRad) * scale;
  const sin = Math.abs(Math.sin(angleRad)) * scale;
  const width = metrics.width * cos + metrics.height * sin;
  const height = metrics.width * sin + metrics.height * cos;
  const centerY = y + (metrics.height / 2 - metrics.anchorY) * cos;
  return { x: x - width / 2, y: centerY - height / 2, width, height };
}

/** Returns null when a marker covers the text wherever it moves. The selection always shows. */
function layOutLabel({ label, pose }: PosedLabel, options: PlacementOptions) {
  const metrics = options.measureLabel(label);
  const rect = getLabelRect(pose, metrics);
  const symbolHeight = metrics.symbolHeight * pose.scale;
  const textOffsetY = findTextOffsetY(label, rect, symbolHeight, options.markerPoints);
  if (textOffsetY === undefined) return label.isSelected ? { rect, textOffsetY: 0 } : null;

  const y = rect.y + Math.min(0, textOffsetY);
  return { rect: { ...rect, y, height: rect.height + Math.abs(textOffsetY) }, textOffsetY };
}

function getDistance(first: ScreenPoint, second: ScreenPoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the labels whose anchors are in view, in the order in which they claim space. */
function rankLabels(labels: Label[], { scene, frame }: PlacementOptions): PosedLabel[] {
  const getRank = ({ label, pose }: PosedLabel) =>
    label.priority - DEPTH_PENALTY * Math.log2(Math.max(1, pose.relativeDepth));

  return labels
    .flatMap((label) => {
      const pose = getLabelPose(label, scene);
      if (!pose || pose.relativeDepth > getMaxRelativeDepth(label)) return [];
      return containsPoint(frame, pose) ? { label, pose } : [];
    })
    .sort((first, second) => getRank(second) - getRank(first));
}

function isRepeated({ label, pose }: PosedLabel, placedLabels: PlacedLabel[]): boolean {
  return placedLabels.some(
    (placed) =>
      placed.label.text === label.text && getDistance(placed.pose, pose) < MIN_REPEAT_DISTANCE,
  );
}

/** Adds every summit in view that has no label to the nearest peak that has one. */
function countHiddenSummits(candidates: PosedLabel[], placedLabels: PlacedLabel[]): void {
  const peaks = placedLabels.filter(({ label }) => label.style === "peak");
  if (peaks.length === 0) return;

  for (const { label, pose } of candidates) {
    if (!label.summitCount) continue;
    const nearest = peaks.reduce((best, peak) =>
      getDistance(peak.pose, pose) < getDistance(best.pose, pose) ? peak : best,
    );
    nearest.hiddenSummitCount += label.summitCount - (nearest.label === label ? 1 : 0);
  }
}

/** Chooses the labels to show: whole, in sight, clear of controls, markers and each other. */
export function placeLabels(labels: Label[], options: PlacementOptions): PlacedLabel[] {
  const { scene, frame, visibleKeys } = options;
  const coveredRects = options.coveredRects.map((rect) => expandRect(rect, CONTROL_GAP));
  const candidates = rankLabels(labels, options);
  const placedLabels: PlacedLabel[] = [];

  for (const candidate of candidates) {
    const { label, pose } = candidate;
    const layout = layOutLabel(candidate, options);
    if (!layout) continue;
    const { rect } = layout;
    const clearRect = expandRect(rect, visibleKeys.has(label.key) ? VISIBLE_LABEL_GAP : GAP);

    if (!containsRect(frame, rect)) continue;
    if (coveredRects.some((coveredRect) => intersectsRect(coveredRect, rect))) continue;
    if (placedLabels.some((placed) => intersectsRect(placed.rect, clearRect))) continue;
    if (label.baseline && isRepeated(candidate, placedLabels)) continue;
    if (!label.isSelected && scene.isBehindTerrain(label.anchor)) continue;
    placedLabels.push({ label, pose, ...layout, hiddenSummitCount: 0 });
  }

  countHiddenSummits(candidates, placedLabels);
  return placedLabels;
}
