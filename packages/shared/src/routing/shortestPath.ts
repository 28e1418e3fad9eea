import { getAzimuthDeg, getDestination, getDistanceM, type LatLon } from "../geo";
import { computeStretchCost, type CostModel } from "./costModel";
import type { NetworkPoint } from "./edgeIndex";
import type { RoutingGraph } from "./graph";
import { listTileIdsAround, type RoutingNetwork } from "./network";
import { searchGraph, type SearchResult, type Terminal } from "./search";
import type { Stretch } from "./stretch";

/** A path that costs more than 4 × the straight line plus 12 hours counts as no path. */
const MAX_DETOUR_FACTOR = 4;
const MAX_DETOUR_MINUTES = 720;
const MAX_NEW_TILE_COUNT = 300;
const CORRIDOR_RADIUS_M = 1000;

export interface NetworkPath {
  cost: number;
  stretches: Stretch[];
  /** False when a tile that could hold a cheaper path was not loaded. */
  isOptimal: boolean;
}

interface Connector extends Terminal {
  stretch: Stretch;
}

export function getMaxCost(from: LatLon, to: LatLon, model: CostModel): number {
  return MAX_DETOUR_FACTOR * getDistanceM(from, to) * model.minCostPerM + MAX_DETOUR_MINUTES;
}

/** Loads the tiles along the straight line in one batch, which saves a search most of its rounds. */
export async function loadCorridor(
  network: RoutingNetwork,
  from: LatLon,
  to: LatLon,
): Promise<void> {
  const azimuthDeg = getAzimuthDeg(from, to);
  const stepCount = Math.floor(getDistanceM(from, to) / CORRIDOR_RADIUS_M);
  const centers = Array.from({ length: stepCount }, (_, step) =>
    getDestination(from, azimuthDeg, (step + 0.5) * CORRIDOR_RADIUS_M),
  );
  await network.loadTiles(
    centers.flatMap((center) => listTileIdsAround(center, CORRIDOR_RADIUS_M)),
  );
}

/**
 * Finds the cheapest path, loading tiles until no unloaded one can hold a cheaper path. Resolves
 * to null when there is none. Rejects when that cannot be decided because a tile is unreadable.
 */
export async function findShortestPath(
  network: RoutingNetwork,
  from: NetworkPoint,
  to: NetworkPoint,
  model: CostModel,
): Promise<NetworkPath | null> {
  const maxTileCount = network.tileCount + MAX_NEW_TILE_COUNT;
  for (;;) {
    const { path, pendingTileIds } = searchLoadedTiles(network.graph, from, to, model);
    if (pendingTileIds.size === 0) return path && { ...path, isOptimal: true };
    if (!path && isDisconnected(network.graph, from, to, model)) return null;
    if (network.tileCount < maxTileCount && (await network.loadTiles(pendingTileIds))) continue;

    if (!path) network.assertTilesReadable(pendingTileIds);
    return path && { ...path, isOptimal: false };
  }
}

function searchLoadedTiles(
  graph: RoutingGraph,
  from: NetworkPoint,
  to: NetworkPoint,
  model: CostModel,
) {
  const sources = listConnectors(graph, from, model, "departure");
  const targets = listConnectors(graph, to, model, "arrival");
  const directPath = findPathWithinEdge(graph, from, to, model);
  const maxCost = directPath?.cost ?? getMaxCost(from.point, to.point, model);
  const { path, pendingTileIds } = searchGraph(graph, {
    model,
    sources,
    targets,
    destination: to.point,
    maxCost,
  });
  return { path: path ? joinStretches(graph, path, sources, targets) : directPath, pendingTileIds };
}

/**
 * Searches backward from `to`. A destination on an isolated trail is recognised at once this way,
 * whereas the forward search would first load every tile within its cost limit.
 */
function isDisconnected(
  graph: RoutingGraph,
  from: NetworkPoint,
  to: NetworkPoint,
  model: CostModel,
): boolean {
  const { pendingTileIds } = searchGraph(graph, {
    model,
    sources: listConnectors(graph, to, model, "arrival"),
    targets: [],
    destination: from.point,
    maxCost: getMaxCost(from.point, to.point, model),
    isReversed: true,
  });
  return pendingTileIds.size === 0;
}

/** Connects a point with the two nodes of its edge, cheapest first. */
export function listConnectors(
  graph: RoutingGraph,
  { edge, offset }: NetworkPoint,
  model: CostModel,
  role: "departure" | "arrival",
): Connector[] {
  const position = graph.getArcStretch(2 * edge).from + offset;
  const connectors = [2 * edge, 2 * edge + 1].map((arc) => {
    const isDeparture = role === "departure";
    const stretch = { ...graph.getArcStretch(arc), [isDeparture ? "from" : "to"]: position };
    const node = graph.arcTargets[isDeparture ? arc : arc ^ 1]!;
    return { node, cost: computeStretchCost(model, stretch), stretch };
  });
  return connectors.filter(({ cost }) => cost < Infinity).sort((a, b) => a.cost - b.cost);
}

function findPathWithinEdge(
  graph: RoutingGraph,
  from: NetworkPoint,
  to: NetworkPoint,
  model: CostModel,
) {
  if (from.edge !== to.edge) return null;
  const edge = graph.getArcStretch(2 * from.edge);
  const stretch = { ...edge, from: edge.from + from.offset, to: edge.from + to.offset };
  const cost = computeStretchCost(model, stretch);
  return cost < Infinity ? { cost, stretches: [stretch] } : null;
}

function joinStretches(
  graph: RoutingGraph,
  { source, target, arcs, cost }: NonNullable<SearchResult["path"]>,
  sources: Connector[],
  targets: Connector[],
) {
  const stretches = [
    sources.find(({ node }) => node === source)!.stretch,
    ...arcs.map((arc) => graph.getArcStretch(arc)),
    targets.find(({ node }) => node === target)!.stretch,
  ];
  return { cost, stretches };
}
