import { buildCamera } from "../testing";
import { TileFailures } from "./tileFailures";

describe("affectsCenter", () => {
  it.each([
    ["the tile at the centre", { z: 12, x: 2048, y: 2048 }, true],
    ["a tile toward the horizon", { z: 12, x: 2048, y: 2040 }, false],
    ["a tile of a distant zoom", { z: 5, x: 16, y: 16 }, false],
  ])("after a failure of %s (%j) returns %p", async (_title, address, expected) => {
    const failures = new TileFailures();
    const readTile = failures.observeReader(() => Promise.reject(new Error("offline")));

    await Promise.allSettled([readTile("map", address)]);

    expect(failures.affectsCenter(buildCamera())).toBe(expected);
  });
});
