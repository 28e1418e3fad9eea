import Pbf from "pbf";

import { EARTH_RADIUS_M, toDegrees, toRadians, type LatLon } from "../geo";
import type { SacGrade } from "../route";
import {
  ROUTING_FORMAT_VERSION,
  UNITS_PER_DEGREE,
  WAY_CLASS_SHIFT,
  WAY_CLASSES,
  WAY_FLAGS,
  type WayClass,
} from "../routing";
import { getTileAt, type TileAddress } from "../tiles";
import type { SyntheticTerrain } from "./syntheticTerrain";

export type Offset = [eastM: number, northM: number];

export interface SyntheticWay {
  /** Ways join where they have a point in common. */
  offsets: Offset[];
  wayClass?: WayClass;
  sacGrade?: SacGrade;
  /** Defaults to access on foot. */
  flags?: (keyof typeof WAY_FLAGS)[];
  slopeDeg?: number;
}

export function offsetPoint(origin: LatLon, [eastM, northM]: Offset): LatLon {
  return {
    lat: origin.lat + toDegrees(northM / EARTH_RADIUS_M),
    lon: origin.lon + toDegrees(eastM / EARTH_RADIUS_M / Math.cos(toRadians(origin.lat))),
  };
}

/** Encodes a routing tile with one edge per segment of `ways`, or null when it has no edge. */
export function renderRoutingTile(
  terrain: SyntheticTerrain,
  ways: SyntheticWay[],
  address: TileAddress,
): Uint8Array | null {
  const edges = listSegments(terrain, ways, address.z).filter(({ ends: [start, end] }) =>
    (["x", "y"] as const).every(
      (axis) => (start.tile[axis] - address[axis]) * (end.tile[axis] - address[axis]) <= 0,
    ),
  );
  if (edges.length === 0) return null;

  const vertices = edges.flatMap(({ way, ends }) => ends.map((node) => ({ way, node })));
  const nodes = [...new Set(vertices.map(({ node }) => node))];
  const getDelta = createDeltaEncoder();
  const writer = new Pbf();
  [
    ...[ROUTING_FORMAT_VERSION, nodes.length, edges.length, vertices.length],
    ...nodes.flatMap(({ id, tile }) => [
      getDelta("id", id),
      tile.x - address.x,
      tile.y - address.y,
    ]),
    ...edges.flatMap(({ way, ends }) => [
      ...ends.map((node) => getDelta("node", nodes.indexOf(node))),
      encodeFlags(way),
      ends.length,
    ]),
    ...vertices.flatMap(({ way, node }) => [
      getDelta("lat", node.lat * UNITS_PER_DEGREE),
      getDelta("lon", node.lon * UNITS_PER_DEGREE),
      getDelta("elevation", node.elevationM * 10),
      way.slopeDeg ?? 0,
    ]),
  ].forEach((value) => writer.writeSVarint(value));
  return writer.finish();
}

function listSegments(
  { origin, getElevationM }: SyntheticTerrain,
  ways: SyntheticWay[],
  zoom: number,
) {
  const nodes = new Map(
    ways
      .flatMap(({ offsets }) => offsets)
      .map((offset, id) => {
        const point = offsetPoint(origin, offset);
        const node = {
          id,
          ...point,
          elevationM: getElevationM(...offset),
          tile: getTileAt(point, zoom),
        };
        return [String(offset), node];
      }),
  );
  return ways.flatMap((way) => {
    const wayNodes = way.offsets.map((offset) => nodes.get(String(offset))!);
    return wayNodes.slice(1).map((end, index) => ({ way, ends: [wayNodes[index]!, end] as const }));
  });
}

function encodeFlags({
  wayClass = "path",
  sacGrade,
  flags = ["footAccess"],
}: SyntheticWay): number {
  const fields = (sacGrade ?? 0) | (WAY_CLASSES.indexOf(wayClass) << WAY_CLASS_SHIFT);
  return flags.reduce((bits, name) => bits | WAY_FLAGS[name], fields);
}

function createDeltaEncoder() {
  const previousValues = new Map<string, number>();
  return (field: string, value: number) => {
    const delta = Math.round(value) - (previousValues.get(field) ?? 0);
    previousValues.set(field, Math.round(value));
    return delta;
  };
}
