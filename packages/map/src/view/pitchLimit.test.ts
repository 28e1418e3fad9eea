import { toMercator, type MercatorPoint } from "@toposcope/shared/geo";

import { buildMapState, buildViewport } from "../testing";
import { findUnobstructedPitchDeg, getMaxPitchDeg } from "./pitchLimit";

describe("getMaxPitchDeg", () => {
  it("allows a view of the horizon without a sheet", () => {
    expect(getMaxPitchDeg(buildMapState())).toBe(80);
  });

  it("keeps the horizon off the screen above a sheet", () => {
    const padding = { top: 47, right: 0, bottom: 450, left: 0 };

    expect(getMaxPitchDeg({ ...buildMapState(), padding })).toBe(68);
  });

  it("returns 0 in 2D", () => {
    expect(getMaxPitchDeg({ ...buildMapState(), is3d: false })).toBe(0);
  });
});

describe("findUnobstructedPitchDeg", () => {
  const viewport = buildViewport({ pitchDeg: 72 });

  it("keeps the pitch over flat ground", () => {
    expect(findUnobstructedPitchDeg(viewport, () => 0)).toBe(72);
  });

  it("clears by 15° a slope that rises toward the camera at 26.6°", () => {
    const equatorLengthM = 40_075_000;
    const centerY = toMercator(viewport.camera.center).y;
    const getElevationM = ({ y }: MercatorPoint) => ((y - centerY) * equatorLengthM) / 2;

    expect(findUnobstructedPitchDeg(viewport, getElevationM)).toBe(48);
  });
});
