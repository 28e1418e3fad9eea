import {
  analyzePath,
  validateWaypoints,
  type PlannedRoute,
  type RouteRequest,
  type SnapRequest,
  type TerrainSampler,
  type Waypoint,
} from "../route";
import { createTaskQueue } from "../taskQueue";
import type { TileReader } from "../tiles";
import { RoutingNetwork } from "./network";
import { planLeg, type Leg } from "./planLeg";
import { snapWaypoint } from "./snapWaypoint";

/** A network with more edges, about 150 MB, is discarded before the next request. */
const MAX_RETAINED_EDGE_COUNT = 500_000;

/** Plans routes. It keeps the loaded tiles, and the legs of the previous route, between requests. */
export class Router {
  private network: RoutingNetwork;
  private previousLegs = new Map<string, Leg>();
  private readonly enqueueTask = createTaskQueue();

  constructor(
    private readonly readTile: TileReader,
    private readonly sampleTerrain: TerrainSampler,
  ) {
    this.network = new RoutingNetwork(readTile);
  }

  async snapWaypoint({ waypoint, profile }: SnapRequest): Promise<Waypoint> {
    const snapped = await this.runSearch(() => snapWaypoint(this.network, waypoint, profile));
    return snapped.waypoint;
  }

  async planRoute(request: RouteRequest): Promise<PlannedRoute> {
    validateWaypoints(request.waypoints);
    const legs = await this.runSearch(() => this.planLegs(request));
    const path = legs.flatMap(({ points }, index) => (index === 0 ? points : points.slice(1)));
    const waypoints = [legs[0]!.start, ...legs.map(({ end }) => end)];
    const legIndex = legs.findIndex(({ requiredProfile }) => requiredProfile !== null);
    const requiredProfile = legs[legIndex]?.requiredProfile;
    return {
      plan: {
        waypoints,
        profile: request.profile,
        ...(await analyzePath(path, this.sampleTerrain)),
      },
      harderTrail: requiredProfile ? { legIndex, profile: requiredProfile } : null,
      isOptimal: legs.every(({ isOptimal }) => isOptimal),
    };
  }

  private async planLegs({ waypoints, profile }: RouteRequest): Promise<Leg[]> {
    const entries: [key: string, leg: Leg][] = [];
    for (const [index, to] of waypoints.slice(1).entries()) {
      const from = waypoints[index]!;
      const key = JSON.stringify([from, to, profile]);
      entries.push([
        key,
        this.previousLegs.get(key) ?? (await planLeg(this.network, from, to, profile)),
      ]);
    }
    this.previousLegs = new Map(entries.filter(([, leg]) => leg.isOptimal));
    return entries.map(([, leg]) => leg);
  }

  /** Runs one task at a time, because each of them adds tiles to the shared network. */
  private runSearch<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.enqueueTask(() => {
      if (this.network.graph.edgeCount > MAX_RETAINED_EDGE_COUNT) {
        this.network = new RoutingNetwork(this.readTile);
      }
      this.network.clearTileErrors();
      return task();
    });
  }
}
