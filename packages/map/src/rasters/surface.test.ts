import { createElevationLoader } from "@toposcope/shared/terrain";
import { createSyntheticSource } from "@toposcope/shared/testing";

import { createSurfaceLoader } from "./surface";

/** The terrain ends at the prime meridian, which is a tile border at every zoom. */
function createEdgeLoader(getElevationM: (northM: number) => number) {
  const source = createSyntheticSource({
    origin: { lat: 47, lon: 0 },
    getElevationM: (eastM, northM) => (eastM < 0 ? getElevationM(northM) : NaN),
  });
  return createSurfaceLoader(createElevationLoader(source));
}

const loadSurface = createEdgeLoader(() => 2000);
const INSIDE_TILE = { z: 8, x: 127, y: 90 };
const OUTSIDE_TILE = { z: 8, x: 128, y: 90 };

describe("createSurfaceLoader", () => {
  it("leaves real terrain unchanged up to its edge", async () => {
    const { elevationsM } = await loadSurface(INSIDE_TILE);

    expect(elevationsM[511]).toBe(2000);
  });

  it("descends from the edge by less than 50 m per 208 m cell", async () => {
    const profileM = [2000, ...(await loadSurface(OUTSIDE_TILE)).elevationsM.subarray(0, 512)];

    const stepsM = profileM
      .slice(1)
      .map((elevationM, index) => Math.abs(elevationM - profileM[index]!));
    expect(Math.max(...stepsM)).toBeLessThan(50);
  });

  it("levels ridges of 1,000 m to under 100 m within 10 km of the edge", async () => {
    const loadRidges = createEdgeLoader((northM) => 2000 + 500 * Math.sin(northM / 1000));

    const { elevationsM } = await loadRidges(OUTSIDE_TILE);

    const columnM = elevationsM.filter((_, index) => index % 512 === 48);
    expect(Math.max(...columnM) - Math.min(...columnM)).toBeLessThan(100);
  });

  it("reaches sea level far from the edge", async () => {
    expect((await loadSurface(OUTSIDE_TILE)).elevationsM[511]).toBe(0);
  });

  it("fades into haze over 24 pixels", async () => {
    const { haze } = await loadSurface(OUTSIDE_TILE);

    expect([haze![0], haze![11], haze![23]]).toEqual([expect.closeTo(0.08), 0.75, 1]);
  });
});
