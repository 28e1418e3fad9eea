import { normalizeSignedAngle, toDegrees, toRadians } from "../geo";
import type { RidgeLine, RidgePoint } from "../panorama";
import { convertLevelToScreen, getPxPerDeg, projectToScreen, type Lens } from "./camera";
import type { Pose } from "./pose";

/** A rotation about the screen's centre, followed by a translation. */
export interface ScreenTransform {
  translateX: number;
  translateY: number;
  /** Clockwise. */
  rotationDeg: number;
}

/** The margin that is drawn around the screen, which limits how far a drawing can be moved. */
export const RIDGE_OVERSCAN_PX = 48;

const REST_TOLERANCE_PX = 12;
const FRAMES_PER_REDRAW = 8;
const SECTION_WIDTH_DEG = 5;
const MAX_PITCH_FOR_CULLING_DEG = 60;

/** A perspective lens bends a line of constant altitude, such as the sea's horizon. */
function subdivideSegments(points: RidgePoint[]): RidgePoint[] {
  return points.flatMap(([azimuthDeg, altitudeDeg], index) => {
    const [nextAzimuthDeg, nextAltitudeDeg] = points[index + 1] ?? [azimuthDeg, altitudeDeg];
    const count = Math.max(1, Math.ceil((nextAzimuthDeg - azimuthDeg) / SECTION_WIDTH_DEG));
    return Array.from({ length: count }, (_, step): RidgePoint => [
      azimuthDeg + ((nextAzimuthDeg - azimuthDeg) * step) / count,
      altitudeDeg + ((nextAltitudeDeg - altitudeDeg) * step) / count,
    ]);
  });
}

/** Splits ridges into short polylines, so that those out of view are skipped with one comparison. */
export function splitRidges(ridges: RidgeLine[]): RidgePoint[][] {
  const sections: RidgePoint[][] = [];
  for (const { points } of ridges) {
    let section: RidgePoint[] = [];
    for (const point of subdivideSegments(points)) {
      section.push(point);
      if (point[0] - section[0]![0] < SECTION_WIDTH_DEG) continue;
      sections.push(section);
      section = [point];
    }
    if (section.length > 1) sections.push(section);
  }
  return sections;
}

/** Returns an upper estimate of the difference in azimuth between the centre and the screen's edge. */
function getHalfSpanDeg({ pitchDeg, rollDeg }: Pose, lens: Lens): number {
  "worklet";
  const rollRad = toRadians(rollDeg);
  const widthPx =
    lens.width * Math.abs(Math.cos(rollRad)) + lens.height * Math.abs(Math.sin(rollRad));
  const pitchRad = toRadians(Math.min(Math.abs(pitchDeg), MAX_PITCH_FOR_CULLING_DEG));
  return toDegrees(widthPx / 2 / lens.focalPx) / (1 - Math.sin(pitchRad));
}

/** Returns SVG path data, in screen coordinates, for the sections of `splitRidges` in view. */
export function buildRidgePath(sections: RidgePoint[][], pose: Pose, lens: Lens): string {
  "worklet";
  const halfSpanDeg = getHalfSpanDeg(pose, lens);
  const commands: string[] = [];
  for (const points of sections) {
    const halfWidthDeg = (points[points.length - 1]![0] - points[0]![0]) / 2;
    const bearingDeg = normalizeSignedAngle(points[0]![0] + halfWidthDeg - pose.azimuthDeg);
    if (Math.abs(bearingDeg) > halfSpanDeg + Math.abs(halfWidthDeg)) continue;

    let command = "M";
    for (const [azimuthDeg, altitudeDeg] of points) {
      const point = projectToScreen({ azimuthDeg, altitudeDeg }, pose, lens);
      if (point) commands.push(`${command}${point.x.toFixed(1)} ${point.y.toFixed(1)}`);
      command = point ? "L" : "M";
    }
  }
  return commands.join("");
}

/**
 * Returns the transform that moves a drawing made for `drawnPose` to a nearby `pose`. With a
 * perspective lens it is about one pixel wrong at the side edges per degree between the poses.
 */
export function getReprojection(drawnPose: Pose, pose: Pose, lens: Lens): ScreenTransform {
  "worklet";
  const pxPerDeg = getPxPerDeg(lens);
  const turnDeg = normalizeSignedAngle(pose.azimuthDeg - drawnPose.azimuthDeg);
  // A pitched camera sees a turn about the vertical partly as a rotation of its picture.
  const pitchRad = lens.projection === "perspective" ? toRadians(pose.pitchDeg) : 0;
  const shift = {
    x: -turnDeg * Math.cos(pitchRad) * pxPerDeg,
    y: (pose.pitchDeg - drawnPose.pitchDeg) * pxPerDeg,
  };
  const center = convertLevelToScreen(shift, pose.rollDeg, lens);
  return {
    translateX: center.x - lens.width / 2,
    translateY: center.y - lens.height / 2,
    rotationDeg: normalizeSignedAngle(
      drawnPose.rollDeg - pose.rollDeg + turnDeg * Math.sin(pitchRad),
    ),
  };
}

/** Returns how far the ends of the screen move between two poses. */
function getDisplacementPx(from: Pose, to: Pose, lens: Lens): number {
  "worklet";
  const { translateX, translateY, rotationDeg } = getReprojection(from, to, lens);
  return Math.hypot(translateX, translateY) + (Math.abs(toRadians(rotationDeg)) * lens.height) / 2;
}

/**
 * Returns true when the drawing made for `drawnPose` has moved too far. The tolerance grows with
 * the movement since `previousPose`, one frame ago, because a turn hides the error.
 */
export function isRedrawDue(drawnPose: Pose, previousPose: Pose, pose: Pose, lens: Lens): boolean {
  "worklet";
  const turnTolerancePx = FRAMES_PER_REDRAW * getDisplacementPx(previousPose, pose, lens);
  const tolerancePx = Math.min(RIDGE_OVERSCAN_PX, Math.max(REST_TOLERANCE_PX, turnTolerancePx));
  return getDisplacementPx(drawnPose, pose, lens) > tolerancePx;
}
