import { getDistanceM, type LatLon } from "../geo";
import { toLatLon, type ElevationSample, type RoutePlan, type RoutePoint } from "../route";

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
    vertex = isLast ? vertices.at(-1)! : findNearestVertex(vertices.slice(vertex.index), waypoint);
    return { number: index + 1, name: waypoint.name ?? null, vertex };
  });
  return { vertices, waypoints, estMinutes: route.estMinutes };
}

/** Scales the rises between vertices so that they sum to the route's smoothed `totalAscentM`. */
function listVertices(geometry: RoutePoint[], totalAscentM: number): RouteVertex[] {
  let distanceM = 0;
  let ascentM = 0;
  const vertices = geometry.map((point, index) => {
    const previous = geometry[index - 1] ?? point;
    const elevationM = point[2];
    distanceM += getDistanceM(toLatLon(previous), toLatLon(point));
    ascentM += elevationM === null ? 0 : Math.max(0, elevationM - (previous[2] ?? elevationM));
    return { ...toLatLon(point), elevationM, index, distanceM, ascentM };
  });
  const scale = ascentM > 0 ? totalAscentM / ascentM : 0;
  return vertices.map((vertex) => ({ ...vertex, ascentM: vertex.ascentM * scale }));
}

/** Of equally near vertices, returns the first. */
function findNearestVertex(vertices: RouteVertex[], point: LatLon): RouteVertex {
  return vertices.reduce((nearest, vertex) =>
    getDistanceM(vertex, point) < getDistanceM(nearest, point) ? vertex : nearest,
  );
}
