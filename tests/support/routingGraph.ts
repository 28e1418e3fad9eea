import type { Bbox, LatLon } from "@toposcope/shared/geo";
import {
  computeStretchCost,
  decodeRoutingTile,
  getPointAt,
  getTileId,
  type CostModel,
  type RoutingTile,
} from "@toposcope/shared/routing";
import {
  formatTileKey,
  listTilesInBbox,
  ROUTING_TILE_ZOOM,
  type TileReader,
} from "@toposcope/shared/tiles";
import fc from "fast-check";

/** Each box contains every way of its extract, including those that leave the extract's area. */
export const LIECHTENSTEIN_BBOX: Bbox = [9.3, 46.9, 9.8, 47.45];
export const GARMISCH_BBOX: Bbox = [10.9, 47.35, 11.25, 47.6];

export interface WeightedArc {
  sourceId: number;
  targetId: number;
  cost: number;
}

/** A region as one plain graph, keyed by OSM node id. It has only the arcs that a model allows. */
export interface UntiledGraph {
  points: Map<number, LatLon>;
  arcs: WeightedArc[];
}

/** Downloads every routing tile of `bbox`. `readTile` then serves them from memory. */
export async function downloadRoutingTiles(apiUrl: string, bbox: Bbox) {
  const bodies = new Map<number, Uint8Array>();
  for (const address of listTilesInBbox(bbox, ROUTING_TILE_ZOOM)) {
    const response = await fetch(`${apiUrl}/tiles/routing/${formatTileKey(address)}`);
    if (!response.ok) throw new Error(`GET ${response.url} failed with status ${response.status}`);
    if (response.status === 200)
      bodies.set(getTileId(address), new Uint8Array(await response.arrayBuffer()));
  }
  const readTile: TileReader = (_kind, address) =>
    Promise.resolve(bodies.get(getTileId(address)) ?? null);
  const tiles = [...bodies].map(([tileId, body]) => decodeRoutingTile(tileId, body));
  return { bodies: [...bodies.values()], tiles, readTile };
}

export function mergeTiles(tiles: RoutingTile[], model: CostModel): UntiledGraph {
  const graph: UntiledGraph = { points: new Map(), arcs: [] };
  for (const tile of tiles) {
    const getVertex = (end: number) => tile.vertexOffsets[Math.ceil(end / 2)]! - (end % 2);
    tile.edgeNodes.forEach((node, end) => {
      const flags = tile.edgeFlags[end >> 1]!;
      const from = getVertex(end);
      const cost = computeStretchCost(model, { tile, flags, from, to: getVertex(end ^ 1) });
      const sourceId = tile.nodeIds[node]!;
      graph.points.set(sourceId, getPointAt(tile, from));
      if (cost < Infinity)
        graph.arcs.push({ sourceId, targetId: tile.nodeIds[tile.edgeNodes[end ^ 1]!]!, cost });
    });
  }
  return graph;
}

/** Returns the same pairs of OSM node ids on every run. */
export function sampleNodePairs({ arcs }: UntiledGraph, pairCount: number): [number, number][] {
  const nodeId = fc.nat(arcs.length - 1).map((index) => arcs[index]!.sourceId);
  return fc.sample(fc.tuple(nodeId, nodeId), { seed: 1, numRuns: pairCount, unbiased: true });
}
