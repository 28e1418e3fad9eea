import { getAzimuthDeg, getDistanceM, type LatLon } from "../geo";
import { lerp } from "../math";
import { ASCENT_MINUTES_PER_M, findSampleAt, WALKING_MINUTES_PER_M } from "../route";
import type { RouteIndex } from "./routeIndex";
import { isRouteComplete, WAYPOINT_RADIUS_M, type RouteProgress } from "./routeProgress";
import type { TrackTotals } from "./statistics";

/** Guidance ends at this distance from the end of a completed route. */
const ARRIVAL_RADIUS_M = 100;
/** The direction is that of the first vertex at least this far ahead. */
const LOOK_AHEAD_M = 30;
/** The metres of distance that take as long as one metre of ascent. */
const ASCENT_EFFORT_RATIO = ASCENT_MINUTES_PER_M / WALKING_MINUTES_PER_M;
/** The planned pace weighs as much as this duration of the user's own pace. */
const PLANNED_PACE_WEIGHT_S = 1800;

export interface OnRouteGuidance {
  kind: "onRoute";
  /** The direction to walk in, clockwise from true north. */
  azimuthDeg: number;
  waypoint: { number: number; name: string | null; isLast: boolean; distanceM: number };
  remainingDistanceM: number;
  remainingAscentM: number;
  remainingDurationS: number;
}

export type Guidance =
  | OnRouteGuidance
  /** "approaching" precedes the first fix on the route. Both lead to its nearest point. */
  | { kind: "approaching" | "offRoute"; azimuthDeg: number; distanceM: number }
  | { kind: "arrived" };

/** Returns null once the user has completed the route and moved on. */
export function getGuidance(
  route: RouteIndex,
  progress: RouteProgress,
  position: LatLon,
  totals: Pick<TrackTotals, "distanceM" | "ascentM" | "durationS">,
): Guidance | null {
  const { distanceM, routePoint, isOnRoute } = progress;
  const offsetM = getDistanceM(position, routePoint);
  if (isRouteComplete(route, progress) && offsetM > ARRIVAL_RADIUS_M) return null;
  if (!isOnRoute || distanceM === null) {
    return {
      kind: distanceM === null ? "approaching" : "offRoute",
      azimuthDeg: getAzimuthDeg(position, routePoint),
      distanceM: offsetM,
    };
  }

  const { vertices, waypoints } = route;
  const next = waypoints.find(({ vertex }) => vertex.distanceM > distanceM + WAYPOINT_RADIUS_M);
  if (!next) return { kind: "arrived" };

  const end = vertices.at(-1)!;
  const remaining = {
    distanceM: end.distanceM - distanceM,
    ascentM: end.ascentM - getAscentAtM(route, distanceM),
  };
  const paceRatio =
    (totals.durationS + PLANNED_PACE_WEIGHT_S) /
    (getPlannedDurationS(route, totals) + PLANNED_PACE_WEIGHT_S);
  return {
    kind: "onRoute",
    azimuthDeg: getAzimuthDeg(routePoint, findSampleAt(vertices, distanceM + LOOK_AHEAD_M)!),
    waypoint: {
      number: next.number,
      name: next.name,
      isLast: next === waypoints.at(-1),
      distanceM: next.vertex.distanceM - distanceM,
    },
    remainingDistanceM: remaining.distanceM,
    remainingAscentM: remaining.ascentM,
    remainingDurationS: getPlannedDurationS(route, remaining) * paceRatio,
  };
}

type Stretch = Pick<TrackTotals, "distanceM" | "ascentM">;

/** Returns the stretch's share of the route's estimated time. */
function getPlannedDurationS({ vertices, estMinutes }: RouteIndex, stretch: Stretch): number {
  const getEffort = ({ distanceM, ascentM }: Stretch) => distanceM + ascentM * ASCENT_EFFORT_RATIO;
  return (estMinutes * 60 * getEffort(stretch)) / getEffort(vertices.at(-1)!);
}

function getAscentAtM({ vertices }: RouteIndex, distanceM: number): number {
  const end = findSampleAt(vertices, distanceM)!;
  const start = vertices[end.index - 1];
  if (!start) return 0;
  const fraction = (distanceM - start.distanceM) / (end.distanceM - start.distanceM);
  return lerp(start.ascentM, end.ascentM, fraction);
}
