import { buildCamera } from "@toposcope/map/testing";

import { chooseFirstCamera } from "./firstCamera";

const position = { lat: 1, lon: 1 };
const rememberedCamera = buildCamera({ center: { lat: 2, lon: 2 } });
const firstView = { lat: 3, lon: 3, bearingDeg: 150 };

describe("chooseFirstCamera", () => {
  it("prefers the position", () => {
    expect(chooseFirstCamera({ position, rememberedCamera, firstView }).center).toEqual(position);
  });

  it("takes the remembered camera without a position", () => {
    expect(chooseFirstCamera({ position: null, rememberedCamera, firstView })).toBe(
      rememberedCamera,
    );
  });

  it("takes the server's first view on a first launch", () => {
    expect(chooseFirstCamera({ position: null, rememberedCamera: null, firstView })).toEqual({
      center: { lat: 3, lon: 3 },
      zoom: 12.3,
      bearingDeg: 150,
      pitchDeg: 72,
    });
  });
});
