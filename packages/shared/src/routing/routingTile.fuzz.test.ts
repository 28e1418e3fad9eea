import fc from "fast-check";
import Pbf from "pbf";

import { decodeRoutingTile, type RoutingTile } from "./routingTile";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };
/** Version, counts, two nodes, one edge and two vertices. */
const TILE_VALUES = [1, 2, 1, 2, 5, 0, 0, 1, 0, 0, 0, 1, 2, 2, 10, 10, 0, 0, 1, 1, 0, 0];

function encodeWithValue(changedIndex: number, changedValue: number): Uint8Array {
  const writer = new Pbf();
  TILE_VALUES.forEach((value, index) =>
    writer.writeSVarint(index === changedIndex ? changedValue : value),
  );
  return writer.finish();
}

const corruptTiles = fc
  .tuple(fc.nat(TILE_VALUES.length - 1), fc.oneof(fc.integer({ min: -3, max: 3 }), fc.integer()))
  .map(([index, value]) => encodeWithValue(index, value));
/** The first byte is the encoded format version. */
const randomTiles = fc.uint8Array({ maxLength: 40 }).map((bytes) => Uint8Array.of(2, ...bytes));

function decodeOrNull(bytes: Uint8Array): RoutingTile | null {
  try {
    return decodeRoutingTile(7, bytes);
  } catch (error) {
    // A RangeError means that an array was allocated for an unchecked count.
    expect(error).toHaveProperty("name", "Error");
    return null;
  }
}

it("refuses any bytes, or returns a tile whose edges refer to its own nodes and vertices", () => {
  fc.assert(
    fc.property(fc.oneof(corruptTiles, randomTiles), (bytes) => {
      const tile = decodeOrNull(bytes);
      if (!tile) return;

      expect(tile.edgeNodes.every((node) => node in tile.nodeIds)).toBe(true);
      expect(tile.vertexOffsets.at(-1)).toBe(tile.lats.length);
    }),
    PROPERTY_OPTIONS,
  );
});
