import {
  fromMercator,
  getAzimuthDeg,
  getCircleBbox,
  getDestination,
  getDistanceM,
  interpolatePosition,
  normalizeAzimuth,
  normalizeSignedAngle,
  toMercator,
} from ".";

it.each([
  [-10, 350],
  [360, 0],
  [725, 5],
])("normalizes azimuth %d to %d", (angleDeg, expected) => {
  expect(normalizeAzimuth(angleDeg)).toBe(expected);
});

it.each([
  [350, -10],
  [180, -180],
  [-190, 170],
])("normalizes signed angle %d to %d", (angleDeg, expected) => {
  expect(normalizeSignedAngle(angleDeg)).toBe(expected);
});

it("measures one degree of latitude as 111,195 m", () => {
  expect(getDistanceM({ lat: 47, lon: 11 }, { lat: 48, lon: 11 })).toBeCloseTo(111_195, 0);
});

it("returns an azimuth of 90° eastward across the antimeridian", () => {
  expect(getAzimuthDeg({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(90);
});

it("wraps the longitude of a destination beyond the antimeridian", () => {
  expect(getDestination({ lat: 0, lon: 179.5 }, 90, 111_195).lon).toBeCloseTo(-179.5, 4);
});

it("returns every longitude for a circle that contains a pole", () => {
  const [west, , east] = getCircleBbox({ lat: 89.5, lon: 10 }, 100_000);

  expect([west, east]).toEqual([-180, 180]);
});

it("doubles the longitude span of a circle at latitude 60°", () => {
  const [, , east] = getCircleBbox({ lat: 60, lon: 0 }, 111_195);

  expect(east).toBeCloseTo(2, 2);
});

it("converts latitude 66.5133° to Mercator y 0.25", () => {
  expect(toMercator({ lat: 66.5133, lon: 0 }).y).toBeCloseTo(0.25, 5);
});

it("converts Mercator y 0.25 to latitude 66.5133°", () => {
  expect(fromMercator({ x: 0.5, y: 0.25 }).lat).toBeCloseTo(66.5133, 3);
});

it("interpolates a position the shorter way across the antimeridian", () => {
  const position = interpolatePosition({ lat: 0, lon: 179 }, { lat: 4, lon: -177 }, 0.5);

  expect(position).toEqual({ lat: 2, lon: -179 });
});
