import { getDistanceM, type LatLon } from "../geo";
import type { ElevationSample, RoutePlan, RoutePoint } from "../route";

/** A waypoint is a point of the geometry, apart from rounding. */
const WAYPOINT_TOLERANCE_M = 1;

export interface RouteVertex extends ElevationSample {
  index: number;
  /** From the start of the route. */
  ascentM: number;
}

/** A route prepared for navigation. */
export interface RouteIndex {
  vertices: RouteVertex[];
  /** In travel order. `number` is the one that the planner shows, from 1. */
  waypoints: { number: number; name: string | null; vertex: RouteVertex }[];
  estMinutes: number;
}

export function createRouteIndex(
  route: Pick<RoutePlan, "geometry" | "waypoints" | "ascentM" | "estMinutes">,
): RouteIndex {
  const vertices = listVertices(route.geometry, route.ascentM);
  let vertex = vertices[0]!;
  const waypoints = route.waypoints.map((waypoint, index) => {
    const isLast = index === route.waypoints.length - 1;
    vertex = isLast ? vertices.at(-1)! : findWaypointVertex(vertices, vertex.index, waypoint);
    return { number: index + 1, name: waypoint.name ?? null, vertex };
  });
  return { vertices, waypoints, estMinutes: route.estMinutes };
}

/** Scales the rises between vertices so that they sum to the route's smoothed `totalAscentM`. */
function listVertices(geometry: RoutePoint[], totalAscentM: number): RouteVertex[] {
  let distanceM = 0;
  let ascentM = 0;
  let previous: RouteVertex | undefined;
  const vertices = geometry.map(([lat, lon, elevationM], index) => {
    if (previous) distanceM += getDistanceM(previous, { lat, lon });
    if (elevationM !== null)
      ascentM += Math.max(0, elevationM - (previous?.elevationM ?? elevationM));
    previous = { lat, lon, elevationM, index, distanceM, ascentM };
    return previous;
  });
  const scale = ascentM > 0 ? totalAscentM / ascentM : 0;
  for (const vertex of vertices) vertex.ascentM *= scale;
  return vertices;
}

/** Returns the first vertex from `startIndex` at `waypoint`, which a route can pass several times. */
function findWaypointVertex(vertices: RouteVertex[], startIndex: number, waypoint: LatLon) {
  for (let index = startIndex; index < vertices.length; index++) {
    if (getDistanceM(vertices[index]!, waypoint) <= WAYPOINT_TOLERANCE_M) return vertices[index]!;
  }
  return vertices[startIndex]!;
}
