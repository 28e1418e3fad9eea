import { getDistanceM, type LatLon } from "../geo";
import {
  SAC_GRADES,
  type PathPoint,
  type PathWay,
  type RoutingProfile,
  type Waypoint,
} from "../route";
import { findClosestApproach } from "./closestApproach";
import { getCostModel } from "./costModel";
import type { NetworkPoint } from "./edgeIndex";
import type { RoutingNetwork } from "./network";
import { getPointAt } from "./routingTile";
import { findShortestPath, loadCorridor, type NetworkPath } from "./shortestPath";
import { snapWaypoint } from "./snapWaypoint";
import { listStretchPoints } from "./stretch";

const OFF_TRAIL_WAY: PathWay = { kind: "offTrail", sacGrade: null, structure: null };
/** Points nearer to each other than this differ only by rounding. */
const MIN_OFF_TRAIL_M = 0.01;

export interface Leg {
  /** The snapped waypoints. */
  start: Waypoint;
  end: Waypoint;
  points: PathPoint[];
  /** The easiest profile that joins the waypoints by trail, when the requested one does not. */
  requiredProfile: RoutingProfile | null;
  isOptimal: boolean;
}

export async function planLeg(
  network: RoutingNetwork,
  from: Waypoint,
  to: Waypoint,
  profile: RoutingProfile,
): Promise<Leg> {
  await loadCorridor(network, from, to);
  const { waypoint: start, access: entry } = await snapWaypoint(network, from, profile);
  const { waypoint: end, access: exit } = await snapWaypoint(network, to, profile);
  const model = getCostModel(profile);
  let requiredProfile: RoutingProfile | null = null;

  if (entry && exit) {
    const offTrailM = getDistanceM(start, entry.point) + getDistanceM(exit.point, end);
    if (offTrailM > getDistanceM(start, end)) return buildLeg(start, end, null);

    const path = await findShortestPath(network, entry, exit, model);
    if (path) return buildLeg(start, end, path);
    requiredProfile = await findRequiredProfile(network, entry, exit, profile);
  }

  const approach = await findClosestApproach(network, start, end, model);
  const path = approach && (await findShortestPath(network, approach.entry, approach.exit, model));
  return { ...buildLeg(start, end, path), requiredProfile };
}

async function findRequiredProfile(
  network: RoutingNetwork,
  entry: NetworkPoint,
  exit: NetworkPoint,
  profile: RoutingProfile,
) {
  for (const candidate of listHarderProfiles(profile)) {
    if (await findShortestPath(network, entry, exit, getCostModel(candidate))) return candidate;
  }
  return null;
}

/** Lowest grade first and, within a grade, without via ferratas first. */
function listHarderProfiles(profile: RoutingProfile): RoutingProfile[] {
  if (profile.mode !== "hike") return [];
  const viaFerrataChoices = profile.allowsViaFerrata ? [true] : [false, true];
  return SAC_GRADES.filter((grade) => grade >= profile.maxSacGrade)
    .flatMap((maxSacGrade) =>
      viaFerrataChoices.map((allowsViaFerrata) => ({ ...profile, maxSacGrade, allowsViaFerrata })),
    )
    .slice(1);
}

/** Joins each waypoint that is not an end of `path` to it with an off-trail line. */
function buildLeg(start: Waypoint, end: Waypoint, path: NetworkPath | null): Leg {
  const [entry, ...trailPoints] = path ? listPathPoints(path) : [];
  const points = [entry ?? toOffTrailPoint(start), ...trailPoints];
  if (entry && getDistanceM(start, entry) > MIN_OFF_TRAIL_M) {
    points.splice(0, 1, toOffTrailPoint(start), { ...entry, way: OFF_TRAIL_WAY });
  }
  if (getDistanceM(points.at(-1)!, end) > MIN_OFF_TRAIL_M) points.push(toOffTrailPoint(end));
  return { start, end, points, requiredProfile: null, isOptimal: path?.isOptimal ?? true };
}

function listPathPoints({ stretches }: NetworkPath): PathPoint[] {
  const { tile, from } = stretches[0]!;
  const points = stretches.flatMap(listStretchPoints);
  return [{ ...getPointAt(tile, from), way: points[0]?.way }, ...points];
}

function toOffTrailPoint({ lat, lon }: LatLon): PathPoint {
  return { lat, lon, elevationM: null, way: OFF_TRAIL_WAY };
}
