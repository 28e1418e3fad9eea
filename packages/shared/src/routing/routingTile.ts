import Pbf from "pbf";

import { getDistanceM } from "../geo";
import type { PathPoint } from "../route";
import { formatTileKey, ROUTING_TILE_ZOOM, type TileAddress } from "../tiles";

export const ROUTING_FORMAT_VERSION = 1;
export const UNITS_PER_DEGREE = 1e6;
const MISSING_ELEVATION_DM = -100_000;
const TILES_PER_ROW = 2 ** ROUTING_TILE_ZOOM;

/** A decoded routing tile. docs/routes.md describes the format. */
export interface RoutingTile {
  tileId: number;

  /** OSM ids, which can exceed 32 bits. */
  nodeIds: Float64Array;
  /** The tile that contains each node, and so lists all of its edges. */
  nodeTileIds: Int32Array;

  /** Edge `e` runs from node `edgeNodes[2e]` to node `edgeNodes[2e + 1]`. */
  edgeNodes: Int32Array;
  edgeFlags: Uint16Array;
  /** Edge `e` has the vertices from `vertexOffsets[e]` up to, excluding, `vertexOffsets[e + 1]`. */
  vertexOffsets: Int32Array;

  lats: Float64Array;
  lons: Float64Array;
  /** NaN where terrain is missing. */
  elevationsM: Float32Array;
  slopesDeg: Uint8Array;
  /** From each vertex to the next one of its edge. */
  segmentLengthsM: Float32Array;
}

export function getTileId({ x, y }: Pick<TileAddress, "x" | "y">): number {
  return y * TILES_PER_ROW + x;
}

export function getTileAddress(tileId: number): TileAddress {
  return { z: ROUTING_TILE_ZOOM, x: tileId % TILES_PER_ROW, y: Math.floor(tileId / TILES_PER_ROW) };
}

export function decodeRoutingTile(tileId: number, bytes: Uint8Array): RoutingTile {
  const tileKey = formatTileKey(getTileAddress(tileId));
  const reader = new Pbf(bytes);
  const version = reader.readSVarint();
  if (version !== ROUTING_FORMAT_VERSION) {
    throw new Error(
      `Routing tile ${tileKey} has format version ${version}, expected ${ROUTING_FORMAT_VERSION}`,
    );
  }
  const nodeCount = reader.readSVarint();
  const edgeCount = reader.readSVarint();
  const vertexCount = reader.readSVarint();
  // Every element takes at least one byte, which bounds the arrays that a corrupt tile allocates.
  if ([nodeCount, edgeCount, vertexCount].some((count) => count < 0 || count > bytes.length)) {
    throw new Error(
      `Routing tile ${tileKey} declares ${nodeCount} nodes, ${edgeCount} edges and ${vertexCount} vertices in ${bytes.length} bytes`,
    );
  }
  const tile = {
    tileId,
    ...readNodes(reader, nodeCount, tileId),
    ...readEdges(reader, edgeCount),
    ...readVertices(reader, vertexCount),
  };
  if (reader.pos !== bytes.length) {
    throw new Error(`Routing tile ${tileKey} has ${bytes.length} bytes, expected ${reader.pos}`);
  }
  if (!hasValidEdges(tile)) {
    throw new Error(`Routing tile ${tileKey} has an edge with an invalid node or vertex index`);
  }
  return tile;
}

function hasValidEdges({ nodeIds, edgeNodes, vertexOffsets, lats }: RoutingTile): boolean {
  return (
    edgeNodes.every((node) => node >= 0 && node < nodeIds.length) &&
    vertexOffsets.every((offset, edge) => edge === 0 || offset > vertexOffsets[edge - 1]!) &&
    vertexOffsets.at(-1) === lats.length
  );
}

function readNodes(reader: Pbf, nodeCount: number, tileId: number) {
  const nodeIds = new Float64Array(nodeCount);
  const nodeTileIds = new Int32Array(nodeCount);
  let nodeId = 0;
  for (let node = 0; node < nodeCount; node++) {
    nodeId += reader.readSVarint();
    nodeIds[node] = nodeId;
    nodeTileIds[node] = tileId + getTileId({ x: reader.readSVarint(), y: reader.readSVarint() });
  }
  return { nodeIds, nodeTileIds };
}

function readEdges(reader: Pbf, edgeCount: number) {
  const edgeNodes = new Int32Array(2 * edgeCount);
  const edgeFlags = new Uint16Array(edgeCount);
  const vertexOffsets = new Int32Array(edgeCount + 1);
  let endNode = 0;
  for (let edge = 0; edge < edgeCount; edge++) {
    const startNode = endNode + reader.readSVarint();
    endNode = startNode + reader.readSVarint();
    edgeNodes[2 * edge] = startNode;
    edgeNodes[2 * edge + 1] = endNode;
    edgeFlags[edge] = reader.readSVarint();
    vertexOffsets[edge + 1] = vertexOffsets[edge]! + reader.readSVarint();
  }
  return { edgeNodes, edgeFlags, vertexOffsets };
}

function readVertices(reader: Pbf, vertexCount: number) {
  const lats = new Float64Array(vertexCount);
  const lons = new Float64Array(vertexCount);
  const elevationsM = new Float32Array(vertexCount);
  const slopesDeg = new Uint8Array(vertexCount);
  const segmentLengthsM = new Float32Array(vertexCount);
  let latUnits = 0;
  let lonUnits = 0;
  let elevationDm = 0;
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    latUnits += reader.readSVarint();
    lonUnits += reader.readSVarint();
    elevationDm += reader.readSVarint();
    lats[vertex] = latUnits / UNITS_PER_DEGREE;
    lons[vertex] = lonUnits / UNITS_PER_DEGREE;
    elevationsM[vertex] = elevationDm === MISSING_ELEVATION_DM ? NaN : elevationDm / 10;
    slopesDeg[vertex] = reader.readSVarint();
  }
  for (let vertex = 0; vertex < vertexCount - 1; vertex++) {
    segmentLengthsM[vertex] = getDistanceM(
      { lat: lats[vertex]!, lon: lons[vertex]! },
      { lat: lats[vertex + 1]!, lon: lons[vertex + 1]! },
    );
  }
  return { lats, lons, elevationsM, slopesDeg, segmentLengthsM };
}

/** `position` is a vertex index plus the fraction of the way to the next vertex. */
export function getPointAt(tile: RoutingTile, position: number): PathPoint {
  const elevationM = interpolateValues(tile.elevationsM, position);
  return {
    lat: interpolateValues(tile.lats, position),
    lon: interpolateValues(tile.lons, position),
    elevationM: Number.isNaN(elevationM) ? null : elevationM,
  };
}

function interpolateValues(values: Float32Array | Float64Array, position: number): number {
  const start = values[Math.floor(position)]!;
  return start + (position % 1) * (values[Math.ceil(position)]! - start);
}
