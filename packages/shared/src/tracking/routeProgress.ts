import { getDistanceM, interpolatePosition, type LatLon } from "../geo";
import { lerp } from "../math";
import { findSampleAt } from "../route";
import type { Fix } from "./fix";
import { projectOntoSegment } from "./lineSegment";
import type { RouteIndex } from "./routeIndex";

/** The route is joined within this distance, and left beyond it plus the fix's accuracy. */
const ROUTE_CORRIDOR_M = 50;
/** The search window extends this far along the route, beyond the distance moved. */
const SEARCH_MARGIN_M = 60;
/**
 * Metres of offset that one metre of change in progress costs. Where two legs overlap, the lower
 * forward cost selects the return leg after the turning point, and not before it.
 */
const FORWARD_COST_RATIO = 0.1;
const BACKWARD_COST_RATIO = 0.3;

export interface RouteProgress {
  /** The distance from the start of the route. Null until the route is joined. */
  distanceM: number | null;
  /** The matched point, or the nearest one while `isOnRoute` is false. */
  routePoint: LatLon;
  isOnRoute: boolean;
}

interface Match {
  distanceM: number;
  offsetM: number;
  routePoint: LatLon;
}

/** Matches a fix near the previous progress, and searches the whole route only when that fails. */
export function advanceRouteProgress(
  route: RouteIndex,
  progress: RouteProgress | null,
  fix: Fix,
): RouteProgress {
  const previousM = progress?.distanceM ?? 0;
  const corridorM = ROUTE_CORRIDOR_M + (progress?.isOnRoute ? fix.acc : 0);
  if (progress?.isOnRoute) {
    const match = matchNear(route, fix, previousM, getDistanceM(progress.routePoint, fix));
    if (match.offsetM <= corridorM) return toProgress(match, Math.max(previousM, match.distanceM));
  }

  const matches = listMatches(route, fix, 0, Infinity);
  const candidates = matches.filter(({ offsetM }) => offsetM <= corridorM);
  const entry =
    candidates.find(({ distanceM }) => distanceM >= previousM - SEARCH_MARGIN_M) ?? candidates[0];
  if (entry) return toProgress(matchNear(route, fix, entry.distanceM, 0));

  const { routePoint } = findCheapest(matches, ({ offsetM }) => offsetM);
  return { distanceM: progress?.distanceM ?? null, routePoint, isOnRoute: false };
}

function toProgress(match: Match, distanceM = match.distanceM): RouteProgress {
  return { distanceM, routePoint: match.routePoint, isOnRoute: true };
}

function matchNear(route: RouteIndex, point: LatLon, originM: number, movedM: number): Match {
  const endM = originM + SEARCH_MARGIN_M + 2 * movedM;
  return findCheapest(listMatches(route, point, originM - SEARCH_MARGIN_M, endM), (match) => {
    const changeM = match.distanceM - originM;
    return match.offsetM + Math.max(changeM * FORWARD_COST_RATIO, -changeM * BACKWARD_COST_RATIO);
  });
}

/** Projects `point` onto each line segment that overlaps the range from `startM` to `endM`. */
function listMatches({ vertices }: RouteIndex, point: LatLon, startM: number, endM: number) {
  const firstIndex = findSampleAt(vertices, startM)!.index;
  const lastIndex = findSampleAt(vertices, endM)!.index;
  return vertices.slice(firstIndex, lastIndex + 1).map((end): Match => {
    const start = vertices[end.index - 1] ?? end;
    const { fraction, offsetM } = projectOntoSegment(point, start, end);
    const distanceM = lerp(start.distanceM, end.distanceM, fraction);
    return { distanceM, offsetM, routePoint: interpolatePosition(start, end, fraction) };
  });
}

function findCheapest(matches: Match[], getCost: (match: Match) => number): Match {
  return matches.reduce((best, match) => (getCost(match) < getCost(best) ? match : best));
}
