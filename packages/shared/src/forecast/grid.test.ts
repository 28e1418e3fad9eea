import { getForecastCell } from "./grid";

describe("getForecastCell", () => {
  it("returns the centre of the enclosing 0.1° cell", () => {
    expect(getForecastCell({ lat: 47.4211, lon: 10.9863 })).toEqual({ lat: 47.45, lon: 10.95 });
  });

  it("rounds negative coordinates down", () => {
    expect(getForecastCell({ lat: -32.6532, lon: -70.0109 })).toEqual({ lat: -32.65, lon: -70.05 });
  });

  it("stays in range at the pole and the antimeridian", () => {
    expect(getForecastCell({ lat: 90, lon: 180 })).toEqual({ lat: 89.95, lon: 179.95 });
  });
});
