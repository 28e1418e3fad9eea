import { decodeTerrarium, encodeTerrarium } from "./terrarium";

describe.each([
  [0, [128, 0, 0, 255]],
  [2717, [138, 157, 0, 255]],
  [-430.5, [126, 81, 128, 255]],
  [NaN, [0, 0, 0, 255]],
])("elevation %p m and pixel %p", (elevationM, channels) => {
  it("encodes", () => {
    expect([...encodeTerrarium(Float32Array.of(elevationM), 1).data]).toEqual(channels);
  });

  it("decodes", () => {
    const image = { width: 1, height: 1, data: Uint8ClampedArray.from(channels) };

    expect([...decodeTerrarium(image)]).toEqual([elevationM]);
  });
});
