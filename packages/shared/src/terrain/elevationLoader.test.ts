import { createSyntheticSource, type SyntheticTerrain } from "../testing";
import { createElevationLoader } from "./elevationLoader";

/** The origin is the north-west corner of this tile, and of each of its ancestors. */
const ORIGIN = { lat: 0, lon: 0 };
const TILE = { z: 12, x: 2048, y: 2048 };

function buildSource(overrides: Partial<SyntheticTerrain> = {}) {
  return createSyntheticSource({
    origin: ORIGIN,
    getElevationM: (eastM, northM) => 1000 + 400 * Math.sin(eastM / 600) + 0.1 * northM,
    ...overrides,
  });
}

describe("loadTile", () => {
  it("derives a tile from its grandparent within 0.1 m, border pixels included", async () => {
    const stored = await createElevationLoader(buildSource()).loadTile(TILE);

    const derived = await createElevationLoader(buildSource({ maxZoom: 10 })).loadTile(TILE);

    const errorsM = derived!.map((elevationM, index) => Math.abs(elevationM - stored![index]!));
    expect(errorsM.reduce((a, b) => Math.max(a, b))).toBeLessThan(0.1);
  });

  it("keeps the edge of missing data in place in a derived tile", async () => {
    // 382 m is 20 pixels at zoom 12.
    const source = buildSource({
      maxZoom: 11,
      getElevationM: (eastM) => (eastM < 382 ? 500 : NaN),
    });

    const derived = await createElevationLoader(source).loadTile(TILE);

    expect([...derived!.subarray(18, 22)]).toEqual([500, 500, NaN, NaN]);
  });

  it("resolves to null when the stored ancestor has no data in the tile's area", async () => {
    const source = buildSource({
      maxZoom: 10,
      getElevationM: (eastM) => (eastM > 15_000 ? 500 : NaN),
    });

    expect(await createElevationLoader(source).loadTile(TILE)).toBeNull();
  });

  it("resolves to null when no ancestor is stored", async () => {
    expect(await createElevationLoader(buildSource({ maxZoom: -1 })).loadTile(TILE)).toBeNull();
  });

  it("requests no tile beyond the deepest zoom", async () => {
    const source = buildSource();
    const readTile = jest.fn(source.readTile);

    await createElevationLoader({ ...source, readTile }).loadTile({ z: 13, x: 4096, y: 4096 });

    expect(readTile.mock.calls.map(([, address]) => address.z)).toEqual([12, 12, 12, 12]);
  });

  it("rejects an image of the wrong size", async () => {
    const decodeImage = () =>
      Promise.resolve({ width: 1, height: 1, data: new Uint8ClampedArray(4) });

    await expect(
      createElevationLoader({ ...buildSource(), decodeImage }).loadTile(TILE),
    ).rejects.toThrow("Terrain tile 12/2048/2048 is 1 × 1 pixels, expected 512 × 512");
  });
});

describe("loadWindow", () => {
  it("has NaN for the pixels of a tile that cannot be loaded", async () => {
    const source = buildSource({ getElevationM: () => 500 });
    const loader = createElevationLoader({
      ...source,
      readTile: (kind, address) =>
        address.x === 0 ? source.readTile(kind, address) : Promise.reject(new Error("offline")),
    });

    const grid = await loader.loadWindow({ z: 1, left: 511, top: 0, width: 2, height: 1 });

    expect([...grid.elevationsM]).toEqual([500, NaN]);
  });
});
