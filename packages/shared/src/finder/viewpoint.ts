import { getDistanceM, type LatLon } from "../geo";

/** One cell of the elevation model. */
const MIN_MOVE_M = 30;

/** Returns true when `fix` is farther from `viewpoint` than GPS noise explains. */
export function hasLeftViewpoint(
  viewpoint: LatLon,
  fix: LatLon & { accuracyM: number | null },
): boolean {
  return getDistanceM(viewpoint, fix) > Math.max(MIN_MOVE_M, fix.accuracyM ?? 0);
}
