import type { CatalogEntry } from "../api";
import { getDistanceM, type LatLon } from "../geo";
import { MAX_ROUTE_NAME_LENGTH } from "./route";

export const MAX_LANDMARK_DISTANCE_M = 1500;
const LANDMARK_RADII_M: Record<CatalogEntry["kind"], number> = {
  peak: 200,
  hut: 200,
  cableCar: 200,
  place: MAX_LANDMARK_DISTANCE_M,
};

/** Returns the name of the nearest entry that is near enough to describe `point`. */
export function findLandmarkName(entries: CatalogEntry[], point: LatLon): string | null {
  const [nearest] = entries
    .filter((entry) => getDistanceM(entry, point) <= LANDMARK_RADII_M[entry.kind])
    .sort((a, b) => getDistanceM(a, point) - getDistanceM(b, point));
  return nearest?.name ?? null;
}

/** Shortens a generated or imported name to the limit without splitting a surrogate pair. */
export function truncateRouteName(name: string): string {
  if (name.length <= MAX_ROUTE_NAME_LENGTH) return name;
  const prefix = name.slice(0, MAX_ROUTE_NAME_LENGTH - 1).replace(/[\uD800-\uDBFF]$/, "");
  return `${prefix.trimEnd()}…`;
}
