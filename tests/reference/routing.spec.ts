import { expect, test } from "@playwright/test";
import { DEFAULT_ROUTING_PROFILE, TRAVEL_MODES, type Route } from "@toposcope/shared/route";
import {
  findShortestPath,
  getCostModel,
  getMaxCost,
  RoutingNetwork,
} from "@toposcope/shared/routing";

import { requireVariable } from "../support/environment";
import {
  downloadRoutingTiles,
  GARMISCH_BBOX,
  LIECHTENSTEIN_BBOX,
  mergeTiles,
  sampleNodePairs,
  type WeightedArc,
} from "../support/routingGraph";
import { runInspect } from "../support/runProgram";

const PAIR_COUNT = 40;
const REGIONS = [
  { name: "Liechtenstein", variable: "LIECHTENSTEIN_API_URL", bbox: LIECHTENSTEIN_BBOX },
  { name: "Garmisch", variable: "TYROL_API_URL", bbox: GARMISCH_BBOX },
];

function groupArcsBySource(arcs: WeightedArc[]): Map<number, WeightedArc[]> {
  const groups = new Map<number, WeightedArc[]>();
  for (const arc of arcs) groups.set(arc.sourceId, [...(groups.get(arc.sourceId) ?? []), arc]);
  return groups;
}

function runDijkstra(
  arcsBySource: Map<number, WeightedArc[]>,
  sourceId: number,
  targetId: number,
): number {
  const openCosts = new Map([[sourceId, 0]]);
  const settledIds = new Set<number>();
  while (openCosts.size > 0) {
    let [nodeId, nodeCost] = [sourceId, Infinity];
    openCosts.forEach((cost, id) => {
      if (cost < nodeCost) [nodeId, nodeCost] = [id, cost];
    });
    if (nodeId === targetId) return nodeCost;
    openCosts.delete(nodeId);
    settledIds.add(nodeId);
    for (const arc of arcsBySource.get(nodeId) ?? []) {
      if (settledIds.has(arc.targetId)) continue;
      openCosts.set(
        arc.targetId,
        Math.min(nodeCost + arc.cost, openCosts.get(arc.targetId) ?? Infinity),
      );
    }
  }
  return Infinity;
}

for (const { name, variable, bbox } of REGIONS) {
  for (const mode of TRAVEL_MODES) {
    test(`${mode} costs in ${name} equal Dijkstra's on the untiled graph`, async () => {
      const { tiles, readTile } = await downloadRoutingTiles(requireVariable(variable), bbox);
      const model = getCostModel({ ...DEFAULT_ROUTING_PROFILE, mode });
      const graph = mergeTiles(tiles, model);
      const arcsBySource = groupArcsBySource(graph.arcs);
      let connectedCount = 0;

      for (const [sourceId, targetId] of sampleNodePairs(graph, PAIR_COUNT)) {
        // An empty network makes each search load its own tiles.
        const network = new RoutingNetwork(readTile);
        const from = (await network.findNearestPoint(graph.points.get(sourceId)!, model))!;
        const to = (await network.findNearestPoint(graph.points.get(targetId)!, model))!;
        const path = await findShortestPath(network, from, to, model);

        const maxCost = getMaxCost(from.point, to.point, model);
        const expected = Math.min(maxCost, runDijkstra(arcsBySource, sourceId, targetId));
        expect(path?.cost ?? maxCost, `nodes ${sourceId} to ${targetId}`).toBeCloseTo(expected, 6);
        if (path) connectedCount++;
      }
      console.log(`${name}, ${mode}: ${connectedCount} of ${PAIR_COUNT} pairs are connected`);
      expect(connectedCount).toBeGreaterThan(PAIR_COUNT / 2);
    });
  }
}

test("inspect route climbs from Vaduz to Malbun on trails", async () => {
  const route = await runInspect<Route>(
    ["route", "47.141,9.5215", "47.1026,9.6083"],
    requireVariable("LIECHTENSTEIN_API_URL"),
  );

  expect(route.offTrailIndexes).toEqual([]);
  expect(route.ascentM - route.descentM).toBeCloseTo(1145, -2);
});
