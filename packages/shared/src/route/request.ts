import { getDistanceM } from "../geo";
import {
  MAX_LEG_DISTANCE_M,
  MAX_WAYPOINT_COUNT,
  MIN_WAYPOINT_COUNT,
  type RoutePlan,
  type RoutingProfile,
  type Waypoint,
} from "./route";

export interface RouteRequest {
  waypoints: Waypoint[];
  profile: RoutingProfile;
}

export interface SnapRequest {
  waypoint: Waypoint;
  profile: RoutingProfile;
}

export interface PlannedRoute {
  plan: RoutePlan;
  /** The first leg that is partly off trail although `profile` would join its ends by trail. */
  harderTrail: { legIndex: number; profile: RoutingProfile } | null;
  /** False when a tile that could hold a faster route was not loaded. */
  isOptimal: boolean;
}

export const ROUTING_ERROR_NAMES = ["LegTooLongError", "TileUnavailableError"] as const;

/** The cause is in `name`, because an error keeps only its name and message across the bridge. */
export class RoutingError extends Error {
  constructor(
    override readonly name: (typeof ROUTING_ERROR_NAMES)[number],
    message: string,
  ) {
    super(message);
  }
}

export function validateWaypoints(waypoints: Waypoint[]): void {
  if (waypoints.length < MIN_WAYPOINT_COUNT || waypoints.length > MAX_WAYPOINT_COUNT) {
    throw new RangeError(
      `A route needs ${MIN_WAYPOINT_COUNT} to ${MAX_WAYPOINT_COUNT} waypoints, got ${waypoints.length}`,
    );
  }
  waypoints.slice(1).forEach((waypoint, legIndex) => {
    const distanceM = Math.round(getDistanceM(waypoints[legIndex]!, waypoint));
    if (distanceM <= MAX_LEG_DISTANCE_M) return;
    throw new RoutingError(
      "LegTooLongError",
      `Waypoints ${legIndex + 1} and ${legIndex + 2} are ${distanceM} m apart; the limit is ${MAX_LEG_DISTANCE_M} m`,
    );
  });
}
