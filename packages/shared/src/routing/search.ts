import FlatQueue from "flatqueue";

import type { LatLon } from "../geo";
import type { CostModel } from "./costModel";
import { NONE, toCartesian, type RoutingGraph } from "./graph";

/** Keeps the heuristic below costs whose lengths are rounded to 32 bits. */
const HEURISTIC_MARGIN = 0.9999;

/** A node, and the cost between it and the point where the search starts or ends. */
export interface Terminal {
  node: number;
  cost: number;
}

export interface SearchRequest {
  model: CostModel;
  sources: Terminal[];
  /** Without targets, the search visits everything within `maxCost`. */
  targets: Terminal[];
  destination: LatLon;
  maxCost: number;
  /** Follows arcs against their direction. */
  isReversed?: boolean;
}

export interface SearchResult {
  /** Null when no target is reachable for less than `maxCost`. */
  path: { source: number; target: number; arcs: number[]; cost: number } | null;
  /** 1 for each node that the search expanded. */
  isSettled: Uint8Array;
  /** Tiles through which a cheaper path could lead. The result is final when there are none. */
  pendingTileIds: Set<number>;
}

/** A* with the straight line through the Earth as its heuristic, which needs no trigonometry. */
export function searchGraph(graph: RoutingGraph, request: SearchRequest): SearchResult {
  const { model, sources, targets } = request;
  const { firstArcs, nextArcs, arcTargets } = graph;
  const arcCosts = graph.getArcCosts(model);
  const reversal = request.isReversed ? 1 : 0;
  const frontier = new Frontier(graph, request.destination, model);
  const { nodeCosts, isSettled } = frontier;
  const pendingTileIds = new Set<number>();
  let bestCost = request.maxCost;
  let bestTarget = NONE;

  for (const { node, cost } of sources) frontier.relaxNode(node, cost, NONE);
  for (
    let node = frontier.settleNext(bestCost);
    node !== NONE;
    node = frontier.settleNext(bestCost)
  ) {
    const cost = nodeCosts[node]!;
    if (graph.pendingTileIds[node] !== NONE) pendingTileIds.add(graph.pendingTileIds[node]!);
    for (const target of targets) {
      if (target.node !== node || cost + target.cost >= bestCost) continue;
      bestCost = cost + target.cost;
      bestTarget = node;
    }
    for (let arc = firstArcs[node]!; arc !== NONE; arc = nextArcs[arc]!) {
      frontier.relaxNode(arcTargets[arc]!, cost + arcCosts[arc ^ reversal]!, arc);
    }
  }

  const path = bestTarget === NONE ? null : { ...frontier.tracePath(bestTarget), cost: bestCost };
  return { path, isSettled, pendingTileIds };
}

class Frontier {
  readonly nodeCosts: Float64Array;
  readonly isSettled: Uint8Array;
  private readonly parentArcs: Int32Array;
  private readonly queue = new FlatQueue<number>();
  private readonly goal: { x: number; y: number; z: number };
  private readonly costPerM: number;

  constructor(
    private readonly graph: RoutingGraph,
    destination: LatLon,
    model: CostModel,
  ) {
    this.nodeCosts = new Float64Array(graph.nodeCount).fill(Infinity);
    this.isSettled = new Uint8Array(graph.nodeCount);
    this.parentArcs = new Int32Array(graph.nodeCount);
    this.goal = toCartesian(destination);
    this.costPerM = model.minCostPerM * HEURISTIC_MARGIN;
  }

  relaxNode(node: number, cost: number, parentArc: number): void {
    if (cost >= this.nodeCosts[node]!) return;
    this.nodeCosts[node] = cost;
    this.parentArcs[node] = parentArc;
    const { nodePositions } = this.graph;
    const x = nodePositions[3 * node]! - this.goal.x;
    const y = nodePositions[3 * node + 1]! - this.goal.y;
    const z = nodePositions[3 * node + 2]! - this.goal.z;
    this.queue.push(node, cost + this.costPerM * Math.sqrt(x * x + y * y + z * z));
  }

  /** Returns the most promising unsettled node, or `NONE` when none can beat `maxCost`. */
  settleNext(maxCost: number): number {
    while (this.queue.length > 0 && this.queue.peekValue()! < maxCost) {
      const node = this.queue.pop()!;
      if (this.isSettled[node]) continue;
      this.isSettled[node] = 1;
      return node;
    }
    return NONE;
  }

  tracePath(target: number) {
    const arcs: number[] = [];
    let source = target;
    for (let arc = this.parentArcs[source]!; arc !== NONE; arc = this.parentArcs[source]!) {
      arcs.push(arc);
      source = this.graph.arcTargets[arc ^ 1]!;
    }
    return { source, target, arcs: arcs.reverse() };
  }
}
