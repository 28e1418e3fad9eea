import type { RidgeLine } from "../panorama";
import { buildOutlines } from "./outlines";

const TERRAIN = { ridges: [], gaps: [], horizonAltitudesDeg: Array<number>(3600).fill(2) };

function buildRidge(altitudeDeg: number): RidgeLine {
  return { points: [10, 11].map((azimuthDeg) => [azimuthDeg, altitudeDeg]), distanceM: 5000 };
}

describe("buildOutlines", () => {
  it("separates the skyline from the ridges beneath it", () => {
    const outlines = buildOutlines({ ...TERRAIN, ridges: [buildRidge(2), buildRidge(-1)] });

    expect(outlines.skyline).toEqual([buildRidge(2).points]);
    expect(outlines.innerRidges).toEqual([buildRidge(-1).points]);
  });

  it("starts hatching on the skyline at the azimuths of a gap", () => {
    const { gapHatching } = buildOutlines({
      ...TERRAIN,
      gaps: [{ startAzimuthDeg: 90, endAzimuthDeg: 91, distanceM: 8000, cause: "notCovered" }],
    });

    expect(gapHatching.map(([start]) => start)).toEqual([
      [90, 2],
      [90.6, 2],
    ]);
  });
});
