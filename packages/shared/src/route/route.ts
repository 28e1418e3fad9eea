import type { LatLon } from "../geo";
import type { Outline } from "./outline";

export const MAX_ROUTE_NAME_LENGTH = 60;
export const MIN_WAYPOINT_COUNT = 2;
export const MAX_WAYPOINT_COUNT = 100;
/** The straight-line limit between consecutive waypoints, which bounds the tiles of a search. */
export const MAX_LEG_DISTANCE_M = 100_000;

export const SAC_GRADES = [1, 2, 3, 4, 5, 6] as const;
/** The Swiss Alpine Club's hiking scale, T1 to T6. */
export type SacGrade = (typeof SAC_GRADES)[number];

export const TRAVEL_MODES = ["hike", "skiTour", "bike"] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

export interface RoutingProfile {
  mode: TravelMode;
  /** Applies to hiking only, as does `allowsViaFerrata`. */
  maxSacGrade: SacGrade;
  allowsViaFerrata: boolean;
}

export const DEFAULT_ROUTING_PROFILE: RoutingProfile = {
  mode: "hike",
  maxSacGrade: 3,
  allowsViaFerrata: false,
};

export interface Waypoint extends LatLon {
  name?: string;
  /** A summit or hut, which the route must reach even where the trail ends short of it. */
  isExact?: boolean;
}

/** The elevation is null where neither the terrain model nor an imported file has one. */
export type RoutePoint = [lat: number, lon: number, elevationM: number | null];

/** A point of an elevation chart. */
export interface ElevationSample extends LatLon {
  /** From the start, ascending. */
  distanceM: number;
  elevationM: number | null;
  /** The slope of the terrain, not the gradient of the line. Null where terrain is missing. */
  slopeDeg?: number | null;
}

export type SectionKind =
  | "extremeTerrain"
  | "avalancheTerrain"
  | "viaFerrata"
  | "difficultTrail"
  | "unknownDifficulty"
  | "offTrail"
  /** The line between two segments of an imported file, which no statistic includes. */
  | "gap";

/** A stretch of a route that needs the user's attention. */
export interface RouteSection {
  kind: SectionKind;
  /** Distance from the start of the route. */
  startM: number;
  lengthM: number;
  points: LatLon[];
  minElevationM: number | null;
  maxElevationM: number | null;
  maxSlopeDeg: number | null;
  /** The mean downhill direction of the terrain, clockwise from north. */
  aspectDeg: number | null;
  /** The hardest grade on the section. */
  sacGrade: SacGrade | null;
}

export interface RouteStatistics {
  distanceM: number;
  ascentM: number;
  descentM: number;
  estMinutes: number;
  /** The steepest terrain under the route. Null when none of its terrain is known. */
  maxSlopeDeg: number | null;
}

/** Everything that is computed about a route. */
export interface RoutePlan extends RouteStatistics {
  /** In travel order. Each is a point of `geometry`. */
  waypoints: Waypoint[];
  geometry: RoutePoint[];
  /** The indexes in `geometry` of the points that an off-trail line or a gap leads to. */
  offTrailIndexes: number[];
  /** Null for an imported route, which keeps the geometry of its file. */
  profile: RoutingProfile | null;
  samples: ElevationSample[];
  /** Ordered by `startM`. Sections of different kinds can overlap. */
  sections: RouteSection[];
  avalancheTerrainM: number;
  extremeTerrainM: number;
  unknownSlopeM: number;
}

export interface Route extends RoutePlan {
  id: string;
  name: string;
  /** ISO 8601 in UTC, as is `updatedAt`. */
  createdAt: string;
  updatedAt: string;
}

/** What a list shows of a route. */
export interface RouteSummary
  extends RouteStatistics, Pick<Route, "id" | "name" | "createdAt" | "updatedAt"> {
  outline: Outline;
}

export function toLatLon([lat, lon]: RoutePoint): LatLon {
  return { lat, lon };
}
