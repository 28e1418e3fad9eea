import { buildViewport } from "../testing";
import { findFittingZoom, getPointsCenter } from "./fitCamera";

describe("getPointsCenter", () => {
  it("takes the short way across the antimeridian", () => {
    expect(
      getPointsCenter([
        { lat: 0, lon: 179 },
        { lat: 0, lon: -177 },
      ]).lon,
    ).toBeCloseTo(-179);
  });
});

describe("findFittingZoom", () => {
  it("leaves room for a label on either side", () => {
    // 1/1024 of the world is 288 points wide at zoom 9.17.
    const points = [-1, 1].map((side) => ({ x: 0.5 + side / 2048, y: 0.5, elevationM: 0 }));

    expect(findFittingZoom(buildViewport({ zoom: 15 }), points)).toBeCloseTo(9.15);
  });

  it("leaves room for a label above the top point", () => {
    // 1/1024 of the world is 688 points high at zoom 10.43.
    const points = [-1, 1].map((side) => ({ x: 0.5, y: 0.5 + side / 2048, elevationM: 0 }));

    expect(findFittingZoom(buildViewport({ zoom: 15 }), points)).toBeCloseTo(10.4);
  });

  it("keeps the lowest point above the credits in a low frame", () => {
    // 1/1024 of the world is 86 points high at zoom 7.43.
    const points = [-1, 1].map((side) => ({ x: 0.5, y: 0.5 + side / 2048, elevationM: 0 }));

    expect(findFittingZoom({ ...buildViewport({ zoom: 15 }), height: 150 }, points)).toBeCloseTo(
      7.4,
    );
  });

  it("zooms out for a summit that a pitched view would cut off", () => {
    const summit = { x: 0.5, y: 0.5, elevationM: 2000 };

    expect(findFittingZoom(buildViewport({ zoom: 15, pitchDeg: 60 }), [summit])).toBeCloseTo(13.7);
  });
});
