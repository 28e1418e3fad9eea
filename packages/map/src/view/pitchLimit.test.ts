import { buildMapState } from "../testing";
import { getMaxPitchDeg } from "./pitchLimit";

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
