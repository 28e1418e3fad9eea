import type { LatLon } from "@toposcope/shared/geo";
import { createElevationLoader } from "@toposcope/shared/terrain";
import { createSyntheticSource, type SyntheticTerrain } from "@toposcope/shared/testing";
import { getTileAt } from "@toposcope/shared/tiles";

import type { SteepnessFilter } from "../mapProtocol";
import { createSteepnessLoader, paintSteepness, type SteepnessLoader } from "./steepness";

const ORIGIN = { lat: 47, lon: 11 };
const OVERLAY_ZOOMS = [10, 11, 12, 13, 14, 15];
const GRADIENT_37_DEG = 0.75355;
const RED = [220, 38, 38, 140];
const DIMMED_RED = [220, 38, 38, 41];
const GREY = [107, 114, 128, 140];

function createLoader(getElevationM: SyntheticTerrain["getElevationM"], origin: LatLon = ORIGIN) {
  return createSteepnessLoader(
    createElevationLoader(createSyntheticSource({ origin, getElevationM })),
  );
}

async function readFirstPixel(
  load: SteepnessLoader,
  z: number,
  filter: SteepnessFilter | null = null,
) {
  return [...paintSteepness(await load(getTileAt(ORIGIN, z), filter)).data.subarray(0, 4)];
}

describe.each([0, 47, 69])("a 37° plane at latitude %d°", (lat) => {
  const origin = { lat, lon: 11.07 };
  const loadSteepness = createLoader(
    (eastM, northM) => (eastM + northM) * GRADIENT_37_DEG * Math.SQRT1_2,
    origin,
  );

  it.each(OVERLAY_ZOOMS)("reads 37 ± 0.5° at zoom %d, up to the tile's borders", async (z) => {
    const { slopesDeg } = (await loadSteepness(getTileAt(origin, z), null))!;

    const maxErrorDeg = slopesDeg.reduce(
      (max, slopeDeg) => Math.max(max, Math.abs(slopeDeg - 37)),
      0,
    );
    expect(maxErrorDeg).toBeLessThan(0.5);
  });
});

it("keeps the band of a ridge's 75 m flanks at the lowest overlay zoom", async () => {
  const origin = { lat: 0.1, lon: 11.07 };
  const loadSteepness = createLoader(
    (eastM) => 1000 + Math.max(0, 75 - Math.abs(eastM)) * GRADIENT_37_DEG,
    origin,
  );

  const { slopesDeg } = (await loadSteepness(getTileAt(origin, 10), null))!;

  expect(Math.max(...slopesDeg.subarray(0, 512))).toBeGreaterThanOrEqual(35);
});

describe("paintSteepness", () => {
  it.each([
    [26.9, [0, 0, 0, 0]],
    [27, [250, 204, 21, 140]],
    [30, [249, 115, 22, 140]],
    [35, RED],
    [40, RED],
    [40.1, [109, 40, 217, 140]],
    [NaN, GREY],
  ])("paints %d° as %j", (slopeDeg, expected) => {
    const tile = { slopesDeg: Float32Array.of(slopeDeg), filterMatches: Float32Array.of(1) };

    expect([...paintSteepness(tile).data.subarray(0, 4)]).toEqual(expected);
  });

  it("greys distant tiles, whose slope is not computed", async () => {
    expect(
      await readFirstPixel(
        createLoader(() => 1000),
        9,
      ),
    ).toEqual(GREY);
  });

  it("greys a tile whose terrain cannot be read", async () => {
    const elevationLoader = createElevationLoader({
      readTile: () => Promise.reject(new Error("offline")),
      decodeImage: jest.fn(),
    });

    expect(await readFirstPixel(createSteepnessLoader(elevationLoader), 10)).toEqual(GREY);
  });
});

describe("the filter, on a west-facing slope", () => {
  // The first pixel of the zoom 15 tile is within 700 m of 2,000 m.
  const loadSteepness = createLoader((eastM) => 2000 + eastM * GRADIENT_37_DEG);

  it.each([
    [{ aspectSectors: [6] }, RED],
    [{ aspectSectors: [0, 1, 2] }, DIMMED_RED],
    [{ minElevationM: 1000, maxElevationM: 3000 }, RED],
    [{ minElevationM: 3000 }, DIMMED_RED],
    [{ maxElevationM: 1000 }, DIMMED_RED],
  ])("%j paints %j", async (limits, expected) => {
    const filter = { aspectSectors: [], minElevationM: null, maxElevationM: null, ...limits };

    expect(await readFirstPixel(loadSteepness, 15, filter)).toEqual(expected);
  });
});
