import type { Gpx, GpxPoint } from "../gpx";
import type { Route, RoutePlan, RoutePoint } from "./route";

/** Splits a route into its parts on trails or in the imported file, and the lines between them. */
export function splitGeometry({
  geometry,
  offTrailIndexes,
}: Pick<RoutePlan, "geometry" | "offTrailIndexes">) {
  return {
    parts: [0, ...offTrailIndexes].map((startIndex, index) =>
      geometry.slice(startIndex, offTrailIndexes[index]),
    ),
    offTrailLines: offTrailIndexes.map((index) => geometry.slice(index - 1, index + 1)),
  };
}

/** An imported route gets its original segments back. A planned route is one segment. */
export function listSegments(plan: RoutePlan): GpxPoint[][] {
  const segments = plan.profile ? [plan.geometry] : splitGeometry(plan).parts;
  return segments.map((points) => points.map(toGpxPoint));
}

export function convertRouteToGpx(route: Route): Gpx {
  return { name: route.name, segments: listSegments(route) };
}

function toGpxPoint([lat, lon, elevationM]: RoutePoint) {
  return { lat, lon, elevationM, timeMs: null };
}
