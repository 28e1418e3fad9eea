import type { RoutingProfile, Waypoint } from "../route";
import { getCostModel } from "./costModel";
import type { NetworkPoint } from "./edgeIndex";
import type { RoutingNetwork } from "./network";

const SNAP_RADIUS_M = 250;
const EXACT_SNAP_RADIUS_M = 50;
/** A trail that the profile excludes is taken as meant only when it is nearer by this much. */
const EXCLUDED_TRAIL_MARGIN_M = 30;

export interface SnappedWaypoint {
  /** On the network when a trail is within the snap radius, otherwise where it was placed. */
  waypoint: Waypoint;
  /** Where the route joins the network. Null when no trail is within 2 km. */
  access: NetworkPoint | null;
}

export async function snapWaypoint(
  network: RoutingNetwork,
  waypoint: Waypoint,
  profile: RoutingProfile,
): Promise<SnappedWaypoint> {
  const unrestrictedModel = getCostModel({ ...profile, maxSacGrade: 6, allowsViaFerrata: true });
  const nearest = await network.findNearestPoint(waypoint, unrestrictedModel);
  if (!nearest) return { waypoint, access: null };

  const allowed = await network.findNearestPoint(waypoint, getCostModel(profile));
  const access =
    allowed && allowed.distanceM <= nearest.distanceM + EXCLUDED_TRAIL_MARGIN_M ? allowed : nearest;
  const radiusM = waypoint.isExact ? EXACT_SNAP_RADIUS_M : SNAP_RADIUS_M;
  if (access.distanceM > radiusM) return { waypoint, access };
  return { waypoint: { ...waypoint, lat: access.point.lat, lon: access.point.lon }, access };
}
