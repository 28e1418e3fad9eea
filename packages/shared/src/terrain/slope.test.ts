import { getDestination, toRadians, type LatLon } from "../geo";
import { createSyntheticSource, type SyntheticTerrain } from "../testing";
import { getTileAt, getTileBbox } from "../tiles";
import { createElevationLoader } from "./elevationLoader";
import { getDeepestTerrainZoom } from "./resolution";
import { sampleTerrain } from "./sampleTerrain";
import { loadSlopeTile, type SlopeTile } from "./slope";

const ORIGIN = { lat: 47, lon: 11 };
const PLANE_GRADIENT = Math.tan(toRadians(37));

/** A 37° plane that faces 216.87°. */
function getPlaneElevationM(eastM: number, northM: number): number {
  return 2000 + PLANE_GRADIENT * (0.6 * eastM + 0.8 * northM);
}

function buildLoader(overrides: Partial<SyntheticTerrain> = {}) {
  return createElevationLoader(
    createSyntheticSource({ origin: ORIGIN, getElevationM: getPlaneElevationM, ...overrides }),
  );
}

function getTileCorner(point: LatLon): LatLon {
  const [west, , , north] = getTileBbox(getTileAt(point, getDeepestTerrainZoom(point.lat)));
  return { lat: north, lon: west };
}

function getMaxPlaneErrorDeg({ slopesDeg }: SlopeTile): number {
  return slopesDeg.reduce(
    (maxErrorDeg, slopeDeg) => Math.max(maxErrorDeg, Math.abs(slopeDeg - 37)),
    0,
  );
}

describe.each([
  { lat: 0, lon: 11 },
  { lat: 47, lon: 11 },
  { lat: 69, lon: 11 },
  { lat: -17, lon: -180 },
])("a 37° plane at $lat°, $lon°", (point) => {
  const origin = getTileCorner(point);
  const loader = buildLoader({ origin });

  it("reads 37° on a tile corner and in the four tiles around it", async () => {
    const neighbours = [45, 135, 225, 315].map((azimuthDeg) =>
      getDestination(origin, azimuthDeg, 15),
    );

    const samples = await sampleTerrain(loader, [origin, ...neighbours]);

    expect(samples.map((sample) => sample?.slopeDeg?.toFixed(1))).toEqual(Array(5).fill("37.0"));
  });

  it("reads 37 ± 0.5° in every pixel of a tile", async () => {
    const tile = await loadSlopeTile(loader, getTileAt(point, getDeepestTerrainZoom(point.lat)));

    expect(getMaxPlaneErrorDeg(tile!)).toBeLessThan(0.5);
  });
});

it("reads a 37° plane as 37 ± 0.5° beyond the deepest zoom", async () => {
  const tile = await loadSlopeTile(buildLoader(), getTileAt(ORIGIN, 12));

  expect(getMaxPlaneErrorDeg(tile!)).toBeLessThan(0.5);
});

describe("sampleTerrain", () => {
  it("interpolates the elevation between pixel centres", async () => {
    const [sample] = await sampleTerrain(buildLoader(), [ORIGIN]);

    expect(sample?.elevationM).toBeCloseTo(2000, 1);
  });

  it("reports the downhill direction as the aspect", async () => {
    const [sample] = await sampleTerrain(buildLoader(), [ORIGIN]);

    expect(sample?.aspectDeg).toBeCloseTo(216.87, 1);
  });

  it("reports no aspect on level ground", async () => {
    const samples = await sampleTerrain(buildLoader({ getElevationM: () => 580 }), [ORIGIN]);

    expect(samples).toEqual([{ elevationM: 580, slopeDeg: 0, aspectDeg: null }]);
  });

  it("reports no slope within 30 m of missing data", async () => {
    const loader = buildLoader({ getElevationM: (eastM) => (eastM < 28 ? 580 : NaN) });

    expect(await sampleTerrain(loader, [ORIGIN])).toEqual([
      { elevationM: 580, slopeDeg: null, aspectDeg: null },
    ]);
  });

  it("returns null at the index of a point without terrain", async () => {
    const loader = buildLoader({ getElevationM: (eastM) => (eastM < 1000 ? 580 : NaN) });

    const samples = await sampleTerrain(loader, [ORIGIN, { lat: 47, lon: 12 }, ORIGIN]);

    expect(samples.map((sample) => sample && sample.elevationM)).toEqual([580, null, 580]);
  });

  it("rejects when a point's tile cannot be loaded", async () => {
    const rejectRequest = () => Promise.reject(new Error("offline"));
    const loader = createElevationLoader({ readTile: rejectRequest, decodeImage: rejectRequest });

    await expect(sampleTerrain(loader, [ORIGIN])).rejects.toThrow("offline");
  });
});
