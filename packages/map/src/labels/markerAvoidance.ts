import type { ScreenPoint, ScreenRect } from "../mapProtocol";
import { containsPoint, expandRect } from "../view/screenRect";
import type { Label } from "./label";

/** Matches `.marker.waypoint` in page.css, the largest marker. */
const MARKER_RADIUS = 14;
const MARKER_GAP = 1;
/** Further away, a name no longer reads as belonging to its place. */
const MAX_TEXT_OFFSET = 28;

/** A peak's symbol is below its text, and a hut's is above. */
function getTextRect({ style }: Label, rect: ScreenRect, symbolHeight: number): ScreenRect {
  const y = style === "hut" ? rect.y + symbolHeight : rect.y;
  return { ...rect, y, height: rect.height - symbolHeight };
}

/** Text moves away from its symbol, and never off its line. */
function canMoveText({ style, baseline }: Label, offsetY: number): boolean {
  if (baseline || Math.abs(offsetY) > MAX_TEXT_OFFSET) return false;
  return style !== (offsetY < 0 ? "hut" : "peak");
}

/** Returns the smallest vertical offset that moves a label's text clear of every marker, if any. */
export function findTextOffsetY(
  label: Label,
  rect: ScreenRect,
  symbolHeight: number,
  markerPoints: ScreenPoint[],
): number | undefined {
  const area = expandRect(getTextRect(label, rect, symbolHeight), MARKER_RADIUS);
  const listCoveringMarkers = (offsetY: number) =>
    markerPoints.filter(({ x, y }) => containsPoint(area, { x, y: y - offsetY }));

  const markers = listCoveringMarkers(0);
  if (markers.length === 0) return 0;
  return markers
    .flatMap(({ y }) => [y - area.y - area.height - MARKER_GAP, y - area.y + MARKER_GAP])
    .filter((offsetY) => canMoveText(label, offsetY))
    .sort((first, second) => Math.abs(first) - Math.abs(second))
    .find((offsetY) => listCoveringMarkers(offsetY).length === 0);
}
