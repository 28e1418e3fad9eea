import { EARTH_RADIUS_M, toRadians, type LatLon } from "../geo";
import { computeStretchCost, type CostModel } from "./costModel";
import type { RoutingTile } from "./routingTile";
import type { Stretch } from "./stretch";

/** Stands for no arc, node or tile in the arrays of a graph. */
export const NONE = -1;

/**
 * The union of the tiles added so far, as adjacency lists in typed arrays. Edge `e` has the forward
 * arc `2e` and the backward arc `2e + 1`, so `arc ^ 1` is the reverse of `arc`.
 */
export class RoutingGraph {
  nodeCount = 0;
  edgeCount = 0;
  /** Earth-centred x, y and z of each node, in metres. */
  nodePositions = new Float64Array(0);
  /** The tile that has to be added before all arcs of a node are known, or `NONE`. */
  pendingTileIds = new Int32Array(0);
  firstArcs = new Int32Array(0);
  /** The next arc that leaves the same node, or `NONE`. */
  nextArcs = new Int32Array(0);
  arcTargets = new Int32Array(0);

  private readonly tiles: RoutingTile[] = [];
  /** Of each edge: its tile's index in `tiles`, and its index in that tile. */
  private edgeSources = new Int32Array(0);
  /** Only what lies on a tile border appears in two tiles, so nothing else is looked up by id. */
  private readonly borderNodes = new Map<number, number>();
  private readonly borderEdges = new Map<string, number>();
  private readonly arcCostsByModel = new Map<string, Float64Array>();

  /** Returns the graph's edge for each edge of `tile`. */
  addTile(tile: RoutingTile): Int32Array {
    this.reserveCapacity(
      this.nodeCount + tile.nodeIds.length,
      this.edgeCount + tile.edgeFlags.length,
    );
    this.tiles.push(tile);
    const nodes = this.addNodes(tile);
    const edges = new Int32Array(tile.edgeFlags.length);
    for (let tileEdge = 0; tileEdge < edges.length; tileEdge++) {
      edges[tileEdge] = crossesBorder(tile, tileEdge)
        ? this.addBorderEdge(tile, tileEdge, nodes)
        : this.addEdge(tile, tileEdge, nodes);
    }
    return edges;
  }

  getArcStretch(arc: number): Stretch {
    const tile = this.tiles[this.edgeSources[arc & ~1]!]!;
    const tileEdge = this.edgeSources[arc | 1]!;
    return {
      tile,
      flags: tile.edgeFlags[tileEdge]!,
      from: getEndVertex(tile, tileEdge, arc & 1),
      to: getEndVertex(tile, tileEdge, (arc & 1) ^ 1),
    };
  }

  /** Returns the cost of every arc, computing those of the tiles added since the last call. */
  getArcCosts(model: CostModel): Float64Array {
    const knownCosts = this.arcCostsByModel.get(model.key) ?? new Float64Array(0);
    if (knownCosts.length === 2 * this.edgeCount) return knownCosts;

    const costs = new Float64Array(2 * this.edgeCount);
    costs.set(knownCosts);
    for (let arc = knownCosts.length; arc < costs.length; arc++) {
      costs[arc] = computeStretchCost(model, this.getArcStretch(arc));
    }
    this.arcCostsByModel.set(model.key, costs);
    return costs;
  }

  /** Returns the graph's node for each node of `tile`. */
  private addNodes(tile: RoutingTile): Int32Array {
    const vertices = new Int32Array(tile.nodeIds.length);
    const isOnBorder = new Uint8Array(tile.nodeIds.length);
    for (let end = 0; end < tile.edgeNodes.length; end++) {
      const tileNode = tile.edgeNodes[end]!;
      vertices[tileNode] = getEndVertex(tile, end >> 1, end & 1);
      if (crossesBorder(tile, end >> 1)) isOnBorder[tileNode] = 1;
    }
    return vertices.map((vertex, tileNode) => {
      const nodeId = tile.nodeIds[tileNode]!;
      const nodeTileId = tile.nodeTileIds[tileNode]!;
      const knownNode = isOnBorder[tileNode] ? this.borderNodes.get(nodeId) : undefined;
      const node =
        knownNode ?? this.addNode({ lat: tile.lats[vertex]!, lon: tile.lons[vertex]! }, nodeTileId);
      if (isOnBorder[tileNode]) this.borderNodes.set(nodeId, node);
      if (nodeTileId === tile.tileId) this.pendingTileIds[node] = NONE;
      return node;
    });
  }

  private addNode(point: LatLon, tileId: number): number {
    const node = this.nodeCount++;
    const { x, y, z } = toCartesian(point);
    this.nodePositions[3 * node] = x;
    this.nodePositions[3 * node + 1] = y;
    this.nodePositions[3 * node + 2] = z;
    this.pendingTileIds[node] = tileId;
    this.firstArcs[node] = NONE;
    return node;
  }

  private addBorderEdge(tile: RoutingTile, tileEdge: number, nodes: Int32Array): number {
    const startNode = nodes[tile.edgeNodes[2 * tileEdge]!];
    const endNode = nodes[tile.edgeNodes[2 * tileEdge + 1]!];
    const key = `${startNode}/${endNode}/${tile.edgeFlags[tileEdge]}`;
    const edge = this.borderEdges.get(key) ?? this.addEdge(tile, tileEdge, nodes);
    this.borderEdges.set(key, edge);
    return edge;
  }

  private addEdge(tile: RoutingTile, tileEdge: number, nodes: Int32Array): number {
    const edge = this.edgeCount++;
    const startNode = nodes[tile.edgeNodes[2 * tileEdge]!]!;
    const endNode = nodes[tile.edgeNodes[2 * tileEdge + 1]!]!;
    this.edgeSources[2 * edge] = this.tiles.length - 1;
    this.edgeSources[2 * edge + 1] = tileEdge;
    this.addArc(2 * edge, startNode, endNode);
    this.addArc(2 * edge + 1, endNode, startNode);
    return edge;
  }

  private addArc(arc: number, source: number, target: number): void {
    this.arcTargets[arc] = target;
    this.nextArcs[arc] = this.firstArcs[source]!;
    this.firstArcs[source] = arc;
  }

  private reserveCapacity(nodeCount: number, edgeCount: number): void {
    this.nodePositions = growArray(this.nodePositions, 3 * nodeCount, Float64Array);
    this.pendingTileIds = growArray(this.pendingTileIds, nodeCount, Int32Array);
    this.firstArcs = growArray(this.firstArcs, nodeCount, Int32Array);
    this.nextArcs = growArray(this.nextArcs, 2 * edgeCount, Int32Array);
    this.arcTargets = growArray(this.arcTargets, 2 * edgeCount, Int32Array);
    this.edgeSources = growArray(this.edgeSources, 2 * edgeCount, Int32Array);
  }
}

export function toCartesian({ lat, lon }: LatLon) {
  const parallelRadiusM = EARTH_RADIUS_M * Math.cos(toRadians(lat));
  return {
    x: parallelRadiusM * Math.cos(toRadians(lon)),
    y: parallelRadiusM * Math.sin(toRadians(lon)),
    z: EARTH_RADIUS_M * Math.sin(toRadians(lat)),
  };
}

/** `side` is 0 for the start of the edge and 1 for its end. */
function getEndVertex(tile: RoutingTile, tileEdge: number, side: number): number {
  return tile.vertexOffsets[tileEdge + side]! - side;
}

function crossesBorder({ tileId, nodeTileIds, edgeNodes }: RoutingTile, tileEdge: number): boolean {
  return (
    nodeTileIds[edgeNodes[2 * tileEdge]!] !== tileId ||
    nodeTileIds[edgeNodes[2 * tileEdge + 1]!] !== tileId
  );
}

function growArray<Values extends Int32Array | Float64Array>(
  values: Values,
  minLength: number,
  ArrayType: new (length: number) => Values,
): Values {
  if (values.length >= minLength) return values;
  const grownValues = new ArrayType(2 * minLength);
  grownValues.set(values);
  return grownValues;
}
