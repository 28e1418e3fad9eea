import Pbf from "pbf";

import { decodeRoutingTile } from "./routingTile";
import { describeWay } from "./wayFlags";

/** The tile of the server's TestGetRoutingTile: a T2 path that leaves the tile to the east. */
const TILE_VALUES = [
  1, 2, 1, 2, 1000, 0, 0, 1, 1, 0, 0, 1, 0b11_101_010, 2, 10_000, 87_800, -100_000, 0, 0, 200, 0, 0,
];

function decodeValues(values: number[]) {
  const writer = new Pbf();
  values.forEach((value) => writer.writeSVarint(value));
  return decodeRoutingTile(7, writer.finish());
}

it("decodes nodes and vertices", () => {
  expect(decodeValues(TILE_VALUES)).toMatchObject({
    nodeIds: Float64Array.of(1000, 1001),
    nodeTileIds: Int32Array.of(7, 8),
    lons: Float64Array.of(0.0878, 0.088),
    elevationsM: Float32Array.of(NaN, NaN),
  });
});

it("decodes the flags of an edge", () => {
  expect(describeWay(decodeValues(TILE_VALUES).edgeFlags[0]!)).toEqual({
    kind: "path",
    sacGrade: 2,
    structure: null,
  });
});

it("refuses another format version", () => {
  expect(() => decodeValues([2])).toThrow("format version 2, expected 1");
});

it("refuses a truncated tile", () => {
  expect(() => decodeValues(TILE_VALUES.slice(0, -1))).toThrow();
});
