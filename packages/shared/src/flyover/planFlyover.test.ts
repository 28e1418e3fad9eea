import { createElevationLoader } from "../terrain";
import type { TileReader } from "../tiles";
import { planFlyover } from "./planFlyover";

const SAMPLES = [
  { lat: 47, lon: 11, distanceM: 0, elevationM: 600 },
  { lat: 47.001, lon: 11, distanceM: 111, elevationM: 600 },
];

const readOfflineTile: TileReader = () => Promise.reject(new Error("Network Error"));

function planPath(readTile: TileReader, requiresCompleteTerrain: boolean) {
  const loader = createElevationLoader({ readTile, decodeImage: jest.fn() });
  return planFlyover(loader, { samples: SAMPLES, ascentM: 0, requiresCompleteTerrain });
}

it("plans a path without the tiles that cannot be loaded", async () => {
  expect(await planPath(readOfflineTile, false)).toMatchObject({ durationS: 15 });
});

describe("with requiresCompleteTerrain", () => {
  it("rejects when a tile cannot be loaded", async () => {
    await expect(planPath(readOfflineTile, true)).rejects.toThrow("Network Error");
  });

  it("plans a path where the server has no terrain", async () => {
    expect(await planPath(() => Promise.resolve(null), true)).toMatchObject({ durationS: 15 });
  });
});
