import { fromMercator, toMercator } from "@toposcope/shared/geo";

import { buildViewport } from "../testing";
import { createScene } from "./scene";

describe("isBehindTerrain", () => {
  // At 70° pitch the sight line passes 405 m above ground 1,112 m before the map's centre.
  it.each([
    [300, false],
    [600, true],
  ])("with a %d m ridge 1.1 km toward the camera returns %p", (ridgeHeightM, expected) => {
    const scene = createScene(buildViewport({ pitchDeg: 70 }), (point) =>
      Math.abs(fromMercator(point).lat + 0.01) < 0.001 ? ridgeHeightM : 0,
    );

    expect(scene.isBehindTerrain(toMercator({ lat: 0, lon: 0 }))).toBe(expected);
  });
});
