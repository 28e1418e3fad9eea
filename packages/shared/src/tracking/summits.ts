import type { LatLon } from "../geo";
import { clamp } from "../math";
import { interpolateFix, type Fix, type TrackFix } from "./fix";
import { projectOntoSegment } from "./lineSegment";

export const SUMMIT_RADIUS_M = 50;
const VERTICAL_TOLERANCE_M = 30;
/** Terrain models read summits low, so the true summit can be this far above such an elevation. */
const TERRAIN_ELEVATION_TOLERANCE_M = 100;

export interface Summit extends LatLon {
  elevationM: number | null;
  isElevationFromTerrain?: boolean;
}

/** Returns when the track, including the lines between its fixes, first reaches the summit. */
export function findSummitTimeMs(fixes: readonly TrackFix[], summit: Summit): number | null {
  for (const [index, fix] of fixes.entries()) {
    const previous = fixes[index - 1];
    const start = previous?.segmentIndex === fix.segmentIndex ? previous : fix;
    const line = clipToSummitElevations(start, fix, summit);
    if (!line) continue;

    const { fraction, offsetM } = projectOntoSegment(summit, ...line);
    if (offsetM <= SUMMIT_RADIUS_M) return interpolateFix(...line, fraction).t;
  }
  return null;
}

/** Returns the part of a line that is within the vertical tolerance of the summit. */
function clipToSummitElevations(start: Fix, end: Fix, summit: Summit): [Fix, Fix] | null {
  if (summit.elevationM === null || end.ele === null) return null;
  const minM = summit.elevationM - VERTICAL_TOLERANCE_M;
  const maxM =
    summit.elevationM +
    (summit.isElevationFromTerrain ? TERRAIN_ELEVATION_TOLERANCE_M : VERTICAL_TOLERANCE_M);
  const startM = start.ele ?? end.ele;
  const riseM = end.ele - startM;
  if (Math.max(startM, end.ele) < minM || Math.min(startM, end.ele) > maxM) return null;
  if (riseM === 0) return [start, end];

  const clipAt = (elevationM: number) =>
    interpolateFix(start, end, (clamp(elevationM, minM, maxM) - startM) / riseM);
  return [clipAt(startM), clipAt(end.ele)];
}
