import Flatbush from "flatbush";

import { EARTH_RADIUS_M, toRadians, type LatLon } from "../geo";
import { clamp } from "../math";
import type { PathPoint } from "../route";
import { getPointAt, type RoutingTile } from "./routingTile";

const METERS_PER_DEGREE = toRadians(EARTH_RADIUS_M);

/** A point on an edge of the graph. */
export interface NetworkPoint {
  edge: number;
  /** In vertices from the start of the edge, with a fraction between two vertices. */
  offset: number;
  point: PathPoint;
  /** From the point that was looked up. */
  distanceM: number;
}

export type EdgeFilter = (edge: number) => boolean;

/** Finds the points of one tile's edges that are nearest to a coordinate. */
export class EdgeIndex {
  /** Built on first use: most tiles are only searched through. */
  private boxes: Flatbush | null = null;

  constructor(
    private readonly tile: RoutingTile,
    private readonly graphEdges: Int32Array,
  ) {}

  /** Returns the nearest point of each edge that passes within `radiusM`. */
  listNearbyPoints(center: LatLon, radiusM: number, acceptsEdge: EdgeFilter): NetworkPoint[] {
    const { lat, lon } = center;
    const latRadius = radiusM / METERS_PER_DEGREE;
    const lonRadius = latRadius / Math.cos(toRadians(lat));
    this.boxes ??= indexEdgeBoxes(this.tile);
    return this.boxes
      .search(lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius)
      .filter((tileEdge) => acceptsEdge(this.graphEdges[tileEdge]!))
      .map((tileEdge) => this.projectOntoEdge(center, tileEdge))
      .filter(({ distanceM }) => distanceM <= radiusM);
  }

  private projectOntoEdge(center: LatLon, tileEdge: number): NetworkPoint {
    const { lats, lons, vertexOffsets } = this.tile;
    const lonScale = Math.cos(toRadians(center.lat));
    const firstVertex = vertexOffsets[tileEdge]!;
    let position = firstVertex;
    let minDistanceDeg = Infinity;
    for (let vertex = firstVertex; vertex < vertexOffsets[tileEdge + 1]! - 1; vertex++) {
      const x = (center.lon - lons[vertex]!) * lonScale;
      const y = center.lat - lats[vertex]!;
      const segmentX = (lons[vertex + 1]! - lons[vertex]!) * lonScale;
      const segmentY = lats[vertex + 1]! - lats[vertex]!;
      const projection = (x * segmentX + y * segmentY) / (segmentX ** 2 + segmentY ** 2 || 1);
      const fraction = clamp(projection, 0, 1);
      const distanceDeg = Math.hypot(x - fraction * segmentX, y - fraction * segmentY);
      if (distanceDeg >= minDistanceDeg) continue;
      minDistanceDeg = distanceDeg;
      position = vertex + fraction;
    }
    return {
      edge: this.graphEdges[tileEdge]!,
      offset: position - firstVertex,
      point: getPointAt(this.tile, position),
      distanceM: minDistanceDeg * METERS_PER_DEGREE,
    };
  }
}

function indexEdgeBoxes({ edgeFlags, vertexOffsets, lats, lons }: RoutingTile): Flatbush {
  const boxes = new Flatbush(edgeFlags.length);
  for (let edge = 0; edge < edgeFlags.length; edge++) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let vertex = vertexOffsets[edge]!; vertex < vertexOffsets[edge + 1]!; vertex++) {
      west = Math.min(west, lons[vertex]!);
      south = Math.min(south, lats[vertex]!);
      east = Math.max(east, lons[vertex]!);
      north = Math.max(north, lats[vertex]!);
    }
    boxes.add(west, south, east, north);
  }
  boxes.finish();
  return boxes;
}
