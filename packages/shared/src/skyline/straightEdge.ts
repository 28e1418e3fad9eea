import type { Point } from "../finder";
import type { Evidence } from "./evidence";
import { getMedian } from "./median";

const MAX_DEVIATION_PX = 1;
const MIN_STRAIGHT_COVERAGE = 0.4;
const ERASED_RADIUS_PX = 3;

/**
 * Erases the straight edge that much of `skyline` follows, and returns whether there was one. The
 * top of a sea or of a bank of fog fixes no azimuth, but the ridge in front of it can.
 */
export function eraseStraightEdge(
  { width, height, edgeScores }: Evidence,
  skyline: Point[],
): boolean {
  const lag = Math.ceil(skyline.length / 2);
  const slope = getMedian(
    skyline.slice(lag).map((to, index) => (to.y - skyline[index]!.y) / (to.x - skyline[index]!.x)),
  );
  const intercept = getMedian(skyline.map(({ x, y }) => y - slope * x));
  const straightPoints = skyline.filter(
    ({ x, y }) => Math.abs(y - slope * x - intercept) <= MAX_DEVIATION_PX,
  );
  if (straightPoints.length < MIN_STRAIGHT_COVERAGE * width) return false;

  for (const { x, y } of straightPoints) {
    const start = Math.floor(x) * height;
    edgeScores.fill(0, start, start + Math.min(height, Math.round(y) + ERASED_RADIUS_PX + 1));
  }
  return true;
}
