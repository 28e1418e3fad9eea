import type { RidgeLine, TerrainGap } from "../panorama";
import { buildOutlines, findGapIndex } from "./outlines";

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
      [90.5, 2],
    ]);
  });
});

describe("findGapIndex", () => {
  const gaps: TerrainGap[] = [
    { startAzimuthDeg: 0, endAzimuthDeg: 40, distanceM: 9000, cause: "notCovered" },
    { startAzimuthDeg: 350, endAzimuthDeg: 360, distanceM: 4000, cause: "notCovered" },
  ];

  it("returns the less distant of two gaps on either side of north", () => {
    expect(findGapIndex(gaps, 5)).toBe(1);
  });

  it("returns −1 when no gap is near the azimuth", () => {
    expect(findGapIndex(gaps, 180)).toBe(-1);
  });
});
