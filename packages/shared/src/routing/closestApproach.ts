import { getDistanceM, type LatLon } from "../geo";
import type { CostModel } from "./costModel";
import type { NetworkPoint } from "./edgeIndex";
import { NONE, toCartesian, type RoutingGraph } from "./graph";
import type { RoutingNetwork } from "./network";
import { getPointAt } from "./routingTile";
import { searchGraph } from "./search";
import { getMaxCost, listConnectors } from "./shortestPath";

/** Bounds the isolated trail fragments around the start that are tried. */
const MAX_COMPONENT_COUNT = 12;

/**
 * For two points that no trail joins, finds where to enter and leave one connected part of the
 * network so that the least distance is off trail. Resolves to null when that is the straight line.
 */
export async function findClosestApproach(
  network: RoutingNetwork,
  from: LatLon,
  to: LatLon,
  model: CostModel,
) {
  const { graph } = network;
  const components: Uint8Array[] = [];
  let best: { entry: NetworkPoint; exit: NetworkPoint } | null = null;
  let minOffTrailM = getDistanceM(from, to);

  while (components.length < MAX_COMPONENT_COUNT) {
    const isUntried = (edge: number) =>
      !components.some((nodes) => containsEdge(graph, nodes, edge));
    const entry = await network.findNearestPoint(from, model, isUntried);
    if (!entry || entry.distanceM >= minOffTrailM) break;

    const sources = listConnectors(graph, entry, model, "departure");
    const maxCost = getMaxCost(from, to, model);
    const { isSettled } = searchGraph(graph, {
      model,
      sources,
      targets: [],
      destination: to,
      maxCost,
    });
    components.push(isSettled);

    const exit = await findExit(network, isSettled, to, model);
    const offTrailM = exit ? entry.distanceM + getDistanceM(exit.point, to) : Infinity;
    if (!exit || offTrailM >= minOffTrailM) continue;
    best = { entry, exit };
    minOffTrailM = offTrailM;
  }
  return best;
}

async function findExit(
  network: RoutingNetwork,
  component: Uint8Array,
  to: LatLon,
  model: CostModel,
) {
  const isInComponent = (edge: number) => containsEdge(network.graph, component, edge);
  const nearbyExit = await network.findNearestPoint(to, model, isInComponent);
  if (nearbyExit) return nearbyExit;
  const closestNodePoint = findClosestNodePoint(network.graph, component, to);
  return closestNodePoint && network.findNearestPoint(closestNodePoint, model, isInComponent);
}

function containsEdge({ arcTargets }: RoutingGraph, component: Uint8Array, edge: number): boolean {
  return component[arcTargets[2 * edge]!] === 1 && component[arcTargets[2 * edge + 1]!] === 1;
}

function findClosestNodePoint(
  graph: RoutingGraph,
  component: Uint8Array,
  target: LatLon,
): LatLon | null {
  const { nodePositions: positions } = graph;
  const { x, y, z } = toCartesian(target);
  let closestNode = NONE;
  let minDistanceM = Infinity;
  component.forEach((isMember, node) => {
    if (!isMember) return;
    const distanceM = Math.hypot(
      positions[3 * node]! - x,
      positions[3 * node + 1]! - y,
      positions[3 * node + 2]! - z,
    );
    if (distanceM >= minDistanceM) return;
    closestNode = node;
    minDistanceM = distanceM;
  });
  if (closestNode === NONE) return null;
  const { tile, from } = graph.getArcStretch(graph.firstArcs[closestNode]!);
  return getPointAt(tile, from);
}
