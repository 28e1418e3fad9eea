import { getDistanceM, interpolatePosition, type LatLon } from "../geo";
import { lerp } from "../math";
import { findSampleIndex } from "../route";
import type { Fix } from "./fix";
import { projectOntoSegment } from "./lineSegment";
import type { RouteIndex } from "./routeIndex";

/** The route is joined within this distance, and left beyond it plus the fix's accuracy. */
const ROUTE_CORRIDOR_M = 50;
export const WAYPOINT_RADIUS_M = 20;
/** The search window extends this far along the route, beyond the distance moved. */
const SEARCH_MARGIN_M = 60;
/**
 * Metres of offset that one metre of change in progress costs. Where two legs overlap, the lower
 * forward cost selects the return leg after the turning point, and not before it.
 */
const FORWARD_COST_RATIO = 0.1;
const BACKWARD_COST_RATIO = 0.3;
/** The end completes a route once this share of its length has been followed. */
const MIN_FOLLOWED_RATIO = 0.5;

export interface RouteProgress {
  /** The distance from the start of the route. Null until the route is joined. */
  distanceM: number | null;
  /** The matched point, or the nearest one while `isOnRoute` is false. */
  routePoint: LatLon;
  isOnRoute: boolean;
  /** The distance covered along the route, without shortcuts. Absent until there is any. */
  followedM?: number;
}

interface Match {
  distanceM: number;
  offsetM: number;
  routePoint: LatLon;
}

/** Joining a loop at its end does not complete it. */
export function isRouteComplete({ vertices }: RouteIndex, progress: RouteProgress): boolean {
  const lengthM = vertices.at(-1)!.distanceM;
  const isAtEnd = (progress.distanceM ?? 0) + WAYPOINT_RADIUS_M >= lengthM;
  return isAtEnd && (progress.followedM ?? 0) > MIN_FOLLOWED_RATIO * lengthM;
}

/** Matches a fix near the previous progress, and searches the whole route only when that fails. */
export function advanceRouteProgress(
  route: RouteIndex,
  progress: RouteProgress | null,
  fix: Fix,
): RouteProgress {
  if (progress && isRouteComplete(route, progress)) return progress;

  const previousM = progress?.distanceM ?? 0;
  const corridorM = ROUTE_CORRIDOR_M + (progress?.isOnRoute ? fix.acc : 0);
  const previousOffsetM = getDistanceM(progress?.routePoint ?? route.vertices[0]!, fix);
  if (progress?.isOnRoute) {
    const match = matchNear(route, fix, previousM, previousOffsetM);
    const distanceM = Math.max(previousM, match.distanceM);
    const followedM = (progress.followedM ?? 0) + distanceM - previousM;
    if (match.offsetM <= corridorM) {
      return { distanceM, followedM, routePoint: match.routePoint, isOnRoute: true };
    }
  }

  const matches = listMatchesWithin(route, fix, Math.max(corridorM, previousOffsetM));
  const candidates = matches.filter(({ offsetM }) => offsetM <= corridorM);
  const entry =
    candidates.find(({ distanceM }) => distanceM >= previousM - SEARCH_MARGIN_M) ?? candidates[0];
  if (entry) {
    const { distanceM, routePoint } = matchNear(route, fix, entry.distanceM, 0);
    return { ...progress, distanceM, routePoint, isOnRoute: true };
  }

  const { routePoint } = findCheapest(matches, ({ offsetM }) => offsetM);
  return { distanceM: null, ...progress, routePoint, isOnRoute: false };
}

function matchNear(route: RouteIndex, point: LatLon, originM: number, movedM: number): Match {
  const endM = originM + SEARCH_MARGIN_M + 2 * movedM;
  return findCheapest(listMatches(route, point, originM - SEARCH_MARGIN_M, endM), (match) => {
    const changeM = match.distanceM - originM;
    return match.offsetM + Math.max(changeM * FORWARD_COST_RATIO, -changeM * BACKWARD_COST_RATIO);
  });
}

/** Projects `point` onto each line segment that overlaps the range from `startM` to `endM`. */
function listMatches(route: RouteIndex, point: LatLon, startM: number, endM: number): Match[] {
  const { vertices } = route;
  return vertices
    .slice(findSampleIndex(vertices, startM), findSampleIndex(vertices, endM) + 1)
    .map(({ index }) => matchSegment(route, point, index));
}

/** Projects `point` onto every line segment within `radiusM` of it, and onto a few others. */
function listMatchesWithin(route: RouteIndex, point: LatLon, radiusM: number): Match[] {
  const { vertices } = route;
  const matches: Match[] = [];
  let index = 0;
  while (index < vertices.length) {
    const match = matchSegment(route, point, index);
    matches.push(match);
    // One metre along the route comes at most one metre nearer to `point`.
    const nextDistanceM = vertices[index]!.distanceM + match.offsetM - radiusM;
    index = Math.max(index + 1, findSampleIndex(vertices, nextDistanceM));
  }
  return matches;
}

function matchSegment({ vertices }: RouteIndex, point: LatLon, endIndex: number): Match {
  const end = vertices[endIndex]!;
  const start = vertices[endIndex - 1] ?? end;
  const { fraction, offsetM } = projectOntoSegment(point, start, end);
  const distanceM = lerp(start.distanceM, end.distanceM, fraction);
  return { distanceM, offsetM, routePoint: interpolatePosition(start, end, fraction) };
}

function findCheapest(matches: Match[], getCost: (match: Match) => number): Match {
  return matches.reduce((best, match) => (getCost(match) < getCost(best) ? match : best));
}
